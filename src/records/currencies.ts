export interface Currency {
  name: string;
  symbol: string;
  /** Decimals in the minor unit, from ISO 4217. */
  digits: number;
}

// A table rather than `Intl`, whose minor units differ between engines: every phone must agree.
export const CURRENCIES = {
  USD: { name: 'US dollar', symbol: '$', digits: 2 },
  CAD: { name: 'Canadian dollar', symbol: '$', digits: 2 },
  AUD: { name: 'Australian dollar', symbol: '$', digits: 2 },
  NZD: { name: 'New Zealand dollar', symbol: '$', digits: 2 },
  EUR: { name: 'Euro', symbol: '€', digits: 2 },
  GBP: { name: 'Pound sterling', symbol: '£', digits: 2 },
  ARS: { name: 'Argentine peso', symbol: '$', digits: 2 },
  BWP: { name: 'Botswana pula', symbol: 'P', digits: 2 },
  BRL: { name: 'Brazilian real', symbol: 'R$', digits: 2 },
  CLP: { name: 'Chilean peso', symbol: '$', digits: 0 },
  CNY: { name: 'Chinese yuan', symbol: '¥', digits: 2 },
  COP: { name: 'Colombian peso', symbol: '$', digits: 2 },
  DKK: { name: 'Danish krone', symbol: 'kr', digits: 2 },
  INR: { name: 'Indian rupee', symbol: '₹', digits: 2 },
  JPY: { name: 'Japanese yen', symbol: '¥', digits: 0 },
  KES: { name: 'Kenyan shilling', symbol: 'KSh', digits: 2 },
  KWD: { name: 'Kuwaiti dinar', symbol: 'KD', digits: 3 },
  MXN: { name: 'Mexican peso', symbol: '$', digits: 2 },
  NAD: { name: 'Namibian dollar', symbol: '$', digits: 2 },
  NGN: { name: 'Nigerian naira', symbol: '₦', digits: 2 },
  NOK: { name: 'Norwegian krone', symbol: 'kr', digits: 2 },
  PYG: { name: 'Paraguayan guaraní', symbol: '₲', digits: 0 },
  PLN: { name: 'Polish złoty', symbol: 'zł', digits: 2 },
  ZAR: { name: 'South African rand', symbol: 'R', digits: 2 },
  KRW: { name: 'South Korean won', symbol: '₩', digits: 0 },
  SEK: { name: 'Swedish krona', symbol: 'kr', digits: 2 },
  CHF: { name: 'Swiss franc', symbol: 'Fr', digits: 2 },
  TZS: { name: 'Tanzanian shilling', symbol: 'TSh', digits: 2 },
  UGX: { name: 'Ugandan shilling', symbol: 'USh', digits: 0 },
  UYU: { name: 'Uruguayan peso', symbol: '$', digits: 2 },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];

/** Amounts are never converted, so a ranch can move only to a currency with the same minor unit. */
export function currenciesLike(code: CurrencyCode): CurrencyCode[] {
  return CURRENCY_CODES.filter((other) => CURRENCIES[other].digits === CURRENCIES[code].digits);
}
