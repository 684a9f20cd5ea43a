import { listMonthDates, listMonths } from './months';

test('lists months from the 31st without skipping a shorter one', () => {
  expect(listMonths('2027-12-31', 3)).toEqual(['2027-12', '2028-01', '2028-02']);
});

test('February of a leap year ends on the 29th', () => {
  expect(listMonthDates('2028-02').at(-1)).toBe('2028-02-29');
});
