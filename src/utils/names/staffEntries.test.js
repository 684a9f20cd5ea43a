import { buildMember } from '../../../dev/testing/schedulingBuilders';
import { suggestMapping } from './columnMapping';
import { parsePastedTable } from './pastedTable';
import { listStaffEntries } from './staffEntries';

function listEntries(text, { members = [], ...mapping } = {}) {
  const rows = parsePastedTable(text);
  return listStaffEntries(
    rows,
    { ...suggestMapping(rows), ...mapping },
    { members, ownMembershipId: 'Ann', skills: [], currency: 'GBP' },
  );
}

function listNewNames(text, options) {
  return listEntries(text, options)
    .filter(({ problem }) => problem === null)
    .map(({ displayName }) => displayName);
}

function listProblems(lines, members) {
  return listEntries(lines.join('\n'), { members }).map(({ problem }) => problem);
}

describe('names', () => {
  test.each([
    ['blank lines and stray spaces', '\n  Ben   Carter \n\n \n\tChloe\u00a0Tan\n'],
    ['CRLF and a byte order mark', '\ufeffBen Carter\r\nChloe Tan\r\n'],
    ['CR', 'Ben Carter\rChloe Tan'],
    ['straight quotes', '"Ben Carter"\n\'Chloe Tan\''],
    ['curly quotes', '“Ben Carter”\n‘Chloe Tan’'],
    ['bullets', '• Ben Carter\n- Chloe Tan'],
    ['emoji bullets', '✅ Ben Carter\n👉 Chloe Tan'],
    ['numbering', '1. Ben Carter\n(2) Chloe Tan\n3.'],
    ['numbering outside quotes', '1) "Ben Carter"\n2 - "Chloe Tan"'],
    ['trailing separators', 'Ben Carter,\nChloe Tan;'],
    ['chat mentions and bold text', '@\u2068Ben Carter\u2069\n*Chloe Tan*'],
    ['a title and a rule', 'Night team:\n-----\nBen Carter\nChloe Tan'],
    ['a line of invisible characters', 'Ben Carter\n\u3164\u200d\u2800\nChloe Tan'],
    ['a heading below a title', 'Ward 3 contacts\nName\nBen Carter\nChloe Tan'],
    ['a repeated heading', 'Name\tHours\nBen Carter\t20\nName\tHours\nChloe Tan\t20'],
    ['a job column', 'Ben Carter\tNurse\nChloe Tan\tCook'],
    ['addresses and rates', 'Ben Carter,ben@example.com,12.60\nChloe Tan,chloe@example.com,13'],
    ['addresses first', 'ben@example.com;Ben Carter\nchloe@example.com;Chloe Tan'],
    ['named columns', 'Job\tFirst name\tSurname\nNurse\tBen\tCarter\nCook\tChloe\tTan'],
    ['the last name first', 'Last name\tFirst name\nCarter\tBen\nTan\tChloe'],
    ['comma-separated columns', 'Name,Notes\nBen Carter,"Nights,\nweekends"\nChloe Tan,'],
    ['semicolons and a total', 'Name;Hours\nBen Carter;37,5\nChloe Tan;20\nTotal;257,5'],
    ['Markdown', '| Name | Hours |\n|---|---|\n| Ben Carter | 20 |\n| Chloe Tan | 8 |'],
    ['a line break in a cell', 'Name,Hours\n"Ben\nCarter",20\nChloe Tan,8'],
    ['commas on one line', 'Ben Carter, Chloe Tan'],
    ['tabs on one line', 'Ben Carter\tChloe Tan'],
    ['mail recipients', 'Ben Carter <ben@example.com>; Chloe Tan <chloe@example.com>'],
    ['a label and "and" on one line', 'Night team: Ben Carter and Chloe Tan'],
  ])('are read from text with %s', (_, text) => {
    expect(listNewNames(text)).toEqual(['Ben Carter', 'Chloe Tan']);
  });

  test.each([
    'Zoë "Zo" Šimek, RN',
    'Sam Lee, Jr., RN',
    '"Zo" Šimek',
    'Anne-Marie O’Neil',
    'Sam Lee Jr.',
    'Sam (nights)',
    'Agency 2',
    '李明',
    'علی\u200cرضا',
    '=1+1',
  ])('keep %s unchanged', (name) => {
    expect(listNewNames(name)).toEqual([name]);
  });

  test.each(['Ben, Chloe, Dev', 'Ben,Chloe;Dev', 'Ben, Chloe and Dev', 'Ben, Chloe, and Dev'])(
    'are the three items of the single row %s',
    (text) => {
      expect(listNewNames(text)).toEqual(['Ben', 'Chloe', 'Dev']);
    },
  );

  test.each([
    ['"Zoë ""Zo"" Šimek, RN"', ['Zoë "Zo" Šimek, RN']],
    ['"Carter, Ben"', ['Carter, Ben']],
    ['Carter, Ben\t20\nTan, Chloe\t8', ['Carter, Ben', 'Tan, Chloe']],
    ['"Zo" Šimek\nBen', ['"Zo" Šimek', 'Ben']],
    ['Name,Hours,Notes', []],
    ['Bo Reyes,bo@example.com,12.60', ['Bo Reyes']],
    ['Forename(s)\tSurname\nAnn\tSmith\nTom\tSmith', ['Ann Smith', 'Tom Smith']],
  ])('in %j are %j', (text, expected) => {
    expect(listNewNames(text)).toEqual(expected);
  });

  test.each([
    'E001\tAnn\tSmith\nE002\tTom\tLee',
    'Ann\tNurse\nTom\tCook',
    'Ann\tE\tL\tOFF\nTom\tL\tE\tE',
  ])('come from one column of %j, which has no headings', (text) => {
    expect(listNewNames(text)).toEqual(['Ann', 'Tom']);
  });

  test('join the columns that are mapped as name and surname', () => {
    const names = listNewNames('"Carter"\t"Ben"\nSmith\tMary Ann\t\t', {
      roles: ['surname', 'name'],
    });

    expect(names).toEqual(['Ben Carter', 'Mary Ann Smith']);
  });
});

test('each entry has the hours of its row', () => {
  expect(listEntries('Employee\tHours\nAnn\t37,5\nTom\t')).toMatchObject([
    { displayName: 'Ann', weeklyHoursTarget: 37.5, problem: null },
    { displayName: 'Tom', weeklyHoursTarget: null, problem: null },
  ]);
});

test.each([
  ['30\t', 'full_time', 30],
  ['29.5\tPermanent', 'part_time', 29.5],
  ['0\t', 'casual', 0],
  ['Bank\t', 'casual', 0],
  ['32\tP/T', 'part_time', 32],
  ['\tZero-hours', 'casual', null],
  ['\t', null, null],
])('the hours and contract %j are %s with %s hours', (cells, contract, weeklyHoursTarget) => {
  const entries = listEntries(`Name\tHours\tContract\nAnn\t${cells}`);

  expect(entries).toMatchObject([{ contract, weeklyHoursTarget, problem: null }]);
});

test.each([
  ['one cell', 'Name\tSkills\nAnn\tNurse, Driver'],
  ['two lines of a cell', 'Name\tSkills\nAnn\t"Nurse\nDriver"'],
  ['two columns', 'Role\tName\tSkill 2\nNurse\tAnn\tdriver'],
  ['a column of skills before the job', 'Name\tSkills\tJob title\nAnn\tDriver\tNurse'],
  ['a list with unquoted commas', 'Name,Skills\nAnn,Nurse,Driver'],
])('skills are read from %s', (_, text) => {
  expect(listEntries(text)).toMatchObject([
    { displayName: 'Ann', skillNames: ['Nurse', 'Driver'] },
  ]);
});

test('each entry has the phone of its row, and one that is no number is marked', () => {
  expect(listEntries('Name\tMobile\nAnn\t07700 900123\nBen\t-\nCy\t4.477E+11')).toMatchObject([
    { phone: '07700 900123', problem: null },
    { phone: null, problem: null },
    { problem: 'invalidPhone' },
  ]);
});

test.each([
  ['Rate', '12.6'],
  ['Hourly rate (£)', '12,60'],
  ['Rate of pay', '£12.60/hr'],
  ['Pay per hour', '£12.60 an hour'],
])('the column "%s" reads "%s" as a rate', (heading, cell) => {
  expect(listEntries(`Name\t${heading}\nAnn\t${cell}`)).toMatchObject([{ hourlyRate: 1260 }]);
});

test('a blank rate is none, and one that is no amount is marked', () => {
  expect(listEntries('Name\tRate\nAnn\t-\nBen\t28k')).toMatchObject([
    { hourlyRate: null, problem: null },
    { problem: 'invalidRate' },
  ]);
});

test.each([
  [0, { id: 'Ann', problem: null }],
  [20, { problem: 'inTeam' }],
])('the row of a manager who has a target of %i hours gives %j', (weeklyHoursTarget, expected) => {
  const members = [buildMember({ id: 'Ann', weeklyHoursTarget })];

  expect(listEntries('Name\tHours\nAnn\t30', { members })).toMatchObject([expected]);
});

describe('problems', () => {
  test('mark the second of two names that differ only in case and punctuation', () => {
    expect(listProblems(['Zoë O’Neil', "zoe\u0308 o'neil"])).toEqual([null, 'repeated']);
  });

  test('do not include names that differ in their accents', () => {
    expect(listProblems(['Lê Thúy', 'Lê Thủy', 'Lê Thùy'])).toEqual([null, null, null]);
  });

  test('mark the name of an active member', () => {
    expect(listProblems(['Ben'], [{ displayName: 'Ben', active: true }])).toEqual(['inTeam']);
  });

  test('mark the name of a removed member', () => {
    expect(listProblems(['Ben'], [{ displayName: 'Ben', active: false }])).toEqual(['removed']);
  });

  test('mark a row without a name', () => {
    expect(listProblems(['Name\tHours', '\t20', 'Ben\t8'])).toEqual(['noName', null]);
  });

  test('allow 60 characters and mark 61, counted in code points', () => {
    expect(listProblems(['𠮷'.repeat(60), '𠮷'.repeat(61)])).toEqual([null, 'tooLong']);
  });

  test('allow 168 hours, and mark more or text', () => {
    const problems = listProblems(['Name\tHours', 'Ann\t168', 'Ben\t168,5', 'Cy\tLots']);

    expect(problems).toEqual([null, 'invalidHours', 'invalidHours']);
  });
});
