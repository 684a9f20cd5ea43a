import { captureScene, createTeam, openTab, pressButton, test } from '../support';

const TABLE = [
  'Ward 3 staff, January',
  'Forename(s)\tSurname\tHours\tRole\tEmail\tRate',
  'Hana\tSato\t37,5\tNurse, first aid\thana@example.com\t12.60',
  'Ivan\tPetrov\tBank\tcarer\tivan@example.com\t12.60',
  'Amara\tOkafor\t40\t\tamara@example.com\t18.20',
  'Maximiliana\tFeatherstonehaugh-Cholmondeley\t16\tCarer\tmax@example.com\t12.60',
].join('\n');

test('add staff: a pasted table', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await openTab(page, 'Staff');
  await pressButton(page, 'Add staff by name');
  await captureScene(page, 'empty');

  await page.getByLabel('Names').fill(TABLE);
  await captureScene(page, 'table');
  await pressButton(page, /^Column 2,/);
  await captureScene(page, 'column-role');
  await page.getByRole('radio', { name: /^Surname/ }).click();
  await page.getByText('16 h').scrollIntoViewIfNeeded();
  await captureScene(page, 'table-preview');

  await page.getByLabel('Names').fill('Name,Hours\nHana Sato,37.5\nIvan Petrov,Lots');
  await pressButton(page, 'Add 1 person');
  await captureScene(page, 'table-invalid');
});
