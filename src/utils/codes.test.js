import { extractCode } from './codes';

test.each([
  ['Code: k7m2qx', 'K7M2QX'],
  ['the code is k7m-2qx', 'K7M2QX'],
  ['INVITE CODE: kmnpqr', 'KMNPQR'],
  ['k7m2qx please', 'K7M2QX'],
  ['Join Unit12 on Evenrota and enter the code KMNPQR', 'KMNPQR'],
  ['KMNPQR is the code.', 'KMNPQR'],
  ['004217 is your Evenrota sign-in code', '004217'],
  ['k7m', 'K7M'],
])('extracts from "%s" the code %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
