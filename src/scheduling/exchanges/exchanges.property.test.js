import * as fc from 'fast-check';

import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import { buildLeave, EVENING, MORNING, NIGHT } from '../../../dev/testing/schedulingBuilders';
import { applyChanges } from '../edits/assignmentChanges';
import { isRealFlag } from '../fairness/flags';
import { reviewRoster } from '../fairness/review';
import { listAddedIssues } from '../requests/addedIssues';
import { createRosterContext } from '../roster/rosterContext';
import { findExchanges } from './exchanges';

const NURSE = { skillIds: ['nurse'], weeklyHoursTarget: 24 };
const COVER = { requiredCounts: Array(7).fill(1), skillMinimums: [{ skillId: 'nurse', count: 1 }] };

/** Returns the reviews before and after each exchange that is proposed for any real flag. */
function listOutcomes(rows) {
  const context = buildTeamContext({
    weeks: 2,
    rows,
    members: { A: NURSE, B: NURSE, C: NURSE, D: { weeklyHoursTarget: 24 } },
    shiftTypes: [MORNING, EVENING, { ...NIGHT, ...COVER }],
    leave: [buildLeave({ membershipId: 'B', endDate: '2027-03-03', hours: 16 })],
  });
  const before = reviewRoster(context);
  return before.fairness.roster.rows
    .flatMap(({ member, flags }) =>
      flags.filter(isRealFlag).map((flag) => ({ membershipId: member.id, flag })),
    )
    .flatMap((subject) =>
      findExchanges(
        context,
        { fairness: before.fairness, now: 0 },
        { scope: 'roster', ...subject },
      ),
    )
    .map(({ changes }) => applyChanges(context.assignments, changes))
    .map((assignments) => ({
      before,
      after: reviewRoster(createRosterContext({ ...context, assignments })),
    }));
}

test('no exchange in random rosters adds a conflict, a gap or a flag', () => {
  const row = fc.string({ unit: fc.constantFrom(...'MEN----'), minLength: 14, maxLength: 14 });
  const rosters = fc.sample(fc.record({ A: row, B: row, C: row, D: row, E: row }), {
    seed: 20270301,
    numRuns: 15,
  });

  const outcomes = rosters.flatMap(listOutcomes);

  expect(outcomes.length).toBeGreaterThan(rosters.length);
  for (const { before, after } of outcomes) {
    expect(listAddedIssues(before, after).filter(({ kind }) => kind !== 'historyFlag')).toEqual([]);
    expect(after.blockingConflicts.length).toBeLessThanOrEqual(before.blockingConflicts.length);
  }
});
