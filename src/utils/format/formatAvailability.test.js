import '../../i18n';
import { formatDateList, formatLeaveDates, formatUnavailability } from './formatAvailability';

test.each([
  ['2027-03-08', '2027-03-14', '8 – 14 March'],
  ['2027-03-29', '2027-04-02', '29 Mar – 2 Apr'],
  ['2026-12-12', '2026-12-13', '12 – 13 Dec 2026'],
  ['2028-01-05', '2028-01-05', '5 Jan 2028'],
  ['2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
])('formats leave from %s to %s as "%s" in 2027', (startDate, endDate, expected) => {
  expect(formatLeaveDates({ startDate, endDate }, '2027-03-01')).toBe(expected);
});

test('names each month of a list of dates once', () => {
  const text = formatDateList(['2027-03-30', '2027-03-31', '2027-04-01']);

  expect(text).toBe('Tue 30, Wed 31 March and Thu 1 April');
});

test('leaves preferred ranges out of the unavailability summary', () => {
  const ranges = [{ weekday: 1, from: '07:00', to: '15:00', kind: 'preferred' }];

  expect(formatUnavailability(ranges)).toBeNull();
});
