import { sliceSortedRange } from './collections';

describe('sliceSortedRange', () => {
  const items = [1, 3, 3, 5, 8].map((value) => ({ value }));

  it.each([
    { min: 3, max: 5, expected: [3, 3, 5] },
    { min: 2, max: 4, expected: [3, 3] },
    { min: 0, max: 9, expected: [1, 3, 3, 5, 8] },
    { min: 6, max: 7, expected: [] },
    { min: 9, max: 9, expected: [] },
  ])('returns $expected from $min to $max', ({ min, max, expected }) => {
    const range = sliceSortedRange(items, 'value', min, max);

    expect(range.map(({ value }) => value)).toEqual(expected);
  });
});
