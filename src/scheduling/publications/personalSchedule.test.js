import {
  buildLeave,
  buildPublication,
  buildSnapshot,
  buildTeam,
} from '../../../dev/testing/builders';
import { buildPersonalSchedule, listOwnShifts, listTeamOverlaps } from './personalSchedule';

const LONDON = 'Europe/London';
const SYDNEY = 'Australia/Sydney';
const LOS_ANGELES = 'America/Los_Angeles';

function buildTeamPublications({ id = 'ward', row, ownLeave = [], ...snapshotFields }) {
  const snapshot = buildSnapshot({ rows: { B: row }, ...snapshotFields });
  return {
    team: buildTeam({ id, membershipId: 'B', role: 'staff' }),
    publications: [buildPublication({ snapshot, ownLeave })],
  };
}

describe('teams on both sides of the date line', () => {
  const now = Date.parse('2027-01-14T12:00:00Z');
  const period = { startDate: '2027-01-11', weeks: 2 };
  const teams = [
    buildTeamPublications({ id: 'Sydney', timeZone: SYDNEY, row: '----M--M-M', ...period }),
    buildTeamPublications({ id: 'Los Angeles', timeZone: LOS_ANGELES, row: '------E', ...period }),
  ];

  test.each([SYDNEY, LOS_ANGELES])('shifts are listed by instant, seen from %s', (timeZone) => {
    const { weeks } = buildPersonalSchedule(teams, now, timeZone);

    const shifts = weeks.flatMap((week) => week.shifts);
    expect(shifts.map(({ team, date }) => `${team.id} ${date}`)).toEqual([
      'Sydney 2027-01-18',
      'Los Angeles 2027-01-17',
      'Sydney 2027-01-20',
    ]);
  });

  test('this week precedes next week', () => {
    const { weeks } = buildPersonalSchedule(teams, now, LOS_ANGELES);

    expect(weeks.map(({ weeksFromToday }) => weeksFromToday)).toEqual([0, 1]);
  });
});

describe('a published shift during approved leave', () => {
  const now = Date.parse('2027-03-01T05:00:00Z');
  const ownLeave = [buildLeave({ startDate: '2027-03-01' })];
  const ward = buildTeamPublications({ row: 'MMM', ownLeave });

  test('is not the next shift', () => {
    const { nextShift } = buildPersonalSchedule([ward], now, LONDON);

    expect(nextShift.date).toBe('2027-03-02');
  });

  test('stays listed, without its hours', () => {
    const [week] = buildPersonalSchedule([ward], now, LONDON).weeks;

    expect(week).toMatchObject({
      shifts: [
        { date: '2027-03-01', isOnLeave: true },
        { date: '2027-03-03', isOnLeave: false },
      ],
      minutes: 480,
    });
  });

  test('overlaps no shift of another team', () => {
    const cafe = buildTeamPublications({ id: 'cafe', row: 'M' });

    expect(listTeamOverlaps(listOwnShifts([ward, cafe]), now)).toEqual([]);
  });
});
