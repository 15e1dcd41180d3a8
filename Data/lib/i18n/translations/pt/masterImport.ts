export default {
  file: {
    damagedWorkbook:
      'Esta planilha está danificada ou incompleta. Salve ou baixe de novo.',
    legacyWorkbook:
      'Esta planilha Excel é antiga (.xls) ou tem senha. Salve como .xlsx sem senha, ou como CSV.',
    lineTooLong:
      'Este arquivo tem uma linha com mais de {{limit, number}} caracteres. Primeiro salve como CSV.',
    noItems: 'Este arquivo não tem itens.',
    noLoadableRow:
      'Nenhuma linha pode ser carregada. Confira as colunas e as linhas rejeitadas.',
    oneColumn:
      'Este arquivo tem só uma coluna. Separe as colunas com vírgula, ponto e vírgula, tabulação ou barra vertical.',
    otherArchive:
      'Este arquivo é um ZIP ou uma planilha de outro tipo. Primeiro salve como .xlsx ou CSV.',
    pdf: 'Este arquivo é um PDF. Primeiro salve como CSV.',
    secondTable:
      'A linha {{line}} inicia uma segunda tabela com outras colunas. Use as mesmas colunas em todas as linhas.',
    tooLarge: 'Este arquivo ultrapassa o limite de {{limit, number}} MB.',
    tooLargeUnpacked:
      'Descompactada, esta planilha ultrapassa o limite de {{limit, number}} MB. Primeiro salve como CSV.',
    tooManyColumns:
      'Este arquivo ultrapassa o limite de {{limit, number}} colunas.',
    tooManyRows:
      'Este arquivo ultrapassa o limite de linhas ({{limit, number}}).',
    unclosedQuote:
      'A linha {{line}} abre aspas (") que não são fechadas, e as linhas seguintes não podem ser lidas. Remova ou feche essas aspas.',
    wrongEncoding:
      'A codificação deste arquivo não é {{encoding}}. Escolha aquela com que ele foi salvo.',
  },
  encodings: {
    'utf-8': 'UTF-8',
    'windows-1252': 'Ocidental (Windows-1252)',
    'utf-16le': 'UTF-16',
    'utf-16be': 'UTF-16 big-endian',
    macintosh: 'Ocidental (Mac Roman)',
    'windows-1250': 'Europa Central (Windows-1250)',
    'windows-1251': 'Cirílico (Windows-1251)',
    'windows-1253': 'Grego (Windows-1253)',
    'windows-1254': 'Turco (Windows-1254)',
    'windows-1255': 'Hebraico (Windows-1255)',
    'windows-1256': 'Árabe (Windows-1256)',
    'windows-1257': 'Báltico (Windows-1257)',
    'windows-1258': 'Vietnamita (Windows-1258)',
    'windows-874': 'Tailandês (Windows-874)',
    shift_jis: 'Japonês (Shift_JIS)',
    gb18030: 'Chinês simplificado (GB18030)',
    big5: 'Chinês tradicional (Big5)',
    'euc-kr': 'Coreano (EUC-KR)',
  },
  questions: {
    baseItem:
      'O item {{code}} contaria como {{size, number}} de {{baseCode}}, mas os preços não indicam que seja uma embalagem. Escolha a coluna do item que a embalagem contém, ou Nenhuma se não forem embalagens.',
    centCosts:
      'O custo “{{text}}”, na linha {{line}}, pode ser um preço inteiro ou em centavos. Qual é o caso?',
    centPrices:
      '“{{text}}”, na linha {{line}}, pode ser um preço inteiro ou em centavos. Qual é o caso?',
    code: 'Qual coluna tem o código de barras ou o número do item?',
    cost: 'Qual coluna tem o custo?',
    decimalSeparator:
      '“{{text}}”, na linha {{line}}, pode ser lido como milhares ou como decimais. Escolha o separador decimal.',
    notCents:
      'Estes preços não podem ser centavos: eles têm decimais, ou a moeda não tem.',
    onHand: 'Qual coluna tem o estoque desta loja?',
    packSize: 'Qual coluna tem o número de itens por embalagem?',
    price: 'Qual coluna tem o preço de venda?',
    packStock:
      'A embalagem {{code}} tem {{quantity, number}} em estoque e seu item base, {{baseQuantity, number}}. Pode ser o mesmo estoque, listado duas vezes. Somar o estoque das embalagens e dos itens base?',
    quantitySeparator:
      'A quantidade “{{text}}”, na linha {{line}}, pode ser lida como milhares ou como decimais. Escolha o separador decimal das quantidades.',
    repeatedStock:
      'O código {{code}} aparece mais de uma vez, com {{earlierQuantity, number}} e {{quantity, number}} em estoque. Somar o estoque dos códigos repetidos?',
    sheet: 'Várias abas têm dados. Quais contêm os itens?',
    sheetPrices:
      'O código {{code}} custa {{earlierPrice, price}} em {{earlierSheetName}} e {{price, price}} em {{sheetName}}. Escolha a aba com os preços atuais ou corrija o arquivo.',
    splitPrice:
      '“{{text}}”, na linha {{line}}, pode ser um preço ou duas colunas. Se for um preço, salve o arquivo com ponto e vírgula entre as colunas. Caso contrário, escolha o ponto como separador decimal.',
  },
  optionNames: {
    addsPackStock: 'Estoque de embalagens',
    addsRepeatedStock: 'Estoque repetido',
    baseItem: 'Item base',
    code: 'Código',
    cost: 'Custo',
    decimalSeparator: 'Separador decimal',
    department: 'Departamento',
    description: 'Descrição',
    encoding: 'Codificação',
    fallbackCode: 'Segundo código',
    hasCentCosts: 'Custos',
    hasCentPrices: 'Preços',
    onHand: 'Estoque',
    packSize: 'Itens por embalagem',
    price: 'Preço',
    quantitySeparator: 'Quantidades',
    sheetIndexes: 'Aba',
    unit: 'Unidade',
  },
  options: {
    addPackStockDetail: 'Há embalagens além das unidades avulsas',
    addStock: 'Somar',
    addStockDetail: 'Cada linha é um lote ou um local',
    allSheets: 'Todas as abas',
    cents: 'São centavos',
    comma: 'Vírgula (1.234,50)',
    fieldColumn: '{{field}}: {{column}}',
    hasHeader: 'Tem nomes de colunas',
    lastStock: 'Manter a última linha',
    lastStockDetail: 'Uma linha posterior substitui a anterior',
    noColumn: 'Nenhuma',
    noPrice: 'Sem preço',
    noPriceDetail: 'Para uma exportação de estoque ou lista de custos',
    numberedColumn: 'Coluna {{number}}',
    omitsCheckDigits: 'Códigos sem dígito verificador',
    point: 'Ponto (1,234.50)',
    sameStock: 'Contar uma vez',
    sameStockDetail: 'O estoque do item base inclui suas embalagens',
    wholePrices: 'São preços inteiros',
  },
  rows: {
    circularPack:
      'O item base {{code}} faz parte de um ciclo de embalagens, por isso este item conta à parte',
    destroyedCode:
      'Uma planilha destruiu os dígitos do código {{code}}. Exporte de novo com os códigos como texto',
    emptyCode: 'O código está vazio',
    emptyPrice: 'O preço está vazio',
    invalidPackSize:
      'A quantidade por embalagem do item base {{code}} falta ou não é maior que zero, por isso este item conta à parte',
    invalidPrice: 'O preço “{{text}}” não é um número',
    longCode: 'O código tem mais de {{limit, number}} caracteres',
    notCents: 'O preço “{{text}}” não é um número inteiro de centavos',
    notDecimalComma:
      'O preço “{{text}}” não segue a vírgula decimal do arquivo',
    notDecimalPoint: 'O preço “{{text}}” não segue o ponto decimal do arquivo',
    repeatedPackStock:
      'O estoque repete o do item base {{code}}, por isso é contado uma só vez',
    replacedPrice:
      'O código {{code}} se repete, por isso o preço é {{price, price}}, e não {{earlierPrice, price}}',
    sharedCode:
      'O código {{code}} também é de outro item, por isso a leitura não os distingue',
    strayQuote: 'Aspas soltas (") deslocaram as colunas',
    tooFewColumns:
      'Só {{actual, number}} das {{expected, number}} colunas esperadas',
    tooManyCodes: 'O item tem mais de {{limit, number}} códigos',
    tooManyColumns:
      'Colunas demais: um valor pode conter um separador sem aspas',
    unknownBaseItem:
      'O item base {{code}} não foi carregado ou não é único, por isso este item conta à parte',
    unchosenCost:
      'O custo “{{text}}” não está na coluna escolhida, por isso o item fica sem custo',
    unchosenOnHand:
      'O estoque “{{text}}” não está na coluna escolhida, por isso o item fica sem estoque contábil',
    unreadableCost:
      'O custo “{{text}}” não pode ser lido, por isso o item fica sem custo',
    unreadableOnHand:
      'O estoque “{{text}}” não pode ser lido, por isso o item fica sem estoque contábil',
  },
  skippedRows: {
    component: 'Outro componente do item acima, que por isso conta à parte',
    continuation: 'Mais dados do item acima',
    repeatedHeader: 'Cabeçalho repetido',
    title: 'Linha de título',
    total: 'Linha de total',
    unknownHeader: 'Lida como nomes de colunas',
  },
  report: {
    duplicates: 'Duplicados',
    firstRows: 'Primeiras linhas',
    line: 'Linha {{line}}',
    loaded: 'Carregados',
    rejected: 'Rejeitados',
    sheetReason: '{{sheetName}}: {{reason}}',
    toLoad: 'A carregar',
  },
  issueGroups: {
    ignored: 'Valores ignorados',
    rejected: 'Linhas rejeitadas',
    skipped: 'Linhas omitidas',
  },
  issueKinds: {
    ignored: 'Carregada',
    rejected: 'Rejeitada',
    skipped: 'Omitida',
  },
  form: {
    centsFooter:
      'Todos os preços são números inteiros. Alguns sistemas de loja gravam 2,49 como 249.',
    columns: 'Colunas',
    columnsFooter:
      'Departamento, custo e estoque acrescentam a Totais as visões de departamentos e divergências.',
    moreColumnsFooter:
      'Um segundo código, como o SKU, também encontra o item. No estoque contábil, uma embalagem conta como seus itens base.',
    fileFormat: 'Formato do arquivo',
    fileFormatFooter:
      'Alguns sistemas de loja omitem o último dígito de cada código de barras, o dígito verificador.',
    import: 'Importar',
    rememberedColumns: 'As colunas que você escolheu da última vez',
  },
  screen: {
    checkFirstRows: 'Confira os códigos e os preços e toque em Importar.',
    choiceNeeded: 'É preciso escolher',
    choose: 'Escolher',
    chooseAnotherFile: 'Escolher outro arquivo',
    duplicatesKept: 'De cada código repetido, foi mantida a última linha.',
    duplicatesAdded:
      'De cada código repetido, foi mantida a última linha e somado o estoque.',
    imported: 'Cadastro de itens importado',
    notImported: 'Não importado',
    reading: 'Lendo {{fileName}}…',
    replacesItems_one:
      'A importação substitui {{count, number}} item carregado. A contagem é mantida.',
    replacesItems_other:
      'A importação substitui os {{count, number}} itens carregados. A contagem é mantida.',
    rowsToCheck: 'Linhas a conferir',
    saveFailed:
      'Não foi possível salvar o novo cadastro de itens, por isso nada mudou. Libere espaço no celular e importe de novo.',
    saving: 'Salvando os itens…',
    title: 'Cadastro',
    unlistedRows_one: 'E mais {{count, number}}',
    unlistedRows_other: 'E mais {{count, number}}',
    unreadableFile:
      'Não foi possível ler o arquivo. Salve uma cópia neste celular e escolha de novo.',
  },
};
