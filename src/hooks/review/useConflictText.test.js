import { renderHook } from '@testing-library/react-native';

import {
  buildContext,
  buildDateEntry,
  buildMember,
  buildRules,
  buildShiftType,
} from '../../../dev/testing/schedulingBuilders';
import '../../i18n';
import { findRosterConflicts } from '../../scheduling/rules/conflicts';
import { useConflictText } from './useConflictText';

function findOnlyConflict({ row = 'M', rules, member, ...overrides }) {
  const context = buildContext({
    weeks: 2,
    rows: { A: row },
    rules: buildRules(rules),
    members: [buildMember(member)],
    ...overrides,
  });
  const conflicts = findRosterConflicts(context);
  expect(conflicts).toHaveLength(1);
  return conflicts[0];
}

const CASES = [
  {
    roster: { row: 'NNNNN' },
    conflict: ['5 nights in a row', '1 – 5 March; the limit for nights is 4.'],
    issue: ['Ivan has 5 nights in a row', '1 – 5 March; the limit is 4'],
  },
  {
    roster: { row: 'MMMMMMM' },
    conflict: ['7 days in a row', '1 – 7 March; the limit is 6.'],
    issue: ['Ivan has 7 days in a row', '1 – 7 March; the limit is 6'],
  },
  {
    roster: { row: 'EM' },
    conflict: ['Only 9 hours of rest', 'Evening ends at 22:00 on Monday. The minimum is 11 h.'],
    issue: ['Ivan has 9 hours of rest', 'Mon 1 Evening, then Tue 2 Morning; the minimum is 11 h'],
  },
  {
    roster: { row: 'NN-M' },
    conflict: [
      'Only 25 hours off after nights',
      'Night ends at 06:00 on Wednesday. The minimum after nights is 46 h.',
    ],
    issue: [
      'Ivan has 25 hours off after nights',
      'Tue 2 Night, then Thu 4 Morning; the minimum is 46 h',
    ],
  },
  {
    roster: { row: 'MMM', rules: { maxHoursInSevenDays: 20 } },
    conflict: ['24 h in 7 days', '1 – 3 March; the limit is 20 h.'],
    issue: ['Ivan has 24 h in 7 days', '1 – 3 March; the limit is 20 h'],
  },
  {
    roster: { rules: { maxShiftHours: 7.5 } },
    conflict: ['A shift of 8 h', 'The limit is 7.5 h a shift.'],
    issue: ['Ivan has a shift of 8 h', 'Mon 1 March, Morning; the limit is 7.5 h'],
  },
  {
    roster: { row: '-----M------M', rules: { maxWeekendsInFour: 1 } },
    conflict: ['2 of 4 weekends', '6 – 13 March; the limit is 1 in 4.'],
    issue: ['Ivan works 2 of 4 weekends', '6 – 13 March; the limit is 1'],
  },
  {
    roster: { row: '-M', rules: { minConsecutiveDays: 2 } },
    conflict: ['A single working day', '2 March; the minimum is 2 in a row.'],
    issue: ['Ivan has a single working day', '2 March; the minimum is 2 in a row'],
  },
  {
    roster: { row: 'M--M', rules: { minConsecutiveDaysOff: 3 } },
    conflict: ['Only 2 days off together', '1 – 4 March; the minimum is 3 days off.'],
    issue: ['Ivan has only 2 days off together', '1 – 4 March; the minimum is 3 days off'],
  },
  {
    roster: { row: 'NN', member: { shiftLimits: [{ shiftTypeId: 'N', maxCount: 1 }] } },
    conflict: ['2 Night shifts in 28 days', '1 – 2 March; the limit is 1 in 28 days.'],
    issue: ['Ivan has 2 Night shifts in 28 days', '1 – 2 March; the limit is 1'],
  },
  {
    roster: { member: { shiftLimits: [{ shiftTypeId: 'M', maxCount: 0 }] } },
    conflict: ['Doesn’t work Morning', 'Morning is switched off for this person.'],
    issue: ['Ivan doesn’t work Morning', 'Mon 1 March, Morning'],
  },
  {
    roster: { member: { startDate: '2027-03-02' } },
    conflict: ['Not employed then', 'Starts on Tue 2 March.'],
    issue: ['Ivan isn’t employed then', 'Mon 1 March, Morning'],
  },
  {
    roster: { member: { endDate: '2027-02-28' } },
    conflict: ['Not employed then', 'Last day is Sun 28 February.'],
    issue: ['Ivan isn’t employed then', 'Mon 1 March, Morning'],
  },
  {
    roster: { dateAvailability: [buildDateEntry()] },
    conflict: ['Not available that day', 'Can’t work Morning on Mon 1 March.'],
    issue: ['Ivan can’t work that shift', 'Mon 1 March, Morning'],
  },
  {
    roster: {
      skills: [{ id: 'kitchen', name: 'Kitchen' }],
      shiftTypes: [buildShiftType({ requiredSkillId: 'kitchen' })],
    },
    conflict: ['Missing skill: Kitchen', 'Morning is only for people with that skill.'],
    issue: ['Ivan lacks the Kitchen skill', 'Mon 1 March, Morning'],
  },
];

test.each(CASES)(
  'words a cell’s conflict as $conflict',
  ({ roster, conflict: [title, detail] }) => {
    const { result } = renderHook(useConflictText);

    expect(result.current.describeConflict(findOnlyConflict(roster))).toEqual({ title, detail });
  },
);

test.each(CASES)('words a Review issue as $issue', ({ roster, issue: [title, detail] }) => {
  const { result } = renderHook(useConflictText);

  expect(result.current.describeIssue(findOnlyConflict(roster), 'Ivan')).toEqual({ title, detail });
});
