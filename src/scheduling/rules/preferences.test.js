import {
  buildContext,
  buildDateEntry,
  buildLeave,
  buildShift,
  MONDAY,
} from '../../../dev/testing/schedulingBuilders';
import { isPreferenceMet, listPreferences } from './preferences';

function listOwnPreferences(overrides) {
  const context = buildContext(overrides);
  return listPreferences(context.schedulesByMemberId.get('A'), context.dates);
}

test('an unavailable date is a rule, not a preference', () => {
  expect(listOwnPreferences({ dateAvailability: [buildDateEntry()] })).toEqual([]);
});

test('each day of an unanswered leave request is undesired', () => {
  const leave = [buildLeave({ endDate: '2027-03-02', status: 'requested' })];

  expect(listOwnPreferences({ leave })).toMatchObject([
    { date: MONDAY, kind: 'undesired' },
    { date: '2027-03-02', kind: 'undesired' },
  ]);
});

test('a day of approved leave has no preference', () => {
  const dateAvailability = [buildDateEntry({ kind: 'preferred' })];

  expect(listOwnPreferences({ dateAvailability, leave: [buildLeave()] })).toEqual([]);
});

test.each([
  ['preferred', [], 'M', true],
  ['preferred', ['N'], 'M', false],
  ['preferred', [], null, false],
  ['undesired', [], 'M', false],
  ['undesired', ['N'], 'M', true],
  ['undesired', [], null, true],
])('%s %j is met by the shift %s: %s', (kind, shiftTypeIds, id, expected) => {
  const preference = buildDateEntry({ kind, shiftTypeIds });

  expect(isPreferenceMet(preference, id && buildShift({ id }))).toBe(expected);
});
