import { buildShiftSummary, MORNING } from '../../../dev/testing/builders';
import '../../i18n';
import { formatShiftChange } from './formatShiftChange';
import { createTimeFormat } from './formatTimes';

const NOTED = { details: { note: 'Dentist' } };

test.each([
  ['Morning is now 09:00 – 15:00, note “Dentist”', 'retimed', {}, { start: '09:00', ...NOTED }],
  [
    'Morning is now 07:00–10:00, 12:00–15:00',
    'retimed',
    {},
    { breakStart: '10:00', breakMinutes: 120 },
  ],
  ['Morning, unpaid break now 45 min', 'break_changed', {}, { breakMinutes: 45 }],
  ['Morning, no unpaid break', 'break_changed', { breakMinutes: 45 }, {}],
  ['Morning, note removed', 'note_changed', NOTED, {}],
])('a change reads "%s"', (expected, kind, before, after) => {
  const shift = buildShiftSummary(MORNING);
  const change = { kind, before: { ...shift, ...before }, after: { ...shift, ...after } };

  expect(formatShiftChange(change, createTimeFormat('24h').formatShiftRange)).toBe(expected);
});
