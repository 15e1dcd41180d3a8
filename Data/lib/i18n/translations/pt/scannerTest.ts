export default {
  title: 'Teste do leitor',
  ready: 'Pronto',
  introTitle: 'Leia qualquer código de barras',
  intro: 'Você verá exatamente o que o leitor enviou. Nada é contado aqui.',
  report: {
    good: 'A leitura parece correta',
    likelyFault: 'Problema provável: {{fault}}',
    rawLine: 'Linha recebida',
    spaceKey: 'Espaço',
    tabKey: 'Tab',
    normalizedCode: 'Código normalizado',
    length: 'Tamanho',
    characterCount_one: '{{count, number}} caractere',
    characterCount_other: '{{count, number}} caracteres',
    matchedItem: 'Item encontrado',
    noDescription: 'Sem descrição',
    scaleLabel: 'Etiqueta de balança',
    notInMaster: 'Não está no cadastro de itens',
    noMaster: 'Sem cadastro de itens',
  },
  pairing: {
    header: 'Pareamento',
    footer:
      'Se nada chegar, o leitor pode estar em repouso, em modo serial (SPP) ou conectado a outro dispositivo.',
    steps: {
      setMode:
        'Coloque o leitor em modo teclado (HID) com o código de configuração do manual.',
      pair: 'Pareie-o nos ajustes de Bluetooth do celular.',
      scan: 'Volte aqui e leia qualquer produto.',
    },
  },
  faultsHeader: 'Causas comuns de erro de leitura',
  faults: {
    missingEnter: 'Falta Enter após o código',
    numLock: 'Num Lock está desativado',
    keyboardLayout: 'Layout de teclado errado',
    symbologyPrefix: 'Um prefixo antes do código',
    checkDigit: 'Dígito verificador errado ou ausente',
    length: 'Tamanho fora dos limites',
  },
  advice: {
    missingEnter:
      'Os caracteres chegam, mas nada é contado. Leia o código do sufixo Enter (CR) no manual do leitor.',
    numLock:
      'O teclado numérico envia Enter, mas não os dígitos. Pressione a tecla Num Lock e tente de novo.',
    keyboardLayout:
      'Os dígitos chegam como símbolos, por exemplo &é" ou !@#. Configure o leitor e o teclado físico do celular para inglês (EUA).',
    symbologyPrefix:
      'O leitor acrescenta o tipo de código, como ]E0 ou A. Desative Code ID e AIM ID com o manual do leitor.',
    checkDigit:
      'Compare os dígitos com a etiqueta e configure o leitor para enviar o primeiro dígito e o verificador. Os códigos internos da loja podem não ter um.',
    length:
      'Inventário aceita códigos de {{minLen, number}} a {{maxLen, number}} caracteres. Altere o tamanho mínimo ou máximo em Ajustes.',
  },
};
