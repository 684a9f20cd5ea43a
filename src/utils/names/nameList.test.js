import { parseNameList, previewNameList } from './nameList';

describe('parseNameList', () => {
  test.each([
    ['blank lines and stray spaces', '\n  Ben   Carter \n\n \nChloe\u00a0Tan\n'],
    ['CRLF and a byte order mark', '\ufeffBen Carter\r\nChloe Tan\r\n'],
    ['CR', 'Ben Carter\rChloe Tan'],
    ['a tab between first and last name', 'Ben\tCarter\nChloe\tTan\t\t'],
    ['straight quotes', '"Ben Carter"\n\'Chloe Tan\''],
    ['curly quotes', '“Ben Carter”\n‘Chloe Tan’'],
    ['quoted cells', '"Ben"\t"Carter"\n"Chloe"\t"Tan"'],
    ['bullets', '• Ben Carter\n- Chloe Tan'],
    ['emoji bullets', '✅ Ben Carter\n👉 Chloe Tan'],
    ['numbering', '1. Ben Carter\n(2) Chloe Tan\n3.'],
    ['numbering outside quotes', '1) "Ben Carter"\n2 - "Chloe Tan"'],
    ['trailing separators', 'Ben Carter,\nChloe Tan;'],
    ['chat mentions and bold text', '@\u2068Ben Carter\u2069\n*Chloe Tan*'],
    ['a title and a rule', 'Night team:\n-----\nBen Carter\nChloe Tan'],
    ['a header', 'Name\nBen Carter\nChloe Tan'],
    ['number and e-mail columns', '1\tBen\tCarter\t37.5\n2\tChloe Tan\tchloe@example.com'],
    ['a job column after whole names', 'Ben Carter\tNurse\nChloe Tan\tCook'],
    ['named columns', 'Job\tFirst name\tSurname\nNurse\tBen\tCarter\nCook\tChloe\tTan'],
    ['the last name first', 'Last name\tFirst name\nCarter\tBen\nTan\tChloe'],
    ['comma-separated columns', 'Name,Notes\nBen Carter,"Nights,\nweekends"\nChloe Tan,'],
    ['semicolons and a total', 'Name;Hours\nBen Carter;37,5\nChloe Tan;20\nTotal;57,5'],
    ['commas on one line', 'Ben Carter, Chloe Tan'],
    ['a label and "and" on one line', 'Night team: Ben Carter and Chloe Tan'],
  ])('reads a list with %s', (_, text) => {
    expect(parseNameList(text).names).toEqual(['Ben Carter', 'Chloe Tan']);
  });

  test.each([
    'Zoë "Zo" Šimek, RN',
    'Sam Lee, Jr., RN',
    'Carter, Ben',
    '"Zo" Šimek',
    'Anne-Marie O’Neil',
    'Sam Lee Jr.',
    'Sam (nights)',
    '李明',
    'علی\u200cرضا',
    '=1+1',
  ])('keeps %s unchanged', (name) => {
    expect(parseNameList(name).names).toEqual([name]);
  });

  test.each(['Ben, Chloe, Dev', 'Ben,Chloe;Dev', 'Ben, Chloe and Dev', 'Ben, Chloe, and Dev'])(
    'reads three first names from %s',
    (text) => {
      expect(parseNameList(text).names).toEqual(['Ben', 'Chloe', 'Dev']);
    },
  );

  test('reads the doubled quotes of a spreadsheet', () => {
    expect(parseNameList('"Zoë ""Zo"" Šimek, RN"').names).toEqual(['Zoë "Zo" Šimek, RN']);
  });

  test('keeps the last name after a first name of two words', () => {
    expect(parseNameList('Mary Ann\tSmith\nBen\tCarter').names).toEqual([
      'Mary Ann Smith',
      'Ben Carter',
    ]);
  });
});

describe('previewNameList', () => {
  function listProblems(names, members = []) {
    return previewNameList(names.join('\n'), members).map(({ problem }) => problem);
  }

  test('marks the second of two names that differ only in case and accents', () => {
    expect(listProblems(['Zoë Šimek', 'zoe simek'])).toEqual([null, 'repeated']);
  });

  test('marks the name of an active member', () => {
    expect(listProblems(['Ben'], [{ displayName: 'Ben', active: true }])).toEqual(['inTeam']);
  });

  test('marks the name of a removed member', () => {
    expect(listProblems(['Ben'], [{ displayName: 'Ben', active: false }])).toEqual(['removed']);
  });

  test('marks a line above the header row', () => {
    expect(listProblems(['Ward 3 contacts', 'Name', 'Ben'])).toEqual(['aboveHeader', null]);
  });

  test('allows 60 characters and marks 61, counted in code points', () => {
    expect(listProblems(['𠮷'.repeat(60), '𠮷'.repeat(61)])).toEqual([null, 'tooLong']);
  });
});
