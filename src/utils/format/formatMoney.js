import { countFractionDigits, toMajorUnits } from '../money';

// Creating a formatter is slow on a phone, and a list formats an amount in each row.
const formattersByKey = new Map();

function formatWithDigits(amount, currency, digitCount) {
  const key = `${currency} ${digitCount}`;
  if (!formattersByKey.has(key)) {
    const formatter = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    formattersByKey.set(key, formatter);
  }
  return formattersByKey.get(key).format(toMajorUnits(amount, currency));
}

/** "£1,212.60", for 121260 GBP. */
export function formatMoney(amount, currency) {
  return formatWithDigits(amount, currency, countFractionDigits(currency));
}

/** "£1,213", for 121260 GBP. */
export function formatRoundedMoney(amount, currency) {
  return formatWithDigits(amount, currency, 0);
}

/** "1212.60", for 121260 GBP: the text of a field or a CSV cell. It is empty for null. */
export function formatPlainAmount(amount, currency) {
  return amount === null
    ? ''
    : toMajorUnits(amount, currency).toFixed(countFractionDigits(currency));
}

/** "£", or the code of a currency that has no symbol. */
export function getCurrencySymbol(currency) {
  return formatRoundedMoney(0, currency).replace('0', '').trim();
}
