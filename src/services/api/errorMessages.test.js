import { contract } from '../../../dev/inMemoryApi/contract';
import '../../i18n';
import { ApiError } from './ApiError';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

const { ErrorCode, ExceededLimit } = contract.components.schemas;
const UNKNOWN_MESSAGE = 'Something went wrong. Please try again.';

test('every error code in openapi.yaml has its own message', () => {
  const codesWithoutMessage = ErrorCode.enum.filter(
    (code) => getErrorMessage(new ApiError({ code })) === UNKNOWN_MESSAGE,
  );

  expect(codesWithoutMessage).toEqual([]);
});

test('hides the technical message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(UNKNOWN_MESSAGE);
});

test.each(ExceededLimit.properties.name.enum)('names the maximum of the %s limit', (name) => {
  const error = new ApiError({ code: 'limit_exceeded', limit: { name, maximum: 37 } });

  expect(getErrorMessage(error)).toContain('up to 37');
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [80_000, '23 hours'],
])('rounds a retry delay of %i seconds up to %s', (retryAfterSeconds, expected) => {
  const error = new ApiError({ code: 'rate_limited', retryAfterSeconds });

  expect(getErrorMessage(error)).toContain(`Try again in ${expected}.`);
});

test('names the pattern that uses a shift type', () => {
  const error = new ApiError({ code: 'shift_type_in_use', patternNames: ['4 on, 4 off'] });

  expect(getErrorMessage(error)).toContain('“4 on, 4 off”');
});

test('names the first three conflicting cells and counts the rest', () => {
  const cells = [1, 2, 3, 4, 5].map((day) => ({ displayName: 'Ben', date: `2027-03-0${day}` }));

  const message = getErrorMessage(new ApiError({ code: 'link_conflict', cells }));

  expect(message).toMatch(/See Ben on Mon 1 Mar.*Wed 3 Mar\w* and 2 others\.$/);
});

test.each([
  ['Ward', 'Use at most 60 characters.'],
  [61, 'Enter 60 or less.'],
])('words a maximum for the value %p', (value, expected) => {
  expect(getFieldErrorMessage({ rule: 'max', parameter: '60' }, value)).toBe(expected);
});
