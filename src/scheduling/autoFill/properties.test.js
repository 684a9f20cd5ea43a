import fc from 'fast-check';

import {
  arbitraryRoster,
  createStepBudget,
  previewRoster,
} from '../../../dev/testing/autoFillBuilders';
import { buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import { addCalendarDays, getWeekday, SUNDAY } from '../../utils/time/dates';
import { findCoverGaps } from '../cover/cover';
import { getCellKey } from '../edits/assignmentChanges';
import { sumAssignedMinutes } from '../roster/rosterContext';
import { findRosterConflicts } from '../rules/conflicts';
import { explainGap } from './explanations';

const ROSTERS = fc.sample(arbitraryRoster, { seed: 20270301, numRuns: 80 });

const previews = [];

beforeAll(async () => {
  for (const [seed, roster] of ROSTERS.entries()) {
    previews.push(
      await previewRoster(buildTeamContext(roster), { seed, ...createStepBudget(250) }),
    );
  }
});

test('the random rosters include added shifts, gaps and conflicts', () => {
  const count = previews.filter(({ assignments, gaps, conflicts }) =>
    [assignments, gaps, conflicts].every((items) => items.length > 0),
  ).length;

  expect(count).toBeGreaterThan(ROSTERS.length / 2);
});

test('Review lists no new or worse warning after Auto-fill', () => {
  // A warning about weekends moves to the Saturday when that joins a filled Sunday.
  const getDate = (code, date) =>
    code === 'max_weekends_in_four' && getWeekday(date) === SUNDAY
      ? addCalendarDays(date, -1)
      : date;
  const listWarnings = (context) =>
    findRosterConflicts(context).map(({ membershipId, date, code, count, total, restMinutes }) =>
      [membershipId, getDate(code, date), code, count, total, restMinutes].join(),
    );

  const newWarnings = previews.flatMap(({ context, initialContext }) => {
    const initialWarnings = listWarnings(initialContext);
    return listWarnings(context).filter((warning) => !initialWarnings.includes(warning));
  });

  expect(newWarnings).toEqual([]);
});

test('no added shift takes a filled cell', () => {
  const clashes = previews.flatMap(({ assignments, initialContext }) => {
    const filledKeys = initialContext.assignments.map(getCellKey);
    return assignments.filter((assignment) => filledKeys.includes(getCellKey(assignment)));
  });

  expect(clashes).toEqual([]);
});

test('every added shift had a gap', () => {
  const getShiftKey = ({ date, shiftTypeId }) => `${date} ${shiftTypeId}`;

  const extraShifts = previews.flatMap(({ assignments, initialContext }) => {
    const gapKeys = findCoverGaps(initialContext).map(getShiftKey);
    return assignments.filter((assignment) => !gapKeys.includes(getShiftKey(assignment)));
  });

  expect(extraShifts).toEqual([]);
});

test('nobody passes their overtime limit', () => {
  const overtime = previews.flatMap(({ context, profilesByMemberId }) =>
    [...profilesByMemberId].filter(
      ([id, { maxMinutes }]) => sumAssignedMinutes(context, id) > maxMinutes,
    ),
  );

  expect(overtime).toEqual([]);
});

test('no gap is left that a member is free to take', () => {
  const avoidableGaps = previews.flatMap((preview) =>
    preview.gaps.filter((gap) => explainGap(preview, gap).fix.kind === 'assign'),
  );

  expect(avoidableGaps).toEqual([]);
});
