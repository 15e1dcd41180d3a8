export default {
  list: {
    title: 'Departamentos',
    add: 'Adicionar departamento',
    addFromMaster_one:
      'Adicionar {{count, number}} departamento do cadastro de itens',
    addFromMaster_other:
      'Adicionar {{count, number}} departamentos do cadastro de itens',
    help: 'Para contar por preço, toque em um departamento ou digite o número dele em Inventário, como //5.',
    empty: 'Nenhum departamento ainda. Adicione os que você conta por preço.',
    margin: 'Margem de {{ratio, percent}}',
    counting: 'Contando',
  },
  form: {
    number: 'Número',
    name: 'Nome',
    margin: 'Margem em %',
    optional: 'Opcional',
    marginHelp:
      'Quando o custo é desconhecido, vale o preço de venda menos esta margem.',
    masterName: 'No cadastro de itens, este departamento se chama “{{name}}”',
    masterNameHelp:
      'Com outro nome, as linhas por preço ficam em um total à parte, e a margem não se aplica aos itens lidos.',
    countByPrice: 'Contar por preço',
    countByPriceHelp:
      'Salva o departamento e abre Inventário, onde você digita {{price, price}}*24 para 24 a esse preço.',
    remove: 'Remover departamento',
    removeQuestion: 'Remover {{name}} da lista?',
    confirmRemove: 'Sim, remover',
  },
  errors: {
    invalidNumber: 'Digite um número inteiro de 0 a {{max}}',
    duplicateNumber: 'Este número já é de {{name}}',
    numberInUse: 'Este departamento tem lançamentos, por isso mantém o número',
    missingName: 'Digite um nome',
    nameTooLong: 'O nome pode ter até {{max}} caracteres',
    duplicateName: 'O departamento {{number}} já tem este nome',
    invalidMargin:
      'Digite uma porcentagem de 0 a 100, com até duas casas decimais',
  },
  counted: {
    title: 'Contados por completo',
    help: 'Escolha os departamentos que você contou por completo. Os itens não contados deles são considerados em falta.',
    find: 'Buscar depto.',
    selectAll: 'Marcar todos',
    selectMatches: 'Marcar resultados',
    selectNone: 'Desmarcar todos',
    noMatch: 'Nenhum departamento tem esse nome.',
    hasPriceLines: 'Contado por preço: nenhum item é considerado em falta',
    row: 'Itens não contados',
    notIncluded: 'Não incluídos',
    include: 'Incluir itens não contados',
  },
};
