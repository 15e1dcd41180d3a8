// The cent signs are left out: 99¢ is not 99.00.
const SYMBOL = '[$£¤¥֏؋৳฿៛\\u20a0-\\u20c1﷼＄￡￥￦]';

// A list, because any three letters would also accept "12 PCS".
const ISO_CODES = `AED AFN ALL AMD AOA ARS AUD AZN BAM BBD BDT BGN BHD BND BOB
  BRL BSD BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CZK DKK DOP DZD EGP ETB EUR
  FJD GBP GEL GHS GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY
  KES KGS KHR KRW KWD KZT LAK LBP LKR LYD MAD MDL MGA MKD MMK MNT MOP MUR MVR
  MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR
  RON RSD RUB RWF SAR SEK SGD THB TND TRY TTD TWD TZS UAH UGX USD UYU UZS VES
  VND XAF XCD XOF XPF ZAR ZMW`;

const ABBREVIATIONS = `Bs CFA DH din Euro Euros FCFA Fr Ft Gs Kč kr KSh lei Q R
  RM RMB Rp Rs S/ SFr TL zł đ грн лв р руб 円 元 원`;

const WORDS = `${ISO_CODES} ${ABBREVIATIONS}`.split(/\s+/).join('|');

/** Matches the whole of a currency marker, such as `€`, `R$`, `CHF` or `kr.`. */
export const CURRENCY_PATTERN = new RegExp(
  `^(?:[a-z]{0,3}\\s?${SYMBOL}(?:[a-z]{2})?|(?:${WORDS})\\.?)$`,
  'i',
);
