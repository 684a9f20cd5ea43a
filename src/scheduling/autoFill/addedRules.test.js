import { countShifts, fillRows, requireCover } from '../../../dev/testing/autoFillBuilders';
import { EVENING, MORNING } from '../../../dev/testing/schedulingBuilders';
import { createWarning } from '../rules/conflictRules';
import { RULES } from '../rules/ruleList';

const WARNING = createWarning('added_rule', { previousShiftCount: 1 });

afterEach(() => RULES.pop());

test('obeys an added rule about one shift', async () => {
  RULES.push({ checkShift: (shift) => (shift.weekday === 3 ? WARNING : null) });

  const rows = await fillRows({ rows: { A: '' }, shiftTypes: [requireCover(MORNING, '1111100')] });

  expect(rows.A).toBe('MM-MM--');
});

test('obeys an added rule about a streak', async () => {
  const changesShiftType = (streak, shift) =>
    shift && streak.workDayCount > 0 && streak.lastShift.shiftType !== shift.shiftType;
  RULES.push({
    checkStreak: (streak, shift) => (changesShiftType(streak, shift) ? WARNING : null),
  });

  const rows = await fillRows({
    rows: { A: 'M' },
    shiftTypes: [MORNING, requireCover(EVENING, '0111000')],
  });

  expect(rows.A).toBe('--EE---');
});

test('obeys an added rule about a window', async () => {
  const limit = { dayCount: 5, maxTotal: 2, getAmount: () => 1, conflict: WARNING };
  RULES.push({ listWindowLimits: () => [limit] });

  const rows = await fillRows({ rows: { A: '' }, shiftTypes: [requireCover(MORNING, '1111100')] });

  expect(countShifts(rows)).toEqual([2]);
});
