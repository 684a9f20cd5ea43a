// The server implements these three rules too, and tests them against the same vectors.
import {
  buildContext,
  buildMember,
  buildShift,
  buildShiftType,
} from '../../dev/testing/schedulingBuilders';
import vectors from '../../server/testdata/shared-rule-vectors.json';
import { findLeaveConflict } from './rules/conflictRules';
import { countGaps, listCover } from './cover/cover';
import { resolveLocalTime } from '../utils/time/timeZones';

test.each(vectors.resolveLocalTime)('local time: $name', ({ date, time, timeZone, expected }) => {
  expect(resolveLocalTime(date, time, timeZone)).toBe(Date.parse(expected));
});

test.each(vectors.isBlockedByLeave)('leave: $name', ({ date, leave, expected }) => {
  expect(findLeaveConflict(buildShift({ date }), [leave]) !== null).toBe(expected);
});

test.each(vectors.countGaps)('gaps: $name', ({ date, shiftType, ...vector }) => {
  const members = Array.from({ length: vector.assignedCount }, (_, id) => buildMember({ id }));
  const context = buildContext({
    startDate: date,
    members,
    shiftTypes: [buildShiftType({ id: 'M', ...shiftType })],
    assignments: members.map(({ id }) => ({ membershipId: id, date, shiftTypeId: 'M' })),
  });

  expect(countGaps(listCover(context, [date]))).toBe(vector.expected);
});
