import vectors from '../../../server/testdata/shift-label-vectors.json';
import { getShiftLabels, getShortNames } from './labels';

test.each(vectors)('getShiftLabels uses $name', ({ shiftTypes, expected }) => {
  const labels = getShiftLabels(shiftTypes.map((shiftType, id) => ({ id, ...shiftType })));

  expect(shiftTypes.map((_, id) => labels.get(id))).toEqual(expected);
});

describe('getShortNames', () => {
  test.each([
    ['first names', ['Elena Rossi', 'Ben'], ['Elena', 'Ben']],
    ['the name after a title', ['Dr Ben Cole', 'Dr. Tan'], ['Ben', 'Tan']],
    ['an initial where two match', ['Sam Okafor', 'sam Tan'], ['Sam O', 'sam T']],
    ['no initial for a single name', ['Sam', 'Sam Tan'], ['Sam', 'Sam T']],
    ['whole names where initials match', ['Sam Tan', 'Sam Tait'], ['Sam Tan', 'Sam Tait']],
    ['the surname before a qualification', ['Zoë Šimek, RN', 'Zoë Lund, RN'], ['Zoë Š', 'Zoë L']],
    ['initials of any script', ['Иван Петров', 'Иван Сидоров'], ['Иван П', 'Иван С']],
  ])('uses %s', (_, displayNames, expected) => {
    const names = getShortNames(displayNames.map((displayName, id) => ({ id, displayName })));

    expect(displayNames.map((_name, id) => names.get(id))).toEqual(expected);
  });
});
