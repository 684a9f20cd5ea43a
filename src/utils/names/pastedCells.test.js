import { parseHoursCell, parseNameCell } from './pastedCells';

test.each(['37.5', '37,5', '37.50', '37,5 h', '37.5hrs', '37:30', '37:30:00', '37h30', '３７.５'])(
  'reads the hours "%s" as 37.5',
  (cell) => {
    expect(parseHoursCell(cell)).toBe(37.5);
  },
);

test.each(['', '-', 'N/A'])('reads the hours "%s" as absent', (cell) => {
  expect(parseHoursCell(cell)).toBeNull();
});

test.each(['Bank', '16-24', '-8', '£12.60', 'h'])('reads the hours "%s" as NaN', (cell) => {
  expect(parseHoursCell(cell)).toBeNaN();
});

test.each([
  'Bo Reyes <bo@example.com>',
  '"Bo Reyes" <bo@example.com>',
  'Bo Reyes (bo@example.com)',
  'Bo Reyes - 07700 900123',
  '+44 7700 900123 Bo Reyes',
])('leaves the contact details out of the name "%s"', (cell) => {
  expect(parseNameCell(cell)).toBe('Bo Reyes');
});
