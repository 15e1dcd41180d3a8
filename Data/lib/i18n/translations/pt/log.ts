export default {
  title: 'Registro de erros',
  share: 'Compartilhar',
  shareFailed: 'Não foi possível gravar o arquivo',
  empty: 'Nenhum erro até agora.',
  privacy:
    'O registro não contém e-mail, código de item nem preço. Só sai deste celular quando você o compartilha.',
};
