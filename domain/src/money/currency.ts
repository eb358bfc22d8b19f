import { z } from 'zod';

// ISO 4217. `Intl` gives the digits that are customary, which differ from these and between
// engines, and a phone and the server must agree on what a minor unit is.
const codesByExponent = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
      CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
      HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
      MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
      QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP
      TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const exponents = new Map(
  Object.entries(codesByExponent).flatMap(([exponent, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(exponent)] as const),
  ),
);

export const currencies = [...exponents.keys()].sort();

/** Offered until a site has named a currency of its own. */
export const firstCurrency = 'USD';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => exponents.has(code), 'Choose a currency, such as USD.');

/** How many decimals the currency has: 2 for USD, 0 for JPY, 3 for KWD. */
export const exponentOf = (currency: string) => exponents.get(currency) ?? 2;

/** The currency that these records named most recently. */
export function usualCurrency(records: readonly { currency: string | null; created_at: string }[]) {
  let latest = { currency: firstCurrency, created_at: '' };
  for (const { currency, created_at } of records) {
    if (currency && created_at > latest.created_at) latest = { currency, created_at };
  }
  return latest.currency;
}
