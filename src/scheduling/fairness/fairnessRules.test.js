import fc from 'fast-check';

import { getDutyFlagLimit, getHoursFlag, getTargetMinutes } from './fairnessRules';

test.each([
  [2160, 40, 1, 'none'],
  [2159, 40, 1, 'under'],
  [2640, 40, 1, 'none'],
  [2641, 40, 1, 'over'],
  [8100, 37.5, 4, 'none'],
  [9900, 37.5, 4, 'none'],
  [960, 0, 1, 'none'],
  [0, 20, 1, 'under'],
  [7200, 40, 4, 'under'],
  [1620, 24, 1, 'over'],
  [11520, 42, 4, 'over'],
  [8640, 42, 4, 'under'],
])(
  '%i minutes against %d hours for %i weeks has the hours flag "%s"',
  (assignedMinutes, weeklyHoursTarget, weeks, expected) => {
    const targetMinutes = getTargetMinutes(weeklyHoursTarget, weeks);

    expect(getHoursFlag(assignedMinutes, targetMinutes)).toBe(expected);
  },
);

test('rounds a fractional hours target to whole minutes', () => {
  expect(getTargetMinutes(16.1, 1)).toBe(966);
});

test('a count is above the limit exactly when it exceeds the mean by more than 1 and 25%', () => {
  const property = fc.property(
    fc.nat(30),
    fc.nat(300),
    fc.integer({ min: 1, max: 20 }),
    (count, total, memberCount) => {
      const expected = (count - 1) * memberCount > total && 4 * count * memberCount > 5 * total;

      expect(count > getDutyFlagLimit(total, memberCount)).toBe(expected);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
