import '../../i18n';
import {
  formatDateList,
  formatLeaveDates,
  formatRangeDates,
  formatUnavailability,
} from './formatAvailability';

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

test('summarises a dated range as some of its weekdays', () => {
  const range = { weekday: 1, from: '00:00', to: '00:00', kind: 'unavailable' };

  expect(formatUnavailability([{ ...range, endDate: '2027-07-21' }])).toBe(
    'Unavailable some Mondays',
  );
});

test.each([
  [null, null, null],
  ['2027-04-12', '2027-07-21', '12 Apr – 21 Jul'],
  ['2027-04-12', null, 'From 12 April'],
  [null, '2027-03-01', 'Until 1 March'],
  ['2027-01-04', '2027-02-28', 'Ended 28 February'],
])('formats a weekly range from %s to %s as %j on 1 March', (startDate, endDate, expected) => {
  expect(formatRangeDates({ startDate, endDate }, '2027-03-01')).toBe(expected);
});
