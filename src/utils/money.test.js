import vectors from '../../server/testdata/currency-vectors.json';
import { formatMoney, formatPlainAmount, formatRoundedMoney } from './format/formatMoney';
import { countFractionDigits, inferCurrency, parseMoney } from './money';

test.each(vectors)(
  'the server’s currencies with $fractionDigitCount digits match',
  ({ currencies, fractionDigitCount }) => {
    expect(new Set(currencies.map(countFractionDigits))).toEqual(new Set([fractionDigitCount]));
  },
);

test.each([
  ['12 £12.60', 'GBP'],
  ['12,60 €', 'EUR'],
  ['$12.60', undefined],
  ['12.60', undefined],
])('the currency inferred from "%s" is %s', (text, expected) => {
  expect(inferCurrency(text)).toBe(expected);
});

test.each([
  ['12.60', 'GBP', 1260],
  ['12,60', 'GBP', 1260],
  [' £12.6 ', 'GBP', 1260],
  ['12,60 €', 'EUR', 1260],
  ['12.60 gbp', 'GBP', 1260],
  ['12,', 'GBP', 1200],
  ['.5', 'GBP', 50],
  ['0', 'GBP', 0],
  ['1,500', 'GBP', 150000],
  ['1 500', 'GBP', 150000],
  ['1.500,50', 'EUR', 150050],
  ['1,50,000', 'INR', 15000000],
  ['1,200', 'JPY', 1200],
  ['1200.00', 'JPY', 1200],
  ['2.125', 'KWD', 2125],
  ['  ', 'GBP', null],
])('"%s" in %s is read as %s', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});

test.each([
  ['12.605', 'GBP'],
  ['12.5', 'JPY'],
  ['-12', 'GBP'],
  ['12 60', 'GBP'],
  ['12€60', 'EUR'],
  ['1e3', 'GBP'],
  ['£', 'GBP'],
  ['.', 'GBP'],
])('"%s" in %s is not an amount', (text, currency) => {
  expect(parseMoney(text, currency)).toBeNaN();
});

test('the phone’s decimal separator decides text that reads both ways', () => {
  expect(parseMoney('1.500', 'EUR', ',')).toBe(150000);
  expect(parseMoney('1,500', 'TND', ',')).toBe(1500);
});

test.each([
  ['GBP', '£1,212.60', '£1,213', '1212.60'],
  ['JPY', '¥121,260', '¥121,260', '121260'],
  ['KWD', 'KWD\u00a0121.260', 'KWD\u00a0121', '121.260'],
])('an amount in %s is formatted with its own decimal places', (currency, ...expected) => {
  const formatters = [formatMoney, formatRoundedMoney, formatPlainAmount];

  expect(formatters.map((formatAmount) => formatAmount(121260, currency))).toEqual(expected);
});
