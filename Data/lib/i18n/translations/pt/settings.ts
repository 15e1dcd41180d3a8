export default {
  deleteInventory: 'Excluir inventário',
  fields: {
    minQty: 'Quantidade mínima',
    maxQty: 'Quantidade máxima',
    minLen: 'Tamanho mínimo',
    maxLen: 'Tamanho máximo',
    wifiHost: 'Host Wi-Fi',
    wifiPort: 'Porta Wi-Fi',
  },
  switches: {
    allowDecimalQuantities: 'Quantidades decimais',
    defaultQtyOne: 'Quantidade padrão 1',
    expandUpcE: 'Converter UPC-E em UPC-A',
    playSavedTone: 'Som ao salvar',
    validateMaster: 'Validar no cadastro',
  },
  rejectedField: {
    notSaved: 'Não foi salvo: {{label}}',
    withSavedValue: '{{reason}}. Continua valendo {{value}}.',
    withoutHost: '{{reason}}. Nenhum host definido.',
  },
  quantities: {
    header: 'Quantidades',
    defaultFooter:
      'Se ativado, cada leitura conta uma unidade na hora, sem pedir a quantidade.',
    defaultOutOfRange: '1 está fora dos limites de quantidade',
    defaultOutOfRangeDetail: 'Cada leitura pedirá a quantidade.',
    limitsFooter:
      'Quantidades fora destes limites são recusadas, e zero exige um mínimo de 0.',
  },
  codes: {
    header: 'Códigos de item',
    validationFooter:
      'Se ativado, um item que não está no cadastro de itens precisa ser lido duas vezes.',
    noMaster: 'Nenhum cadastro de itens carregado',
    noMasterDetail:
      'Até você importar um, todo item precisa de uma segunda leitura.',
    lengthFooter:
      'Códigos mais curtos ou mais longos são recusados; códigos QR podem precisar de até {{maxLength, number}} caracteres.',
    expansionFooter:
      'Se ativado, um código de 8 dígitos iniciado por 0 ou 1 é salvo na forma de 12 dígitos.',
  },
  savedToneFooter:
    'Se desativado, uma leitura salva apenas vibra, e os outros sons continuam.',
  moreRules: {
    title: 'Mais regras',
    summary: 'Quantidades decimais, departamentos e etiquetas de balança.',
    decimalsFooter:
      'Se ativado, a quantidade pode ter até três casas decimais, como {{example, number}}\u00a0kg.',
    noDepartments: 'Nenhum',
    departmentsFooter:
      'Os departamentos dão nome e margem ao que você conta por preço.',
    labelsFooter:
      'Etiquetas de carnes, frios e queijos são avaliadas pelo preço ou peso no código de barras.',
    labelsOff: 'Não',
    patternCount_one: '{{count, number}} formato',
    patternCount_other: '{{count, number}} formatos',
  },
  wifi: {
    header: 'Computador',
    footer:
      'Digite ou cole o endereço que o programa do computador mostra; porta em branco significa {{port}}.',
    trialFooter:
      'Desbloqueie o Shelftally para definir um host e enviar por Wi-Fi.',
    hostPlaceholder: 'Nome ou IP',
    trialPlaceholder: 'Requer licença',
    errors: {
      scheme: 'O envio por Wi-Fi só funciona com endereços http://',
      credentials: 'Omita o usuário e a senha',
      path: 'Omita tudo o que vem depois do host e da porta',
      host: 'Digite um nome de host ou um endereço IP, como 192.168.1.20',
      port: '{{port}} não é uma porta válida',
    },
  },
  help: {
    header: 'Ajuda',
    keypadHelp: 'Ajuda do teclado',
  },
  labelPatterns: {
    title: 'Etiquetas de balança',
    introTitle: 'Escolha os formatos de etiqueta da loja',
    intro:
      'Sem formato, uma etiqueta de balança é um item desconhecido. Com ele, encontra o item do cadastro que tem o mesmo código com zeros no preço ou no peso.',
    presetsHeader: 'Predefinidos',
    presetsFooter:
      'Cada loja pode configurar as balanças de outro modo; leia uma etiqueta real em Teste do leitor.',
    presets: {
      northAmericaPrice: 'Estados Unidos e Canadá, preço',
      denmarkPrice: 'Dinamarca, preço',
      denmarkWeight: 'Dinamarca, peso',
      finlandNorwayWeight: 'Finlândia e Noruega, peso',
      germanyPrice: 'Alemanha, preço',
      germanyWeight: 'Alemanha, peso',
      swedenPrice: 'Suécia, preço',
      unitedKingdomPrice: 'Reino Unido, preço',
    },
    custom: {
      header: 'Formatos personalizados',
      footer:
        'Escreva um caractere para cada dígito sob o código de barras da etiqueta.',
      inUse: 'Em uso',
      pattern: 'Formato',
      placeholder: 'Ex.: 24IIIIIPPPPPC',
      add: 'Adicionar formato',
      notAdded: 'O formato {{pattern}} não foi adicionado',
    },
    legend: {
      header: 'Legenda',
      digit: 'Um dígito que toda etiqueta tem aqui',
      item: 'Número do item',
      price: 'Preço: 0749 é {{example, price}}',
      weight: 'Peso em milésimos: 01250 é {{example, number}}',
      ignored: 'Ignorado',
      checkDigit: 'Dígito verificador, sempre no fim',
    },
    errors: {
      characters: 'Use apenas dígitos e as letras I, P, W, X e C',
      length:
        'Um formato tem um caractere para cada dígito do código de barras, de 8 a 20 no total',
      prefix: 'Comece pelos dígitos iniciais de todas as etiquetas, como 2',
      item: 'Marque o número do item com I',
      value: 'Marque o preço com P ou o peso com W, com até 9 letras seguidas',
      checkDigit: 'C só pode ser o último caractere',
      overlap:
        '{{pattern}} lê as mesmas etiquetas que {{earlierPattern}}. Mantenha só um deles.',
    },
  },
  about: {
    title: 'Sobre',
    icon: 'Ícone do Shelftally',
    version: 'Versão {{version}}',
    privacy: 'Privacidade',
    noCollection: 'Nenhum dado do usuário é coletado',
    noCollectionDetail: 'Não há contas, anúncios nem análise de uso.',
    localCount: 'Sua contagem fica neste celular',
    localCountDetail:
      'Ela só sai quando você compartilha uma exportação, envia por Wi-Fi ao host que definiu ou entra em uma equipe.',
    unlockRequest: 'O desbloqueio faz uma única solicitação',
    unlockRequestDetail:
      'Ela envia o e-mail da compra e o ID do dispositivo para que o servidor de desbloqueio vincule a compra a este celular. O app nunca guarda o e-mail.',
  },
};
