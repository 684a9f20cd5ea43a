import {
  getCallUrl,
  getMessageUrl,
  isValidPhoneNumber,
  normalizePhoneNumber,
} from './phoneNumbers';

test.each([
  ['07700 900123', 'tel:07700900123'],
  [' (555) 010-4477 ', 'tel:5550104477'],
  ['06.12.34.56.78', 'tel:0612345678'],
  ['030/123456', 'tel:030123456'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['0044 (0)20 7946 0958', 'tel:00442079460958'],
  ['(+39) 06 6982 1234', 'tel:+390669821234'],
  ['\u202a+44\u00a07700\u2011900123\u202c', 'tel:+447700900123'],
  ['Tel: 020 7946 0958, Ext 12', 'tel:02079460958,12'],
  ['Mob 07700 900123', 'tel:07700900123'],
  ['０９０−１２３４−５６７８', 'tel:09012345678'],
  ['٠٥٠ ۱۲۳ ٤٥٦٧', 'tel:0501234567'],
])('%j is accepted and dials %s', (text, expected) => {
  const phone = normalizePhoneNumber(text);

  expect(isValidPhoneNumber(phone)).toBe(true);
  expect(getCallUrl(phone)).toBe(expected);
});

test.each(['ask Ben', '12', '07700 9OO123', '07700 900123 / 020 7946 0958', '4.47701E+11'])(
  '%j is refused',
  (text) => {
    expect(isValidPhoneNumber(normalizePhoneNumber(text))).toBe(false);
  },
);

test.each([
  ['ios', 'sms:07700900123&body=Mon%20%26%20Tue%3F'],
  ['android', 'sms:07700900123?body=Mon%20%26%20Tue%3F'],
])('a message on %s has its text encoded and no extension', (platform, expected) => {
  expect(getMessageUrl('07700 900123 ext. 4', 'Mon & Tue?', platform)).toBe(expected);
});
