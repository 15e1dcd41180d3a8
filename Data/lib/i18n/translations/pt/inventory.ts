export default {
  screen: {
    emptyList:
      'Nenhum item contado ainda. Informe a área e a seção e leia um código.',
    previousItem: 'Item anterior',
    ready: 'Pronto',
    readyForPrice: 'Preço, ou {{example, price}}*24',
    required: 'Obrigatório',
  },
  scanField: {
    label: 'Campo de leitura',
    resume: 'Toque para retomar a leitura',
    scan: 'Ler',
  },
  panel: {
    empty: 'O último item contado aparece aqui',
    newestEntry: 'Último lançamento: {{quantity}} de {{name}}',
    runningTotal_one:
      'Total acumulado: {{count, number}} unidade, valor {{amount}}',
    runningTotal_other:
      'Total acumulado: {{count, number}} unidades, valor {{amount}}',
    sectionUnits: 'Unidades nesta seção',
  },
  entry: {
    quantityWithUnit: '{{quantity, number}} {{unit}}',
    unitPrice: 'a {{price, price}}',
  },
  priceDepartment: {
    named: 'Por preço: {{name}} ({{number}})',
    numbered: 'Por preço: Depto. {{number}}',
    stop: 'Parar',
  },
  prompts: {
    confirmation: {
      title: 'Leia de novo para confirmar',
      noMaster: 'Sem cadastro de itens',
      notInMaster: 'Não está no cadastro de itens',
    },
    newCount: {
      title: 'É uma nova contagem?',
      exportedEntries_one: '{{count, number}} exportado',
      exportedEntries_other: '{{count, number}} exportados',
      no: 'Não (-)',
      yes: 'Sim',
    },
    quantity: {
      title: 'Digite a quantidade',
      titleWithUnit: 'Digite a quantidade em {{unit}}',
      hint: 'Depois pressione Enter',
    },
    quantityOrCode: {
      title: 'Quantidade ou item?',
      item: 'Item (*)',
      quantity: 'Quantidade (+)',
    },
  },
  removedEntry: {
    title: 'Lançamento removido',
    message: '{{quantity, number}} × {{name}}. Digite ++ para restaurar.',
    restore: 'Restaurar',
  },
  notCounted: {
    title: 'Não contados',
    all: 'Todos ({{rowCount, number}})',
    dismissAll: 'Limpar',
    dismissRow: 'Descartar {{name}}',
    dismissed_one: '{{count, number}} linha descartada',
    dismissed_other: '{{count, number}} linhas descartadas',
    empty: 'Nenhuma leitura recusada. As que não forem contadas aparecem aqui.',
    keyedAfter: '{{text}}, digitado após {{name}}',
  },
  notices: {
    automaticOneReplaced:
      '{{quantity, number}} substitui o 1 que a leitura contou',
    cancelled: 'Cancelado. Não contado: {{text}}.',
    confirmedAgain_one:
      'Contagem de {{code}}: {{count, number}}, com duas leituras por unidade. Digite + e o número de unidades restantes, como +4.',
    confirmedAgain_other:
      'Contagem de {{code}}: {{count, number}}, com duas leituras por unidade. Digite + e o número de unidades restantes, como +4.',
    quantityExpectedHint:
      'Digite a quantidade como um só número. Antes de uma linha por preço, cancele a pergunta ou desative “Item anterior”.',
    previousItemOff: '“Item anterior” está desativado',
    quantityChanged:
      'Quantidade alterada de {{oldQuantity, number}} para {{quantity, number}}',
    strayQuantityHint:
      'Digite *{{text}} para alterar o último lançamento, ou ative “Item anterior” para somar a ele.',
    unlistedDepartment:
      'O departamento {{number}} não está na sua lista de departamentos',
  },
  errors: {
    alreadyPriced: 'O último lançamento já tem preço',
    answerFirst:
      'Primeiro informe o que é {{digits}}: + para quantidade, * para item',
    invalidDepartment: 'Digite só o número do departamento, como //5',
    noAmendableEntry:
      'Primeiro leia um item. Para alterar um lançamento anterior, toque nele.',
    noPrompt: 'Não há pergunta para cancelar',
    noRemovedEntry: 'Não há lançamento removido para restaurar',
    promptIsOpen:
      'Primeiro responda à pergunta, ou cancele com a tecla de menos',
  },
  rejections: {
    codesDoNotMatch: 'Os códigos não conferem',
    interrupted: 'A leitura foi interrompida',
    joinedPriceLine: 'Faltou Enter antes da linha por preço',
    lengthNotAllowed: 'Tamanho de código não permitido',
    missingEnter:
      'Uma tecla foi pressionada sem Enter antes da leitura. Leia de novo.',
    newCountUnanswered: 'Primeiro responda se é uma nova contagem',
    noEnterSuffix:
      'O leitor não enviou Enter após o código. Veja “Teste do leitor” em Ajustes.',
    noLastItem: 'Não há item anterior. Primeiro leia o item.',
    noLocation: 'Primeiro informe a área e a seção',
    noPriceDepartment:
      'Para contar por preço, primeiro digite o departamento, como //5',
    noQuantity: 'A quantidade não foi digitada',
    notConfirmed: 'Faltou a segunda leitura',
    otherScreen: 'As leituras só contam em Inventário',
    quantityExpected: 'É esperada uma quantidade, não uma linha por preço',
    quantityOrCodeUnanswered: '“Quantidade ou item?” ficou sem resposta',
    scanningPaused:
      'A leitura estava pausada. Toque no campo de leitura para retomar.',
    strayQuantity: 'Nenhum item aguarda quantidade',
    unlikelyCode:
      'Nenhum item tem este código. Para contar mesmo assim, toque em Ler e digite-o.',
  },
  quantityErrors: {
    barcode: '{{rule}}. Isso era um código de barras.',
    fraction:
      '{{rule}}. Para uma fração, ative “Quantidades decimais” em Ajustes.',
    grouping:
      '{{rule}}. O separador é ambíguo: omita-o em um número inteiro, ou acrescente um 0 ao fim dos decimais.',
    malformed: '{{rule}}. Isso não era um número.',
    tooManyDecimals: '{{rule}}. Pode ter até {{decimals}} casas decimais.',
  },
  priceErrors: {
    malformed: 'Isso não era um preço. Digite como {{example, price}}.',
    noSeparator:
      'O preço precisa do separador decimal, como {{example, price}}',
    tooManyDecimals:
      'O preço tem casas decimais demais. Digite como {{example, price}}.',
    unconfirmedCurrency:
      'Para digitar preços sem decimais, confirme a moeda em Ajustes',
  },
};
