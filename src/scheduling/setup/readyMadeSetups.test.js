import { fillRoster } from '../../../dev/testing/autoFillBuilders';
import { buildContext, buildMember, buildShiftType } from '../../../dev/testing/schedulingBuilders';
import { PATTERN_TEMPLATES, SHIFT_SETS } from '../../constants/setupTemplates';
import { findCoverGaps } from '../cover/cover';
import { findRosterConflicts } from '../rules/conflicts';
import { DEFAULT_RULES } from '../rules/workingRules';
import { buildShiftTypes, isWithinRules, listSetSkills } from './readyMadeSetups';

const READY_MADE_SHIFTS = SHIFT_SETS.flatMap((shiftSet) =>
  buildShiftTypes(shiftSet, listSetSkills(shiftSet)).map((creation, index) => [
    `${shiftSet.id} ${shiftSet.shifts[index].id}`,
    buildShiftType({ ...creation, id: 'W', name: 'Worked' }),
  ]),
);

function listOfferedTemplates(shiftType, rules = DEFAULT_RULES) {
  return PATTERN_TEMPLATES.filter((template) => isWithinRules(template, shiftType, rules));
}

test.each(SHIFT_SETS)(
  'eight full-time people can cover the $id set within the default rules',
  async (shiftSet) => {
    const skills = listSetSkills(shiftSet);
    const setup = {
      skills,
      members: [...'ABCDEFGH'].map((id) =>
        buildMember({ id, weeklyHoursTarget: 40, skillIds: shiftSet.skills ?? [] }),
      ),
      shiftTypes: buildShiftTypes(shiftSet, skills).map((creation, index) =>
        buildShiftType({ ...creation, id: shiftSet.shifts[index].id }),
      ),
    };

    const { assignments } = await fillRoster(buildContext(setup));

    const context = buildContext({ ...setup, assignments });
    expect([...findCoverGaps(context), ...findRosterConflicts(context)]).toEqual([]);
  },
);

describe.each(READY_MADE_SHIFTS)('the ready-made shift %s', (_, shiftType) => {
  test('breaks no default rule in any pattern that is offered for it', () => {
    const templates = listOfferedTemplates(shiftType);
    const context = buildContext({
      weeks: 4,
      shiftTypes: [shiftType],
      members: templates.map(({ id }) => buildMember({ id })),
      rows: Object.fromEntries(templates.map(({ id, days }) => [id, ''.padEnd(28, days)])),
    });

    expect(templates.length).toBeGreaterThanOrEqual(3);
    expect(findRosterConflicts(context)).toEqual([]);
  });
});

test.each([
  ['five nights in a row', { start: '22:00', end: '06:00', category: 'night' }, 'weekdays'],
  ['72 hours in seven days', { start: '07:00', end: '19:00' }, 'alternateWeekends'],
])('leaves out a pattern that would give %s', (_, fields, templateId) => {
  const templates = listOfferedTemplates(buildShiftType(fields));

  expect(templates).toEqual(PATTERN_TEMPLATES.filter(({ id }) => id !== templateId));
});

test('offers five nights in a row to a team whose rules allow them', () => {
  const night = buildShiftType({ start: '22:00', end: '06:00', category: 'night' });

  const templates = listOfferedTemplates(night, { ...DEFAULT_RULES, maxConsecutiveNights: 5 });

  expect(templates).toEqual(PATTERN_TEMPLATES);
});

test('offers patterns for a shift that needs a skill', () => {
  expect(listOfferedTemplates(buildShiftType({ requiredSkillId: 'nurse' }))).toEqual(
    PATTERN_TEMPLATES,
  );
});
