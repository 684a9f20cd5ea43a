import { assignColumnRole, suggestMapping } from './columnMapping';
import { parsePastedTable } from './pastedTable';

const suggestForText = (text) => suggestMapping(parsePastedTable(text));

test.each([
  ['Forename(s)\tSurname', ['name', 'surname']],
  ['First\tLast', ['name', 'surname']],
  ['last_name\tFirstName', ['surname', 'name']],
  ['Employee\tHours', ['name', 'hours']],
  ['Employee\tName', ['ignore', 'name']],
  ['Manager name\tName', ['ignore', 'name']],
  ['Contracted hrs/week\tWho', ['hours', 'name']],
  ['Name\tHours (monthly)', ['name', 'ignore']],
])('preselects from the headings %j', (headings, roles) => {
  expect(suggestForText(`${headings}\nAnn\tSmith`)).toEqual({ roles, firstRowIndex: 1 });
});

test('starts below the headings that follow a title', () => {
  const mapping = suggestForText('Staff names\nExported\t1 March\nName\tHours\nAnn\t20');

  expect(mapping).toEqual({ roles: ['name', 'hours'], firstRowIndex: 3 });
});

test('does not take the job "Staff" for a heading', () => {
  const mapping = suggestForText('Ann\tStaff\nBen\tStaff\nCy\tManager');

  expect(mapping).toEqual({ roles: ['name', 'ignore'], firstRowIndex: 0 });
});

test('takes numbers under "Contract" for hours', () => {
  expect(suggestForText('Name\tContract\nAnn\t37.5\nBen\tBank').roles).toEqual(['name', 'hours']);
});

test('assignColumnRole adds a second column of skills', () => {
  const mapping = { roles: ['name', 'skill', 'ignore'], firstRowIndex: 0 };

  expect(assignColumnRole(mapping, 2, 'skill').roles).toEqual(['name', 'skill', 'skill']);
});

test('assignColumnRole moves a role from the column that had it', () => {
  const mapping = { roles: ['name', 'ignore', 'hours'], firstRowIndex: 0 };

  expect(assignColumnRole(mapping, 1, 'name').roles).toEqual(['ignore', 'name', 'hours']);
});
