import '../../i18n';
import { formatAge } from './formatAge';

// No zone suffix: the phone's calendar decides what "yesterday" is.
const NOW = new Date('2027-03-03T09:00:00');

test.each([
  ['2027-03-03T09:02:00', 'Just now'],
  ['2027-03-03T08:01:00', '59 min ago'],
  ['2027-03-03T00:30:00', '8 h ago'],
  ['2027-03-02T23:30:00', 'Yesterday'],
  ['2027-03-01T23:30:00', 'Mon 1 March'],
])('formats %s as "%s"', (timestamp, expected) => {
  expect(formatAge(timestamp, NOW)).toBe(expected);
});
