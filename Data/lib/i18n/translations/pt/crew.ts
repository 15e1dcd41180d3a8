export default {
  sendGroup: {
    footer: 'Envia a contagem ao computador em {{address}}.',
    needsAddress: 'Para enviar, é preciso o endereço do computador.',
    needsUnlock:
      'Indisponível na avaliação. Toque em Desbloquear, abaixo, e defina o endereço do computador em Ajustes.',
    setAddress: 'Definir o endereço em Ajustes',
  },
  send: {
    title: 'Enviar por Wi-Fi',
    footer: 'Os lançamentos ficam neste celular.',
    sending: 'Enviando…',
    testing: 'Testando a conexão…',
    computer: 'Computador',
    notSet: 'Não definido',
    count: 'Contagem',
    sendAnyway: 'Mesma loja: enviar',
  },
  results: {
    sent: {
      title_one: '{{count, number}} lançamento enviado',
      title_other: '{{count, number}} lançamentos enviados',
      confirmed: 'O computador recebeu a contagem.',
      unconfirmed:
        'O computador não confirmou que salvou o envio. Confira lá antes de excluir esta contagem.',
    },
    test: {
      title: 'A conexão funciona',
      confirmed: 'Nada foi contado ainda, por isso foi só um teste.',
      unconfirmed:
        'Algo respondeu, mas pode não ser o programa do computador. Confira o host e a porta em Ajustes.',
    },
    otherVisit: {
      title: 'Não enviado. É a contagem da mesma loja?',
      message:
        'Este celular já enviou lançamentos para outra contagem em um computador. Se forem de outra loja, exclua-os primeiro, ou serão somados a esta.',
    },
    unreachable: {
      title: 'Computador inacessível em {{address}}',
      message:
        'Confira se o programa do computador está aberto e se este celular está na mesma rede Wi-Fi. Se essa rede não tiver internet, desative os dados móveis. No iPhone, permita também o Shelftally em Ajustes > Privacidade e Segurança > Rede Local.',
    },
    httpError: {
      title: 'O computador respondeu com o erro {{statusCode}}',
      message:
        'Ele não aceitou a contagem. Confira o programa do computador, e o host e a porta em Ajustes.',
    },
    pairingRequired: {
      title: 'Não enviado. Este celular tinha entrado nesta contagem.',
      message: 'Entre de novo na equipe, e o celular envia sozinho.',
    },
    permissionDenied: {
      title: 'O acesso à rede local está desativado',
      message:
        'Permita o acesso do Shelftally nos ajustes do celular e tente de novo.',
    },
    unavailable: {
      title: 'Nenhum computador definido',
      message: 'Desbloqueie o Shelftally e defina o host Wi-Fi em Ajustes.',
    },
    failed: {
      title: 'Não foi possível enviar a contagem',
      message: 'Tente de novo ou exporte um arquivo JSON.',
    },
    cancelled: 'O envio foi cancelado',
  },
  join: {
    title: 'Entrar em uma equipe',
    summary:
      'Recebe o cadastro de itens e as regras do computador do líder da equipe e envia a contagem automaticamente.',
    confirm: 'Entrar',
    needsUnlock: 'A avaliação não permite entrar em uma equipe',
    unlock: 'Desbloquear',
    incompleteCode:
      'O código de acesso não foi lido por inteiro. Leia de novo.',
    name: 'Seu nome',
    host: 'Host',
    pin: 'PIN',
    fieldsFooter:
      'Leia o código de acesso em Celulares, no computador do líder, ou digite o host e o PIN ao lado dele.',
    invalidPin: 'Digite os {{length}} dígitos que o computador mostra',
    heldCount: {
      header: 'A contagem deste celular',
      lastEntry: 'Último lançamento: {{time, dateTime}}',
      keep: 'Adicionar à contagem da equipe',
      delete: 'Excluir antes de entrar',
      footer: 'Só adicione os lançamentos se forem desta loja e desta visita.',
      sentFooter:
        'Os lançamentos já foram enviados a um computador. Só os adicione se forem desta loja e desta visita.',
      unanswered:
        'Primeiro escolha se os lançamentos deste celular pertencem à contagem da equipe',
    },
    replaced: {
      header: 'Entrar substitui',
      master: 'Seu cadastro de itens',
      masterDetail:
        '{{fileName}}, se o computador tiver um. Você pode importá-lo de novo depois de sair.',
      rules: 'Suas regras de contagem',
      rulesDetail:
        'Com etiquetas de balança, departamentos e moeda. As suas voltam quando você sair.',
      crew: 'Sua equipe atual',
      crewWithUnsent: '{{visitName}}, que não recebeu tudo',
    },
    joining: 'Entrando…',
    joined: 'Você entrou em {{visitName}}',
    joinedDetail: 'Conte como sempre. Este celular agora envia sozinho.',
    setupPending:
      'O cadastro de itens e as regras ainda não chegaram. O celular continua tentando.',
  },
  membership: {
    title: 'Equipe',
    notJoined: 'Este celular não está em uma equipe.',
    visit: 'Contagem',
    status: 'Situação',
    statusFooter:
      'O celular envia a cada troca de seção e após uma pausa. Fora de alcance, continua contando e envia depois.',
    finish: 'Terminei',
    finishFooter:
      'Avisa o líder de que sua contagem está completa. Voltar a contar desfaz isso.',
    leave: 'Sair da equipe',
    leaveQuestion: 'Sair de {{visitName}}?',
    leaveConfirm: 'Sair',
    leaveAnyway: 'Sair sem avisar o computador',
    leaveUnsent: 'Sair sem enviar o que falta',
    leaveFooter:
      'O que você enviou fica no total da loja, e seus lançamentos ficam neste celular. O cadastro de itens da equipe é removido.',
  },
  status: {
    sent: 'Enviado',
    finished: 'Enviado e concluído',
    entriesWaiting_one: '{{count, number}} lançamento pendente',
    entriesWaiting_other: '{{count, number}} lançamentos pendentes',
    changesWaiting: 'Alterações pendentes',
    removed: 'Removido da equipe',
  },
  deletion: {
    header: 'O total de {{visitName}}',
    keep: 'Manter estes lançamentos no total',
    keepDetail: 'São uma contagem real.',
    discard: 'Tirá-los do total',
    discardDetail: 'Foram um engano ou um teste.',
    footer:
      'Escolha uma opção antes de excluir. O computador do líder a aplica assim que estiver ao alcance.',
  },
  failures: {
    unreachable: {
      title: 'Computador inacessível',
      message:
        'Confira se este celular está na mesma rede Wi-Fi que o computador e se o programa está aberto. Se essa rede não tiver internet, desative os dados móveis.',
    },
    otherVisit: {
      title: 'O computador está com outra contagem aberta',
      message:
        'Peça ao líder para abrir a contagem em que você entrou, ou saia desta equipe.',
    },
    removed: {
      title: 'Este celular foi removido da equipe',
      message:
        'Os lançamentos continuam aqui. Leia o código de acesso para entrar de novo.',
    },
    wrongPin: {
      title: 'O PIN está incorreto',
      message: 'Use o PIN ou o código de acesso que o computador mostra agora.',
    },
    rateLimited: {
      title: 'Muitos PINs incorretos',
      message: 'Aguarde um minuto e tente de novo.',
    },
    nameTaken: {
      title: 'Outro celular tem este nome',
      message: 'Acrescente uma inicial ou um número ao seu.',
    },
    unexpectedResponse: {
      title: 'O computador não aceitou',
      message:
        'Confira o host, e se o programa do computador está atualizado e tem espaço em disco.',
    },
    permissionDenied: {
      title: 'O acesso à rede local está desativado',
      message:
        'Permita o acesso do Shelftally nos ajustes do celular e tente de novo.',
    },
    notSaved: {
      title: 'Não foi possível salvar neste celular',
      message: 'Libere espaço e tente de novo.',
    },
  },
};
