export default {
  language: {
    title: 'Idioma',
    sameAsPhone: 'O do celular',
    sameAsBrowser: 'O do navegador',
    notSaved:
      'Não foi possível salvar o idioma. Libere espaço e tente de novo.',
    footer:
      'Números e datas seguem a região do celular. As traduções são automáticas.',
  },
  reportLanguage: {
    title: 'Idioma do relatório e da planilha',
    sameAsApp: 'O do app',
    sameAsPage: 'O desta página',
  },
  currency: {
    title: 'Moeda',
    notSet: 'Não definida',
    notConfirmed: 'Não confirmada',
    choose: 'Escolher a moeda…',
    footer:
      'A moeda define quantas casas decimais tem um preço. Nenhum valor é convertido.',
    search: 'Buscar',
    searchPlaceholder: 'Nome ou código',
    noMatch: 'Nenhuma moeda tem este nome ou código.',
    checkingTotal: 'Conferindo o total…',
    totalStays: 'Em {{code}}, o total não muda',
    totalChanges:
      'Em {{code}}, o total muda de {{oldTotal, price}} para {{newTotal, price}}',
    confirmForLabels:
      'Primeiro confirme a moeda. Ela define como o preço da etiqueta é lido.',
  },
};
