import '../i18n';
import { getNameRules, parseDecimal } from './formRules';

test.each([
  ['37.5', 37.5],
  [' 37,5 ', 37.5],
  ['37,', 37],
  ['', 0],
  ['-4', NaN],
  ['1e2', NaN],
  ['1,2,3', NaN],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

describe('name rules', () => {
  const { validate } = getNameRules();

  test.each([
    ['white space', '  '],
    ['zero-width characters', '\u200b\u200d'],
    ['a Hangul filler', '\u3164'],
    ['a blank Braille pattern', '\u2800'],
  ])('refuse %s alone', (_, name) => {
    expect(validate(name)).toBe('Enter a name.');
  });

  test('accept 60 characters that take two UTF-16 units each', () => {
    expect(validate('𠮷'.repeat(60))).toBe(true);
  });

  test('name the limit for 61 characters', () => {
    expect(validate('a'.repeat(61))).toBe('Use 60 characters or fewer.');
  });
});
