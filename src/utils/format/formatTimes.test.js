import { createTimeFormat } from './formatTimes';

test.each([
  ['00:00', '12 am'],
  ['07:30', '7:30 am'],
  ['12:05', '12:05 pm'],
  ['22:00', '10 pm'],
])('formats %s as "%s" on the 12-hour clock', (time, expected) => {
  expect(createTimeFormat('12h').formatTime(time)).toBe(expected);
});

test.each([
  ['24h', '07:00', '15:00', ['07–15']],
  ['24h', '07:30', '15:00', ['07:30', '15:00']],
  ['24h', '07:00', '15:30', ['07:00', '15:30']],
  ['12h', '22:00', '06:00', ['10p–6a']],
  ['12h', '10:00', '22:00', ['10a', '10p']],
  ['12h', '19:30', '07:45', ['7:30p', '7:45a']],
])('a %s chip for %s to %s reads %j', (clockFormat, start, end, expected) => {
  expect(createTimeFormat(clockFormat).listChipLines({ start, end })).toEqual(expected);
});

test('a chip with room for five characters gives each time a line', () => {
  const lines = createTimeFormat('12h').listChipLines({ start: '22:00', end: '06:00' }, 5);

  expect(lines).toEqual(['10p', '6a']);
});

describe('a split shift', () => {
  const times = { start: '11:00', end: '22:00', breakStart: '15:00', breakMinutes: 180 };
  const { formatShiftRange, listChipLines } = createTimeFormat('24h');

  test('reads as two ranges', () => {
    expect(formatShiftRange(times)).toBe('11:00–15:00, 18:00–22:00');
  });

  test('has a chip line for each part', () => {
    expect(listChipLines(times)).toEqual(['11–15', '18–22']);
  });
});

describe('on the 24-hour clock', () => {
  const { formatInstant, formatShiftTimes } = createTimeFormat('24h');

  test('names the day on which an overnight shift ends', () => {
    expect(formatShiftTimes({ start: '22:00', end: '06:00' }, '2027-03-12')).toBe(
      '22:00 – Sat 06:00',
    );
  });

  test('names no day for a shift that ends at midnight', () => {
    expect(formatShiftTimes({ start: '16:00', end: '00:00' }, '2027-03-12')).toBe('16:00 – 00:00');
  });

  test('formats an instant in the given time zone', () => {
    expect(formatInstant('2027-02-22T16:05:00Z', 'Pacific/Auckland')).toBe(
      'Tue 23 February, 05:05',
    );
  });
});
