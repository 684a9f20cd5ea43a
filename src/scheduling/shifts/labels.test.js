import { getShiftLabels, getShortNames } from './labels';

describe('getShiftLabels', () => {
  test.each([
    ['initials', ['morning', 'Evening'], ['M', 'E']],
    ['two letters where initials match', ['Morning', 'Middle', 'Night'], ['Mo', 'Mi', 'N']],
    ['the initials of several words', ['Long day', 'Long night'], ['LD', 'LN']],
    ['three letters where two match', ['Late', 'Lab'], ['Lat', 'Lab']],
    ['numbers for equal names', ['Day', 'Day'], ['D1', 'D2']],
    ['a number that no other label has', ['Day', 'Day', 'Day 1'], ['D2', 'D3', 'D1']],
    ['whole characters of any script', ['早番', 'रात', '𝒜lpha'], ['早', 'रा', '𝒜']],
  ])('uses %s', (_, names, expected) => {
    const labels = getShiftLabels(names.map((name, id) => ({ id, name })));

    expect(names.map((_name, id) => labels.get(id))).toEqual(expected);
  });

  test('an archived type leaves the initial to the one in use', () => {
    const labels = getShiftLabels([
      { id: 'old', name: 'Morning', archived: true },
      { id: 'new', name: 'Morning', archived: false },
    ]);

    expect(Object.fromEntries(labels)).toEqual({ new: 'M', old: 'Mo' });
  });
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
