import { buildDateEntry } from '../../../dev/testing/schedulingBuilders';
import {
  EMPTY_SELECTION,
  groupDateEntries,
  listDateChanges,
  toggleSelectedDate,
} from './dateEntries';

const NO_NIGHTS = { kind: 'undesired', shiftTypeIds: ['N'] };
const ENTRIES = [buildDateEntry({ date: '2027-03-02', ...NO_NIGHTS })];

const toggleDates = (...dates) =>
  dates.reduce((selection, date) => toggleSelectedDate(selection, date, ENTRIES), EMPTY_SELECTION);

test('a selection is ascending, and a second toggle removes a date', () => {
  const { dates } = toggleDates('2027-03-09', '2027-03-05', '2027-03-01', '2027-03-05');

  expect(dates).toEqual(['2027-03-01', '2027-03-09']);
});

test('only the first selected date gives the selection its value', () => {
  expect(toggleDates('2027-03-02', '2027-03-01').value).toEqual(NO_NIGHTS);
  expect(toggleDates('2027-03-01', '2027-03-02').value).toEqual(EMPTY_SELECTION.value);
});

test('a change expects the value that its date has', () => {
  expect(listDateChanges(ENTRIES, ['2027-03-01', '2027-03-02'])).toEqual([
    { date: '2027-03-01' },
    { date: '2027-03-02', expectedValue: NO_NIGHTS },
  ]);
});

test('entries are grouped by kind and shift types, in any order', () => {
  const groups = groupDateEntries([
    buildDateEntry({ date: '2027-03-01', shiftTypeIds: ['M', 'N'] }),
    buildDateEntry({ date: '2027-03-02' }),
    buildDateEntry({ date: '2027-03-03', shiftTypeIds: ['N', 'M'] }),
  ]);

  expect(groups.map(({ dates }) => dates)).toEqual([['2027-03-01', '2027-03-03'], ['2027-03-02']]);
});
