import { buildShift } from '../../../dev/testing/schedulingBuilders';
import {
  buildDetails,
  getLaterStart,
  startsOnPreviousNight,
  suggestGap,
  toTimes,
  toTimeValues,
} from './shiftForm';

const SPLIT = { start: '11:00', end: '22:00', breakMinutes: 180, breakStart: '15:00' };
const DAY = { start: '08:00', end: '20:00', breakMinutes: 60, breakStart: null };
const NIGHT = { start: '22:00', end: '06:00' };

test.each([SPLIT, DAY])('the form returns the times that it was given: %j', (times) => {
  expect(toTimes(toTimeValues(times))).toEqual(times);
});

test.each([
  ['11:00', '22:00', '15:00', '18:00'],
  ['22:00', '06:00', '01:00', '03:00'],
  ['09:00', '11:00', '09:45', '10:15'],
])('splitting %s to %s suggests a gap from %s to %s', (start, end, breakStart, breakEnd) => {
  expect(suggestGap({ start, end })).toEqual({ breakStart, breakEnd });
});

test.each([
  ['nothing for the usual times and a blank note', DAY, { note: '  ' }, null],
  ['both times for a late start', DAY, { start: '09:00' }, { start: '09:00', end: '20:00' }],
  ['a break of zero', DAY, { breakMinutes: 0 }, { breakMinutes: 0, breakStart: null }],
  [
    'a null breakStart for a joined split',
    SPLIT,
    { isSplit: false },
    { breakMinutes: 0, breakStart: null },
  ],
  ['a note trimmed and composed', DAY, { note: ' Cafe\u0301 ' }, { note: 'Caf\u00e9' }],
])('details hold %s', (_, usualTimes, changedValues, expected) => {
  const values = { ...toTimeValues(usualTimes), note: '', ...changedValues };

  expect(buildDetails(buildShift(usualTimes), values)).toEqual(expected);
});

test.each([
  [NIGHT, 60, '23:00'],
  [NIGHT, 120, null],
  [{ start: '14:00', end: '15:00' }, 60, null],
])('the later start of %j after %i minutes is %s', (times, minutes, expected) => {
  expect(getLaterStart(times, minutes)).toBe(expected);
});

test.each([
  ['00:30', true],
  ['23:30', false],
])('a night that starts at %s is on the previous night: %s', (start, expected) => {
  expect(startsOnPreviousNight(NIGHT, { ...NIGHT, start })).toBe(expected);
});
