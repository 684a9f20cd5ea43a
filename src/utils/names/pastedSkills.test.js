import { createSkillReader, listSkillItems } from './pastedSkills';

/** Reads the first of `cells`, which are one column. */
function readFirstCell(cells, teamSkills = []) {
  const items = cells.map((cell) => listSkillItems(cell, 'Driver?'));
  return createSkillReader(items.flat(), teamSkills)(items[0]);
}

test.each([
  'Nurse, First aid',
  'nurse;FIRST AID',
  'Nurse / first-aid',
  'Nurse + First aid.',
  '- Nurse\n- First aid',
  'Nurse and first aid',
  'Nurse, and First aid',
  'Nurse & First aid, nurse',
  'Nurse (first aid)',
])('%j is two skills, spelled as elsewhere in the table', (cell) => {
  expect(readFirstCell([cell, 'Nurse', 'First aid']).skillNames).toEqual(['Nurse', 'First aid']);
});

test.each(['Health and safety', 'F&B', 'Bank teller', 'HCA'])('%j is one skill', (cell) => {
  expect(readFirstCell([cell, 'Nurse', 'hca']).skillNames).toEqual([cell]);
});

test.each(['', '-', 'N/A', 'none', 'No', 'FALSE'])('%j is no skill', (cell) => {
  expect(readFirstCell([cell]).skillNames).toEqual([]);
});

test.each(['Yes', 'x', '✓', 'TRUE'])('%j is the skill in the heading', (cell) => {
  expect(readFirstCell([cell]).skillNames).toEqual(['Driver']);
});

test('a skill that the team has keeps its spelling', () => {
  const { skillNames } = readFirstCell(['Senior Carer'], [{ name: 'Senior carer' }]);

  expect(skillNames).toEqual(['Senior carer']);
});

test.each(['Bank carer', 'Carer (bank)', 'Carer, casual'])('%j is a casual carer', (cell) => {
  expect(readFirstCell([cell, 'Carer'])).toEqual({ skillNames: ['Carer'], contract: 'casual' });
});
