export default {
  help: 'the ISO 4217 code, such as JPY, that decides the decimals of prices',
  unknownCode: 'Use an ISO 4217 code, such as USD, EUR, JPY or KWD.',
} as const;
