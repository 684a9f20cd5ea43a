import { createTeam, expect, openTab, pressButton, startTapCounter, test } from './support';

const PEOPLE = ['Ben', 'Chloe', 'Dev', 'Elena', 'Farid', 'Grace'].flatMap((firstName) =>
  ['Carter', 'Patel', 'Rossi', 'Tan'].map((surname) => ({ firstName, surname })),
);

test('a copied table of 24 people with hours is added in 3 taps', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const rows = PEOPLE.map(({ firstName, surname }) => `${surname}\t${firstName}\t12.60\t37,5`);
  const table = ['Surname\tForename(s)\tRate\tHours', ...rows].join('\r\n');
  await page.evaluate((text) => navigator.clipboard.writeText(text), table);
  await openTab(page, 'Staff');
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Add staff by name');
  await pressButton(page, 'Paste');
  await pressButton(page, 'Add 24 people');

  await expect(page.getByText('24 people added')).toBeVisible();
  expect(await getTapCount()).toBe(3);
  const { members } = await team.manager.request('GET', `/teams/${team.id}/members`);
  expect(members.filter(({ userId }) => userId === null)).toMatchObject(
    PEOPLE.map(({ firstName, surname }) => ({
      displayName: `${firstName} ${surname}`,
      weeklyHoursTarget: 37.5,
    })),
  );
});
