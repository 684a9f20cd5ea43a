import { previewRoster, requireCover } from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import {
  buildDateEntry,
  buildLeave,
  buildRange,
  MORNING,
  NIGHT,
} from '../../../dev/testing/schedulingBuilders';
import { explainGap, explainUnmetPreference } from './explanations';

const SATURDAY = '2027-03-06';
const SATURDAY_NIGHT = requireCover(NIGHT, '0000010');
const NURSE = { id: 'nurse', name: 'Nurse' };

function previewWard(roster) {
  return previewRoster(
    buildTeamContext({ rows: { A: '' }, shiftTypes: [MORNING, SATURDAY_NIGHT], ...roster }),
  );
}

describe('a gap on Saturday night', () => {
  async function explainOnlyGap(roster) {
    const preview = await previewWard(roster);
    expect(preview.gaps).toMatchObject([{ date: SATURDAY }]);
    return explainGap(preview, preview.gaps[0]);
  }

  test.each([
    ['onLeave', 'addPerson', { leave: [buildLeave({ startDate: SATURDAY })] }],
    ['onLeave', 'addPerson', { leave: [buildLeave({ startDate: '2027-03-07' })] }],
    ['unavailable', 'addPerson', { availability: [buildRange({ weekday: 6 })] }],
    ['outsideFixedDays', 'addPerson', { members: { A: { fixedDays: [1] } } }],
    [
      'excludedShiftType',
      'addPerson',
      { members: { A: { shiftLimits: [{ shiftTypeId: 'N', maxCount: 0 }] } } },
    ],
    ['otherShift', 'addPerson', { rows: { A: '-----M' } }],
    ['needsRest', 'addPerson', { rows: { A: '------M' } }],
    [
      'workingLimit',
      'changeLimit',
      { rows: { A: 'MMMMM-N' }, members: { A: { weeklyHoursTarget: 60 } } },
    ],
    ['workingLimit', 'addPerson', { rows: { A: 'MMMMM-N' } }],
    ['hoursLimit', 'raiseHours', { rows: { A: 'M' }, members: { A: { weeklyHoursTarget: 8 } } }],
  ])('has the reason %s and the fix %s (case %#)', async (reason, kind, roster) => {
    expect(await explainOnlyGap(roster)).toMatchObject({
      reasons: [{ reason, count: 1 }],
      fix: { kind },
    });
  });

  test('names the only member who could, and the limit that they are at', async () => {
    const roster = { rows: { A: '', B: '-NNNN' }, leave: [buildLeave({ startDate: SATURDAY })] };

    const { candidates } = await explainOnlyGap(roster);

    expect(candidates).toMatchObject([
      { member: { id: 'B' }, conflict: { setting: 'maxConsecutiveNights', limit: 4 } },
    ]);
  });

  test('counts each member once, under their first reason', async () => {
    const rows = { A: '------M', B: '------M', C: '------M' };

    const { reasons } = await explainOnlyGap({
      rows,
      leave: [buildLeave({ startDate: SATURDAY })],
    });

    expect(reasons).toEqual([
      { reason: 'onLeave', count: 1 },
      { reason: 'needsRest', count: 2 },
    ]);
  });

  test('leaves out those who are on the shift', async () => {
    const { reasons } = await explainOnlyGap({ shiftTypes: [requireCover(NIGHT, '0000020')] });

    expect(reasons).toEqual([]);
  });

  test('that lacks only a skill is not offered to a member without it', async () => {
    const shiftTypes = [{ ...SATURDAY_NIGHT, skillMinimums: [{ skillId: 'nurse', count: 1 }] }];

    expect(
      await explainOnlyGap({ rows: { A: '', B: '' }, skills: [NURSE], shiftTypes }),
    ).toMatchObject({
      skills: [NURSE],
      reasons: [{ reason: 'missingSkill', count: 1 }],
      fix: { kind: 'addSkill', skill: NURSE },
    });
  });
});

describe('an unmet preference for Saturday', () => {
  const CASUAL = { contract: 'casual' };
  const ONE_SHIFT = { weeklyHoursTarget: 8 };

  test.each([
    ['undesired', { rows: { A: '-----M' } }, { cause: 'filledCell', fix: { kind: 'editCell' } }],
    [
      'undesired',
      { rows: { A: '', B: 'M' }, members: { B: ONE_SHIFT } },
      { cause: 'neededForCover', fix: { kind: 'raiseHours', member: { id: 'B' } } },
    ],
    [
      'undesired',
      { rows: { A: '', B: '' }, members: { A: ONE_SHIFT, B: CASUAL } },
      { cause: 'tradeOff', fix: { kind: 'assign', member: { id: 'B' } } },
    ],
    ['preferred', { rows: { A: '', B: '-----N' } }, { cause: 'notNeeded' }],
    [
      'preferred',
      { rows: { A: '-NNNN', B: '' } },
      { cause: 'obstacle', obstacle: { reason: 'workingLimit' }, fix: { kind: 'changeLimit' } },
    ],
    [
      'preferred',
      { rows: { A: '', B: '' }, members: { A: CASUAL, B: ONE_SHIFT } },
      { cause: 'tradeOff', fix: { kind: 'assign', member: { id: 'A' } } },
    ],
  ])('that is %s has its cause and fix (case %#)', async (kind, roster, expected) => {
    const dateAvailability = [buildDateEntry({ date: SATURDAY, kind })];
    const preview = await previewWard({ dateAvailability, ...roster });

    expect(explainUnmetPreference(preview, preview.unmetPreferences[0])).toMatchObject(expected);
  });
});
