import {
  buildLeave,
  buildPublication,
  buildSnapshot,
  buildTeam,
} from '../../../dev/testing/builders';
import '../../i18n';
import { buildShiftReminders } from './shiftReminders';

const NOW = Date.parse('2027-03-01T05:00:00Z');
const PREFERENCES = { reminderLeadMinutes: 60, clockFormat: '24h' };

function buildTeamPublications(snapshots, teamOverrides) {
  return {
    team: buildTeam({ membershipId: 'B', ...teamOverrides }),
    publications: snapshots.map((snapshot) =>
      buildPublication({ snapshot: buildSnapshot(snapshot) }),
    ),
  };
}

const listInstants = (reminders) => reminders.map(({ date }) => date.toISOString());

test("names the user's own shift at the lead time before it", () => {
  const ward = buildTeamPublications([{ rows: { B: 'N', C: 'M' } }]);

  expect(buildShiftReminders([ward], PREFERENCES, NOW)).toMatchObject([
    {
      date: new Date('2027-03-01T21:00:00Z'),
      title: 'Night starts Mon at 22:00',
      body: 'Ward 3 · Mon 1 March, 22:00 – Tue 06:00',
    },
  ]);
});

test('follows a shift’s own times, and gives its break and note', () => {
  const ward = buildTeamPublications([{ rows: { B: 'M' } }]);
  ward.publications[0].snapshot.assignments[0].details = {
    start: '09:00',
    breakMinutes: 30,
    note: 'Bring keys',
  };

  expect(buildShiftReminders([ward], PREFERENCES, NOW)).toMatchObject([
    {
      date: new Date('2027-03-01T08:00:00Z'),
      title: 'Morning starts Mon at 09:00',
      body: 'Ward 3 · Mon 1 March, 09:00 – 15:00, 30 min break\nBring keys',
    },
  ]);
});

test('skips a shift during approved leave', () => {
  const ward = buildTeamPublications([{ rows: { B: 'NN' } }]);
  ward.publications[0].ownLeave = [buildLeave({ startDate: '2027-03-01' })];

  const reminders = buildShiftReminders([ward], PREFERENCES, NOW);

  expect(listInstants(reminders)).toEqual(['2027-03-02T21:00:00.000Z']);
});

test("orders several teams' shifts by their instants in each team's zone", () => {
  const ward = buildTeamPublications([{ rows: { B: '-M' } }]);
  const cafe = buildTeamPublications([{ rows: { B: '-M' }, timeZone: 'Asia/Kolkata' }], {
    id: 'cafe',
  });

  const reminders = buildShiftReminders([ward, cafe], PREFERENCES, NOW);

  expect(listInstants(reminders)).toEqual(['2027-03-02T00:30:00.000Z', '2027-03-02T06:00:00.000Z']);
});

test('lists a reminder whose time has passed until its shift starts', () => {
  const ward = buildTeamPublications([{ rows: { B: 'M' } }]);

  const reminders = buildShiftReminders([ward], PREFERENCES, Date.parse('2027-03-01T06:59:00Z'));

  expect(listInstants(reminders)).toEqual(['2027-03-01T06:00:00.000Z']);
});

test('leaves out a shift that has started', () => {
  const ward = buildTeamPublications([{ rows: { B: 'M' } }]);

  expect(buildShiftReminders([ward], PREFERENCES, Date.parse('2027-03-01T07:00:00Z'))).toEqual([]);
});

test('builds nothing when reminders are off', () => {
  const ward = buildTeamPublications([{ rows: { B: 'MM' } }]);

  expect(buildShiftReminders([ward], { ...PREFERENCES, reminderLeadMinutes: null }, NOW)).toEqual(
    [],
  );
});

test('keeps the earliest 64 reminders', () => {
  const ward = buildTeamPublications(
    ['2027-03-01', '2027-03-29', '2027-04-26'].map((startDate) => ({
      startDate,
      weeks: 4,
      rows: { B: 'M'.repeat(28) },
    })),
  );

  const reminders = buildShiftReminders([ward], PREFERENCES, NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1).data.date).toBe('2027-05-03');
});
