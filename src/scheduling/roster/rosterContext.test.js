import {
  buildContext,
  buildShiftType,
  MONDAY,
  parseRows,
} from '../../../dev/testing/schedulingBuilders';
import { listShiftMembers, sumAssignedMinutes } from './rosterContext';

const shiftTypes = [buildShiftType({ id: 'L', start: '19:30', end: '07:45' })];
const lastNight = parseRows({ A: 'L' }, '2027-02-28');

test('a night on the roster’s last day counts wholly in that roster', () => {
  const context = buildContext({ startDate: '2027-02-22', shiftTypes, assignments: lastNight });

  expect(sumAssignedMinutes(context, 'A')).toBe(12.25 * 60);
});

test('a night that runs into a roster adds no hours to it', () => {
  const context = buildContext({
    startDate: '2027-03-01',
    shiftTypes,
    boundaryAssignments: lastNight,
  });

  expect(sumAssignedMinutes(context, 'A')).toBe(0);
});

test('sums the minutes of one week', () => {
  const context = buildContext({ weeks: 2, rows: { A: 'MMMMM--M' } });

  expect(sumAssignedMinutes(context, 'A', context.dates.slice(7))).toBe(480);
});

test('ignores assignments whose member or shift type has not loaded', () => {
  const context = buildContext({ rows: { A: 'MX', Z: 'M' } });

  expect(context.assignments).toEqual(parseRows({ A: 'M' }));
});

describe('a shift with its own times', () => {
  const assignments = [{ ...parseRows({ A: 'M' })[0], details: { start: '09:00' } }];

  test('counts its own paid minutes', () => {
    expect(sumAssignedMinutes(buildContext({ assignments }), 'A')).toBe(360);
  });

  test('is still a shift of its type', () => {
    const context = buildContext({ assignments });

    expect(listShiftMembers(context, context.getShift(MONDAY, 'M'))).toMatchObject([{ id: 'A' }]);
  });
});
