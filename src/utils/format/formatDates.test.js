import { formatDate, formatDateRange, formatMonth, formatWeekday } from './formatDates';

test('formats a date with its weekday', () => {
  expect(formatDate('2027-03-12')).toBe('Fri 12 March');
});

test('names a quota month', () => {
  expect(formatMonth('2027-03')).toBe('March');
});

test('names weekday 0 Sunday', () => {
  expect(formatWeekday(0)).toBe('Sunday');
});

test.each([
  ['2027-05-14', '2027-05-14', '14 May'],
  ['2027-03-08', '2027-03-14', '8 – 14 March'],
  ['2027-03-29', '2027-04-02', '29 March – 2 April'],
  ['2027-03-01', '2028-03-05', '1 Mar 2027 – 5 Mar 2028'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
