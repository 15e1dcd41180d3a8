export default {
  blockers: {
    title: 'O total está incompleto, e as exportações aguardam sua resposta.',
    failedSave: 'Uma contagem de {{name}} não foi salva',
    pendingDeviceCount_one: 'Aceitar {{count, number}} celular',
    pendingDeviceCount_other: 'Aceitar {{count, number}} celulares',
    openQuestionCount_one: 'Responder a {{count, number}} pergunta',
    openQuestionCount_other: 'Responder a {{count, number}} perguntas',
    undecidedConflictCount_one: 'Resolver {{count, number}} conflito',
    undecidedConflictCount_other: 'Resolver {{count, number}} conflitos',
    priceConflictCount_one: 'Decidir {{count, number}} preço',
    priceConflictCount_other: 'Decidir {{count, number}} preços',
    adjustmentQuestionCount_one: 'Decidir {{count, number}} correção',
    adjustmentQuestionCount_other: 'Decidir {{count, number}} correções',
    damagedFileCount_one: 'Conferir {{count, number}} arquivo danificado',
    damagedFileCount_other: 'Conferir {{count, number}} arquivos danificados',
  },
  pairing: {
    title: 'Entrar na equipe',
    footer:
      'Leia o código com cada celular, ou digite o host e o PIN em Arquivos > Entrar em uma equipe. Quem tiver o PIN pode ler o cadastro de itens.',
    address: 'Host a digitar',
    pin: 'PIN',
    codeLabel: 'Código de acesso de {{host}}',
    print: 'Imprimir o código de acesso…',
    printHelp: 'A maioria dos leitores a laser lê papel, mas não telas.',
    printTitle: 'Entrar em {{countName}}',
    printInstructions:
      'Leia este código no Shelftally, digite seu nome e toque em Entrar.',
  },
  pairedPhones: {
    title: 'Celulares da equipe',
    footer:
      'Remover um celular muda o PIN. O que ele enviou fica no total até você desconsiderá-lo abaixo.',
    empty: 'Nenhum celular entrou ainda.',
    lastHeard: 'Último contato: {{time, dateTime}}',
    removeLabel: 'Remover {{name}}',
    removeTitle: 'Remover {{name}}?',
    removeDetail:
      'Ele não poderá enviar nem receber alterações até entrar com o novo PIN.',
    removeConfirm: 'Remover celular',
    states: {
      counting: 'Contando',
      unsent: 'Contando, com lançamentos a enviar',
      finished: '✓ Terminou',
      left: '✓ Terminou e saiu',
      removed: 'Removido',
    },
    unfinished:
      'Estes celulares não terminaram e podem ter lançamentos que não estão no total.',
    unfinishedPhone: '{{name}}, último contato: {{time, dateTime}}',
  },
  countingRules: {
    title: 'Para todos os celulares da equipe',
    footer:
      'O celular recebe estas regras ao entrar e aplica cada alteração em segundos.',
    changeLimits: 'Alterar os limites…',
    limitsTitle: 'Limites',
    sharingTitle: 'Enviado aos celulares',
    sharesCosts: 'Enviar custos, margens e estoque contábil',
    sharingFooter:
      'Deixe desativado para uma contagem cega. O Shelftally não criptografa a conexão Wi-Fi com os celulares.',
  },
  receive: {
    title: 'Receber contagens',
    footer:
      'Um celular também pode enviar sem entrar na equipe. Digite o host e a porta em Ajustes e toque em Enviar por Wi-Fi. Reenviar nunca duplica uma contagem.',
    host: 'Host',
    port: 'Porta',
    noNetwork: 'Conecte-se à mesma rede Wi-Fi dos celulares',
    lastConnectionTest: 'Último teste de conexão',
    connectionTest: '{{deviceId}} · {{receivedAt, dateTime}}',
  },
  addFiles: {
    action: 'Adicionar arquivos JSON…',
    adding: 'Adicionando…',
    added_one: '{{fileName}}: {{count, number}} lançamento de {{deviceName}}.',
    added_other:
      '{{fileName}}: {{count, number}} lançamentos de {{deviceName}}.',
    duplicate: '{{fileName}}: já recebido de {{deviceName}}.',
    empty: '{{fileName}}: de {{deviceName}}, sem lançamentos para contar.',
    failed: '{{fileName}} não foi adicionado. {{reason}}',
  },
  phones: {
    title: 'Recebidos',
    empty: 'Nenhuma contagem ainda. Um celular aparece aqui assim que envia.',
    newPhone: 'Novo celular',
    excludedPhone: 'Celular desconsiderado',
    lastUpload: '{{deviceId}} · último envio: {{receivedAt, dateTime}}',
    name: 'Nome',
    accept: 'Aceitar',
    rename: 'Renomear',
    renameLabel: 'Renomear {{name}}',
    detailed:
      'De {{startTime, dateTime}} a {{endTime, dateTime}} · {{entries}} · {{sections}}',
    summarized:
      'De {{startTime, dateTime}} a {{endTime, dateTime}} · {{entries}} · resumido, sem seções',
  },
  status: {
    counted: 'No total',
    partlyCounted: 'Em parte no total: veja Perguntas',
    heldBack: 'Em espera: veja Perguntas',
    leftOut: 'Fora do total pela sua resposta',
    pending: 'Aguardando você aceitar o celular',
    excluded: 'Você desconsiderou',
    replaced: 'Substituído por uma exportação posterior da mesma contagem',
    overlapsDetailed:
      'Fora do total: uma exportação detalhada contém a mesma contagem',
  },
  exclude: {
    device: 'Desconsiderar celular',
    count: 'Desconsiderar contagem',
    file: 'Desconsiderar',
  },
  excludeLabel: {
    device: 'Desconsiderar celular {{name}}',
    count: 'Desconsiderar contagem de {{name}}',
    file: 'Desconsiderar {{name}}',
  },
  include: {
    device: 'Considerar celular',
    count: 'Considerar contagem',
    file: 'Considerar',
  },
  includeLabel: {
    device: 'Considerar celular {{name}}',
    count: 'Considerar contagem de {{name}}',
    file: 'Considerar {{name}}',
  },
  questions: {
    title: 'Perguntas',
    footer:
      'Até você responder, estes lançamentos não entram no total. Você pode mudar a resposta a qualquer momento.',
    empty: 'Nenhuma pergunta.',
    keep: 'Manter',
    leaveOut: 'Deixar de fora',
    keepAll: 'Houve uma pausa: manter todos os lançamentos anteriores',
    kept: '✓ No total',
    leftOut: 'Fora do total',
    period:
      '{{deviceName}} · de {{startTime, dateTime}} a {{endTime, dateTime}}',
    instant: '{{deviceName}} · {{startTime, dateTime}}',
    figures: '{{entries}} · {{units}} · valor {{amount}}',
    moreSections: '{{names}} e mais {{remainder, number}}',
    titles: {
      beforeGap: 'Estes lançamentos anteriores fazem parte desta contagem?',
      otherVisit:
        'Outra contagem tem estes lançamentos. Eles fazem parte desta?',
      cleared: 'Este celular foi zerado. Manter a contagem anterior dele?',
      unordered: 'Este celular pode ter sido zerado. Manter esta contagem?',
      newerSummary:
        'Usar este arquivo resumido no lugar da contagem detalhada do celular?',
      overlappingSummary: 'Somar este arquivo resumido ao total?',
      lateUpload:
        'Esta pode não ser a contagem mais recente do celular. Manter?',
    },
    hints: {
      beforeGap:
        'Mais de 8 horas os separam dos demais. Deixe de fora se forem de outra visita. Mantenha se houve uma pausa na contagem ou se o relógio de um celular estava errado.',
      otherVisit:
        'O celular já os enviou para outra contagem neste computador. Deixe de fora se forem da loja anterior.',
      cleared:
        'Deixe de fora se foi um engano ou se foi refeita com outro nome.',
      unordered:
        'Os envios chegaram em uma ordem diferente da indicada pelo relógio do celular. Deixe esta contagem de fora se ela foi excluída por estar errada.',
      newerSummary:
        'Ele é mais recente e tem outras quantidades, mas não tem seções, por isso uma seção contada duas vezes seria duplicada. É melhor reenviar a contagem detalhada, o que resolve a questão.',
      overlappingSummary:
        'Outro celular contou alguns dos mesmos itens. O arquivo não tem seções, por isso uma seção contada duas vezes seria duplicada. É melhor enviar a contagem detalhada, o que resolve a questão.',
      lateUpload:
        'O relógio do celular pode ter sido atrasado: outro envio com horário anterior parece mais recente. Mantenha esta contagem se os números coincidirem com os totais do celular. Caso contrário, o outro envio é contado no lugar dela.',
    },
  },
  failedSaves: {
    title: 'Não salvos',
    footer:
      'Este computador não conseguiu gravar estes envios, por isso faltam no total os lançamentos mais recentes. Libere espaço em disco e peça que cada celular envie de novo.',
    sentAt: 'Enviado em {{exportedAt, dateTime}}',
    dismiss: 'Continuar sem este envio',
  },
  damagedFiles: {
    title: 'Arquivos danificados',
    footer:
      'Estes envios não podem ser lidos, por isso não são contados. Peça que os celulares enviem de novo e desconsidere cada arquivo.',
    empty: 'Nenhum arquivo danificado.',
    excluded: 'Desconsiderado por você. {{reason}}',
  },
  warnings: {
    trialLength:
      'Exatamente {{limit}} lançamentos: possível corte da versão de avaliação.',
    noSections:
      'Um arquivo resumido não tem seções, por isso não é possível detectar uma seção contada duas vezes.',
    lateUpload:
      'Depois deste envio chegou outro com horário anterior, que não é usado. Se o relógio do celular foi atrasado, peça um novo envio quando ele passar do horário que marcava.',
  },
  conflicts: {
    undecidedTitle: 'A resolver',
    undecidedFooter:
      'Mantenha uma só contagem se a seção foi recontada. Some-as se ela foi dividida entre pessoas. Até você decidir, ela não entra no total.',
    undecidedEmpty:
      'Nenhuma seção a resolver. Ela aparece aqui quando está em duas contagens.',
    decidedTitle: 'Resolvidos',
    decidedEmpty: 'Nenhuma decisão ainda.',
    changed: 'Uma contagem mudou depois da sua decisão. Decida de novo.',
    addBoth: 'Somar as duas',
    addAll: 'Somar as {{total, number}}',
    keepOnly: 'Manter só esta contagem',
    addToo: 'Somar também esta contagem',
    sideTitle: 'Contagem {{position}}: {{deviceName}}',
    sideColumn: 'Contagem {{position}}',
    sideDetail: '{{location}} · último lançamento: {{lastCountedAt, dateTime}}',
    counted: '✓ No total',
    differences: 'Itens divergentes',
    noDifferences: 'As contagens conferem em todos os itens.',
  },
  priceConflicts: {
    title: 'Preços a decidir',
    footer:
      'Foram digitados preços diferentes para estes códigos nos celulares. Digite aqui o preço certo, ou corrija o errado no próprio celular.',
    empty: 'Os preços conferem em todos os celulares.',
    keyedPrice: '{{deviceName}} digitou {{price, price}}',
  },
  changes: {
    nameRequired: 'Digite um nome para este celular',
    nameTooLong: 'O nome pode ter até {{limit}} caracteres',
    nameTaken: 'Outro celular já se chama {{name}}',
    unknownPhone: 'Este celular não enviou nenhuma contagem',
    sectionChanged: 'Esta seção acabou de mudar. Compare de novo.',
    questionChanged: 'Esta contagem acabou de mudar. Confira de novo.',
  },
  invalid: {
    tooLarge: 'Uma exportação pode ter no máximo {{limit}} MB.',
    notJson:
      'Não é uma exportação JSON do Shelftally: o arquivo está danificado ou é de outro tipo. Para obter uma, exporte JSON no celular.',
    notUtf8:
      'Não é uma exportação JSON do Shelftally: não é texto UTF-8. Para obter uma, exporte JSON no celular.',
    field: 'Não é uma exportação JSON do Shelftally: {{field}} {{rule}}.',
    wholeFile: 'o arquivo',
    otherDevice: 'O deviceId não é o do celular que entrou na equipe.',
  },
  rules: {
    text: 'deve ser texto entre aspas',
    notEmpty: 'não pode estar vazio',
    maxLength: 'deve ter no máximo {{limit}} caracteres',
    noControlCharacters: 'não pode conter caracteres de controle',
    time: 'deve ser uma data e hora com fuso, como 2027-01-15T14:30:00.000Z',
    number: 'deve ser um número',
    notNegative: 'não pode ser negativo',
    maxValue: 'deve ser no máximo {{limit}}',
    maxDecimals: 'deve ter no máximo {{limit}} casas decimais',
    mode: 'deve ser "detailed" ou "summarized"',
    list: 'deve ser uma lista',
    entryFields: 'deve ter area, section, code, quantity e createdAt',
    exportFields: 'deve ter deviceId, exportedAt, mode e entries',
  },
  directory: {
    locked:
      'Outro consolidador (processo {{ownerPid}}) está usando {{directory}}. Encerre-o primeiro. Se nenhum estiver em execução, exclua {{lockPath}}.',
    newerVersion:
      '{{directory}} tem a versão de formato {{version}}, e este consolidador lê até a {{maxVersion}}. Use um consolidador mais recente.',
    unreadable: 'Não é possível ler {{filePath}}. {{reason}}\n{{recoveryHint}}',
    damaged: 'O conteúdo está danificado.',
    manifestHint:
      'Restaure-o de uma cópia, ou exclua-o para nomear os celulares e refazer suas escolhas. Os envios são mantidos.',
    masterHint: 'Exclua-o e carregue de novo o cadastro de itens.',
    droppedHint:
      'Exclua-o. Ele só contém lançamentos que não são mais contados.',
  },
};
