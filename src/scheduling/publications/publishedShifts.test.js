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

test('colleagues are the other people on the same shift', () => {
  const publications = [buildPublication({ rows: { A: 'M', B: 'M', C: 'E', D: '-M' } })];

  const [shift] = listPublishedShifts(publications, 'A');

  expect(shift.colleagues).toMatchObject([{ id: 'B' }]);
});

test('a shift carries the note of its day', () => {
  const dayNotes = [{ date: '2027-02-02', text: 'Inspection' }];
  const publications = [buildPublication({ rows: { A: 'MM' }, dayNotes })];

  const shifts = listPublishedShifts(publications, 'A');

  expect(shifts.map((shift) => shift.note)).toEqual(['', 'Inspection']);
});

test('a member who joined after the publish has no shifts', () => {
  const publications = [buildPublication({ rows: { B: 'M' } })];

  expect(listPublishedShifts(publications, 'A')).toEqual([]);
});
