export default {
  loading: 'Abrindo sua contagem…',
  shareLog: 'Compartilhar o registro de erros',
  shareLogFailed: 'Não foi possível gravar o arquivo',
  storageError: {
    newerVersionTitle: 'Atualize o Shelftally para abrir esta contagem',
    newerVersion:
      'Ela foi salva por uma versão mais recente do app. Nada foi alterado.',
    damageTitle: 'Parte dos dados salvos está danificada',
    damage: 'Nada foi alterado.',
    readFailureTitle: 'Não foi possível ler a contagem salva',
    readFailure:
      'Nada foi alterado. Tente de novo, ou reinicie o celular e reabra o Shelftally.',
    retry: 'Tentar de novo',
    skipDamage: 'Continuar sem a parte danificada',
    skipQuestion: 'Todo o resto é mantido. Continuar?',
    confirmSkip: 'Continuar',
  },
  damage: {
    entries_one:
      'Faltará {{count, number}} lançamento. Veja em Totais a seção a recontar.',
    entries_other:
      'Faltarão {{count, number}} lançamentos. Veja em Totais as seções a recontar.',
    entryPages:
      'Faltarão até {{limit, number}} lançamentos. Veja em Totais as seções a recontar.',
    inventoryFields:
      'Os lançamentos deste celular são mantidos. Confira Totais depois.',
    addedItems:
      'Seus lançamentos estão intactos. Alguns itens que você adicionou precisarão de descrição e preço de novo.',
    itemMaster:
      'Sua contagem está intacta. Depois importe de novo o cadastro de itens, ou faltarão preços.',
    licence:
      'Sua contagem está intacta. Depois baixe seu token de novo; não custa nada.',
    pairing:
      'Os lançamentos deste celular estão intactos. Talvez seja preciso entrar de novo na equipe, e uma contagem excluída ainda não enviada pode se perder. Avise o líder da equipe.',
    references:
      'Sua contagem está intacta. Será preciso digitar de novo os números da empresa externa.',
    rejectedScans:
      'Sua contagem está intacta. A lista “Não contados” pode estar incompleta.',
    settings: 'Sua contagem está intacta. Os ajustes voltarão ao padrão.',
    otherData: 'Sua contagem está intacta.',
  },
  renderError: {
    title: 'Esta tela parou de funcionar',
    message_one:
      'Sua contagem de {{count, number}} lançamento está intacta. As leituras não são contadas até você voltar.',
    message_other:
      'Sua contagem de {{count, number}} lançamentos está intacta. As leituras não são contadas até você voltar.',
    backToCounting: 'Voltar à contagem',
    exportCsv: 'Exportar a contagem como CSV',
    supportDetails: 'Para o suporte: {{details}}',
    removeMaster: 'Remover o cadastro de itens',
    removeMasterHint:
      'Se esta tela continuar aparecendo, remova o cadastro de itens e importe de novo.',
    removeMasterQuestion:
      'Sua contagem é mantida. Remover o cadastro de itens?',
  },
};
