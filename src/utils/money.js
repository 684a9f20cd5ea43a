// An amount is an integer in the minor unit of an ISO 4217 currency.

// Intl's digit counts follow local custom and differ between OS versions, so they cannot define a stored unit.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

// "$" and "¥" are omitted because each denotes several major currencies.
const CURRENCY_BY_SYMBOL = { '£': 'GBP', '€': 'EUR' };

const AMOUNT_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

export function countFractionDigits(currency) {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Returns the currency that the first currency symbol in `text` identifies, or undefined. */
export function inferCurrency(text) {
  return CURRENCY_BY_SYMBOL[text.match(/\p{Sc}/u)?.[0]];
}

/** Returns 12.6 for 1260 GBP. */
export function toMajorUnits(amount, currency) {
  return amount / 10 ** countFractionDigits(currency);
}

/**
 * Reads "12.60", "12,60", "£1,500" or "1.500,50 €" as an amount. `decimalSeparator` decides text that
 * reads both ways, such as "1,500". Blank text is null. Text with more decimal places than `currency`
 * has is NaN, as is anything else.
 */
export function parseMoney(text, currency, decimalSeparator = '.') {
  if (text.trim() === '') return null;
  const number = text
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}/u, ' ')
    .trim();
  const match = [decimalSeparator, '.', ',']
    .map((separator) => AMOUNT_PATTERNS[separator]?.exec(number))
    .find(Boolean);
  if (!match || !/\d/.test(number)) return NaN;

  const digitCount = countFractionDigits(currency);
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > digitCount) return NaN;
  return Number(match[1].replace(/\D/g, '') + fraction.padEnd(digitCount, '0'));
}
