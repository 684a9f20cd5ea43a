import '../../i18n';
import { formatDuration, formatMinutesAsHours } from './formatHours';

test.each([
  [480, '8 h'],
  [735, '12.25 h'],
  [440, '7.33 h'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatMinutesAsHours(minutes)).toBe(expected);
});

test.each([
  [19, '19 min'],
  [240, '4 h'],
  [259, '4 h 19 min'],
])('formats a duration of %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
