export default {
  title: 'Desbloquear',
  licence: 'Licença',
  trial: 'Avaliação',
  unlocked: 'Desbloqueado',
  unlockedSince: 'Desde {{unlockedAt, dateTime}}',
  unlockedBanner: 'O Shelftally está desbloqueado neste celular',
  tokenNotSaved: 'O token ainda não foi salvo',
  tokenNotSavedAdvice:
    'O armazenamento do celular pode estar cheio. Libere espaço, e o app volta a salvar sozinho. Se ele voltar para Avaliação, baixe o token de novo com o mesmo e-mail.',
  deviceId: {
    label: 'ID do dispositivo',
    copy: 'Copiar',
    copied: 'ID do dispositivo copiado',
  },
  form: {
    header: 'E-mail da compra',
    footer:
      'O e-mail é enviado uma única vez com o ID do dispositivo e nunca fica guardado neste celular.',
    email: 'E-mail',
    placeholder: 'Obrigatório',
    download: 'Baixar token',
    downloading: 'Baixando o token…',
  },
  errors: {
    offline: 'Conecte-se à internet para baixar o token',
    invalidEmail: 'Digite o endereço de e-mail completo da compra',
    noPurchase: 'Nenhuma compra encontrada para este e-mail',
    boundToOtherDevice: 'O token está vinculado a outro dispositivo',
    failed: 'Não foi possível baixar o token. Tente mais tarde.',
  },
  limits: {
    trialHeader: 'Limites que o desbloqueio remove',
    unlockedHeader: 'Neste celular',
    footer:
      'O token fica vinculado a um celular por toda a vida útil dele e não pode ser transferido.',
    exports: 'Exportações',
    allEntries: 'Todos os lançamentos',
    firstEntries: 'Primeiros {{limit, number}} lançamentos',
    wifiSend: 'Envio por Wi-Fi',
    available: 'Disponível',
    notAvailable: 'Indisponível',
  },
};
