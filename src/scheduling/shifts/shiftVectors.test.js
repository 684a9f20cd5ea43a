// The server's ShiftResolver is tested against the same vectors.
import { buildContext, buildShiftType } from '../../../dev/testing/schedulingBuilders';
import vectors from '../../../server/testdata/shift-vectors.json';
import { createRosterContext } from '../roster/rosterContext';

test.each(vectors)('resolves $name', ({ date, shiftType, details, frozenShift, expected }) => {
  const { paidMinutes, intervals, ...times } = expected;
  const sources = buildContext({ startDate: date, shiftTypes: [buildShiftType(shiftType)] });
  const frozenShifts = frozenShift ? [{ ...frozenShift, date, shiftTypeId: 'M' }] : [];
  const context = createRosterContext({ ...sources, roster: { ...sources.roster, frozenShifts } });

  const shift = context.getShift(date, 'M', details);

  expect(shift).toMatchObject({
    ...times,
    minutes: paidMinutes,
    parts: intervals.map(({ startsAt, endsAt }) => ({
      startsAt: Date.parse(startsAt),
      endsAt: Date.parse(endsAt),
    })),
  });
});
