export default {
  title: 'Arquivo de estoque',
  rowCount_one: '{{count, number}} linha',
  rowCount_other: '{{count, number}} linhas',
  chooseFile: 'Escolher o arquivo exportado',
  chooseAnotherFile: 'Escolher outro arquivo',
  fileHelp:
    'Exporte a lista de itens ou o estoque do sistema da loja, em CSV ou Excel. Use uma exportação recente: as outras colunas voltam ao sistema com as quantidades.',
  preparing: 'Cruzando a contagem…',
  labels: {
    system: 'Sistema',
    file: 'Arquivo',
    sheet: 'Aba',
    encoding: 'Codificação',
    codeColumn: 'Coluna do código',
    quantityColumn: 'Coluna da quantidade',
    storeColumn: 'Coluna da loja',
    location: 'Local',
    store: 'Loja',
    currentPrices: 'Preços',
    separator: 'Separador',
    decimalSeparator: 'Decimais',
  },
  questions: {
    encoding: 'Qual destes aparece corretamente?',
    sheet: 'Qual aba tem o estoque que você contou?',
    codeColumn: 'Qual coluna tem o código do item?',
    quantityColumn: 'Qual coluna recebe a quantidade?',
    storeColumn:
      'Este arquivo pode incluir várias lojas. Qual coluna indica a loja?',
    location: 'Qual local você contou?',
    store: 'Qual loja você contou?',
    currentPrices:
      'Este arquivo também definiria preços diferentes dos do cadastro de itens. Qual tem os preços de hoje?',
    separator: 'O que separa as duas colunas?',
    decimalSeparator: 'Como o sistema da loja escreve os decimais?',
  },
  convertedSheet: '{{sheet}}, em formato CSV',
  unnamedColumn: 'Coluna {{number}}',
  noStoreColumn: 'Nenhuma: o arquivo é de uma só loja',
  allLocations: 'Todos: não são lojas diferentes',
  currentPrices: {
    file: 'Este arquivo, com {{code}} a {{text}}',
    master: 'O cadastro de itens, com {{code}} a {{price, price}}',
  },
  separators: {
    comma: 'Vírgula',
    semicolon: 'Ponto e vírgula',
    tab: 'Tabulação',
    pipe: 'Barra vertical',
  },
  decimalSeparators: {
    point: 'Ponto: 12.5',
    comma: 'Vírgula: 12,5',
  },
  review: {
    warningTitle: 'Cada quantidade substitui todo o estoque do item',
    warning:
      'Só importe este arquivo se você contou estes itens em todos os lugares, inclusive no depósito. Linhas zeradas:\u00a0{{zeroedCount, number}}. Itens contados que ficam de fora:\u00a0{{omittedCount, number}}.',
    noRowsTitle: 'Nada para gravar',
    noRows:
      'Nenhum item contado tem linha. Confira se os códigos são os mesmos.',
    rows: 'Linhas no arquivo',
    zeroHelp:
      'Itens não contados só são zerados nos departamentos que você contou por completo. Os outros mantêm o estoque.',
    showAll: 'Ver tudo ({{total, number}})',
  },
  lists: {
    zeroedLines: {
      title: 'Zerados ({{total, number}})',
      footer:
        'Não contados em um departamento contado por completo, contados como 0, ou embalagens contadas por suas unidades.',
    },
    unmatchedLines: {
      title: 'Contados, mas sem linha ({{total, number}})',
      footer: 'Ficam de fora. Lance-os manualmente no sistema da loja.',
    },
    ambiguousLines: {
      title: 'Contados, mas com código repetido ({{total, number}})',
      footer:
        'O código corresponde a várias linhas ou itens, por isso ficam de fora. Lance-os manualmente no sistema da loja.',
    },
    fractionalLines: {
      title: 'Contados, mas com decimais ({{total, number}})',
      footer:
        'O sistema da loja só aceita quantidades inteiras, por isso ficam de fora. Lance-os lá manualmente.',
    },
    orphanedLines: {
      title: 'Contados, mas sem a primeira variante ({{total, number}})',
      footer:
        'Uma variante precisa da linha da primeira variante do item, que não está no arquivo, por isso ficam de fora. Se você contou o departamento por completo, indique acima. Caso contrário, lance-os manualmente no sistema da loja.',
    },
  },
  priceLines: {
    title: 'As linhas por preço não estão no arquivo',
    matched:
      'Uma linha por preço não identifica o item, por isso nada é zerado em: {{departments}}.',
    unmatched:
      'Nada é zerado, porque estes departamentos têm linhas por preço e não estão no cadastro de itens: {{departments}}. Dê a eles os nomes do cadastro na lista de departamentos.',
  },
  errors: {
    malformedRow:
      'A linha {{line}} tem aspas soltas ou mais células que o cabeçalho, e a quantidade poderia cair na coluna errada. Exporte o arquivo de novo ou corrija essa linha.',
    noMaster:
      'Este arquivo usa os códigos do cadastro de itens. Primeiro importe um, ou exporte um CSV resumido.',
    noTable:
      'Este arquivo não tem tabela com código e quantidade. Escolha a lista de itens ou o estoque que o sistema da loja exportou.',
    oldPrices:
      'Este arquivo traria de volta preços antigos. Exporte-o de novo do sistema da loja e escolha o novo arquivo.',
    shopifyAvailable:
      'Este arquivo da Shopify define a quantidade disponível, então o que foi vendido e ainda está na prateleira seria oferecido de novo. Exporte o estoque com todos os estados.',
    shopifyProducts:
      'Esta é a exportação de produtos da Shopify, e importar parte dela pode excluir variantes. Escolha o arquivo de Produtos > Estoque > Exportar.',
    trial:
      'A avaliação só exporta os primeiros {{limit, number}} lançamentos, o que deixaria o estoque da loja baixo demais. Desbloqueie o Shelftally para gerar este arquivo.',
    unreadable: 'Não foi possível ler o arquivo. Escolha de novo.',
  },
};
