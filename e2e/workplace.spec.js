import {
  createRoster,
  createTeam,
  expect,
  openTab,
  pressButton,
  SHIFT_TYPES,
  test,
} from './support';

test('a new skill with a minimum shows as a gap on a shift that has enough people', async ({
  openApp,
}) => {
  const team = await createTeam({
    nameOnlyNames: ['Ben Carter', 'Chloe Tan'],
    shiftTypes: { M: { ...SHIFT_TYPES.M, requiredCounts: [0, 1, 1, 0, 0, 0, 0] } },
  });
  await createRoster(team, { rows: { Ben: 'M', Chloe: '-M' } });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');

  await pressButton(page, /^Skills/);
  await pressButton(page, 'Add skill');
  await page.getByRole('textbox', { name: 'Name' }).fill('Nurse');
  await page.getByRole('checkbox', { name: 'Ben Carter' }).click();
  await pressButton(page, 'Save skill');
  await pressButton(page, /^People needed/);
  await pressButton(page.getByRole('group', { name: 'Morning' }), /^Skills/);
  await pressButton(page, 'Increase Nurse');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 person · needed on Morning')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Roster');

  await expect(page.getByLabel(/needs 1 Nurse/)).toHaveAccessibleName(/Tuesday/);
});
