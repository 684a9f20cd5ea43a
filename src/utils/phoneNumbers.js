// A number is stored with the spacing that the manager gave it, and reduced to digits for dialling.
import { LIMITS } from '../constants/limits';

/** The same as `MemberUpdate.phone` in the contract. */
export const PHONE_PATTERN = /^[+( ]*([0-9][ ()./-]*){3,17}((x|ext\.?) ?[0-9]+)?$/;

// A label, or the apostrophe that keeps a leading zero in a spreadsheet.
const PREFIX_PATTERN = /^'|^[a-z .]+:|^(?:tel|mob(?:ile)?|phone|cell)\.?/;
const EXTENSION_PATTERN = /[ ,;]*(?:x|ext(?:ension|n)?[.:]?|#) ?(\d+)$/;
// The code point of each Arabic-Indic or Persian digit ends in its value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const TRUNK_PREFIX_PATTERN = /^((?:\(?\+|00)\d{1,3}\)? ?)\(0\)/;

/** Returns a typed or pasted number in the characters that `PHONE_PATTERN` accepts. */
export function normalizePhoneNumber(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(PREFIX_PATTERN, '')
    .replace(EXTENSION_PATTERN, ' ext. $1')
    .trim();
}

export function isValidPhoneNumber(phone) {
  return phone.length <= LIMITS.phoneLength && PHONE_PATTERN.test(phone);
}

/** The "(0)" in "+44 (0)20 7946 0958" is not dialled after the country code. */
function getDialledDigits(phone) {
  return phone
    .replace(EXTENSION_PATTERN, '')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(/[^\d+]/g, '');
}

/** A comma makes the phone pause before it dials the extension. */
export function getCallUrl(phone) {
  const [, extension] = phone.match(EXTENSION_PATTERN) ?? [];
  return `tel:${[getDialledDigits(phone), extension].filter(Boolean).join(',')}`;
}

/** iOS introduces the body with `&`, and Android with `?`. */
export function getMessageUrl(phone, text, platform) {
  const body = text ? `${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}` : '';
  return `sms:${getDialledDigits(phone)}${body}`;
}
