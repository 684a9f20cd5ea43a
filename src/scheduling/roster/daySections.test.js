import {
  buildContext,
  buildLeave,
  buildMember,
  MONDAY,
} from '../../../dev/testing/schedulingBuilders';
import { listDaySections, listUnfinishedSections } from './daySections';

const SPLIT = { start: '11:00', end: '22:00', breakStart: '15:00', breakMinutes: 180 };

function getInstant(time, date = MONDAY) {
  return Date.parse(`${date}T${time}:00Z`);
}

test.each([
  ['07:00', null, true],
  ['15:00', null, false],
  ['08:00', { start: '09:00' }, false],
  ['16:00', SPLIT, false],
  ['18:00', SPLIT, true],
])('at %s, a Morning with details %j has isOnNow %s', (time, details, expected) => {
  const assignments = [{ membershipId: 'A', date: MONDAY, shiftTypeId: 'M', details }];

  const [{ entries }] = listDaySections(buildContext({ assignments }), MONDAY, getInstant(time));

  expect(entries).toMatchObject([{ isOnNow: expected }]);
});

test('a member with a shift under approved leave is not on now', () => {
  const context = buildContext({ rows: { A: 'M' }, leave: [buildLeave()] });

  const [{ entries }] = listDaySections(context, MONDAY, getInstant('08:00'));

  expect(entries).toMatchObject([{ isOnLeave: true, isOnNow: false }]);
});

test('a shift lists its people by skill', () => {
  const context = buildContext({
    skills: [{ id: 'nurse', name: 'Nurse' }],
    members: [buildMember({ id: 'A' }), buildMember({ id: 'B', skillIds: ['nurse'] })],
    rows: { A: 'M', B: 'M' },
  });

  const [{ entries }] = listDaySections(context, MONDAY, getInstant('08:00'));

  expect(entries.map(({ member }) => member.id)).toEqual(['B', 'A']);
});

test.each([
  ['05:59', [{ entries: [{ member: { id: 'B' } }] }]],
  ['06:00', []],
])('at %s on Tuesday, Monday’s unfinished sections are %j', (time, expected) => {
  const context = buildContext({ rows: { A: 'E', B: 'N' } });

  const sections = listUnfinishedSections(context, MONDAY, getInstant(time, '2027-03-02'));

  expect(sections).toMatchObject(expected);
});
