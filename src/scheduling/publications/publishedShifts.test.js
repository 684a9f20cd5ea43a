import { EVENING, MORNING, NIGHT, parseRows } from '../../../dev/testing/schedulingBuilders';
import { listPublishedShifts } from './publishedShifts';

function buildPublication({ rows, startDate = '2027-02-01', dayNotes = [] }) {
  return {
    snapshot: {
      startDate,
      weeks: 1,
      timeZone: 'Europe/London',
      members: Object.keys(rows).map((id) => ({ id, displayName: id })),
      shiftTypes: [MORNING, EVENING, NIGHT],
      assignments: parseRows(rows, startDate),
      dayNotes,
    },
  };
}

test('lists the shifts of every publication in order', () => {
  const publications = [
    buildPublication({ startDate: '2027-02-08', rows: { A: 'E' } }),
    buildPublication({ startDate: '2027-02-01', rows: { A: '---M' } }),
  ];

  const shifts = listPublishedShifts(publications, 'A');

  expect(shifts).toMatchObject([{ date: '2027-02-04' }, { date: '2027-02-08' }]);
});

test('colleagues are those whose hours overlap, the longest overlap first', () => {
  const publications = [buildPublication({ rows: { A: 'E', B: 'M', C: 'E', D: '-E', E: 'N' } })];

  const [shift] = listPublishedShifts(publications, 'A');

  expect(shift.colleagues).toMatchObject([{ id: 'C' }, { id: 'B' }]);
});

test('an early start overlaps the last night of the previous roster', () => {
  const publications = [
    buildPublication({ rows: { B: '------N' } }),
    buildPublication({ startDate: '2027-02-08', rows: { A: 'M' } }),
  ];
  publications[1].snapshot.assignments[0].details = { start: '05:30' };

  const [shift] = listPublishedShifts(publications, 'A');

  expect(shift.colleagues).toMatchObject([{ id: 'B' }]);
});

test('someone who works only in the gap of a split shift is no colleague', () => {
  const publication = buildPublication({ rows: { A: 'M', B: 'M' } });
  publication.snapshot.assignments[0].details = { breakStart: '09:00', breakMinutes: 240 };
  publication.snapshot.assignments[1].details = { start: '09:00', end: '13:00' };

  const [shift] = listPublishedShifts([publication], 'A');

  expect(shift.colleagues).toEqual([]);
});

test('a shift carries the note of its day', () => {
  const dayNotes = [{ date: '2027-02-02', text: 'Inspection' }];
  const publications = [buildPublication({ rows: { A: 'MM' }, dayNotes })];

  const shifts = listPublishedShifts(publications, 'A');

  expect(shifts.map((shift) => shift.dayNote)).toEqual(['', 'Inspection']);
});

test('a member who joined after the publish has no shifts', () => {
  const publications = [buildPublication({ rows: { B: 'M' } })];

  expect(listPublishedShifts(publications, 'A')).toEqual([]);
});
