import { buildProblem, requireCover } from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import { MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';

const DAILY_MORNING = requireCover(MORNING, '1111111');
const DAILY_NIGHT = requireCover(NIGHT, '1111111');

test.each([
  [40, '8-hour shifts', { shiftTypes: [DAILY_MORNING] }],
  [
    46,
    '8-hour and 10-hour shifts',
    { shiftTypes: [DAILY_MORNING, { ...DAILY_NIGHT, start: '20:00' }] },
  ],
  [47.5, 'no required shift', { shiftTypes: [MORNING] }],
])('rounds an overtime cap of 47.5 hours down to %d for %s', (expectedHours, _, roster) => {
  const context = buildTeamContext({
    rows: { A: '' },
    members: { A: { weeklyHoursTarget: 38 } },
    ...roster,
  });

  const [member] = buildProblem(context).members;

  expect(member.hours.maxMinutes).toBe(expectedHours * 60);
});
