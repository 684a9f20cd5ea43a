import {
  captureLoadingAndErrorScenes,
  captureOnlineAndOfflineScenes,
  captureScene,
  createTeam,
  openTab,
  pressButton,
  signInDemoUser,
  test,
} from '../support';
import { chooseOptions } from '../support/setup';

async function openDemoSetup(openApp, login, teamName) {
  const { user, team } = await signInDemoUser(login, teamName);
  const page = await openApp(user, team);
  await openTab(page, 'Setup');
  return page;
}

test('skills', async ({ openApp }) => {
  const page = await openDemoSetup(openApp, 'nadia', 'Elm House');
  await captureScene(page, 'setup');
  await pressButton(page, /^Skills/);
  await captureScene(page, 'skills');
  await pressButton(page, /^Order of skills/);
  await captureScene(page, 'skill-order');
  await page.reload();
  await openTab(page, 'Setup');
  await pressButton(page, /^Skills/);
  await pressButton(page, /^Carer/);
  await captureScene(page, 'skill');
  // Setup shows the Skills row only once the skills have loaded.
  await captureLoadingAndErrorScenes(page, 'skills', '**/skills', () => openTab(page, 'Setup'));
});

test('skills in People needed', async ({ openApp }) => {
  const page = await openDemoSetup(openApp, 'nadia', 'Elm House');
  await pressButton(page, /^People needed/);
  await captureScene(page, 'cover');
  await pressButton(page.getByRole('group', { name: 'Day' }), /^Skills/);
  await captureScene(page, 'cover-skills');
});

test('working rules', async ({ openApp }) => {
  const page = await openDemoSetup(openApp, 'nadia', 'Elm House');
  await pressButton(page, /^Working rules/);
  await captureScene(page, 'rules');
  await pressButton(page, /^Hours in any 7 days/);
  await captureOnlineAndOfflineScenes(page, 'rule');
});

test('special dates', async ({ openApp }) => {
  const page = await openDemoSetup(openApp, 'nadia', 'Elm House');
  await pressButton(page, /^Special dates/);
  await captureScene(page, 'special-dates');
  await pressButton(page, /^Family day/);
  await captureScene(page, 'special-date');
  await captureLoadingAndErrorScenes(page, 'special-dates', '**/special-dates', async () => {
    await openTab(page, 'Setup');
    await pressButton(page, /^Special dates/);
  });
});

test('a team that has set none of it', async ({ openApp }) => {
  const page = await openDemoSetup(openApp, 'amara', 'Ward 3');
  await pressButton(page, /^Skills/);
  await captureScene(page, 'skills-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Special dates/);
  await captureScene(page, 'special-dates-empty');
  await pressButton(page, 'Add date');
  await captureScene(page, 'special-date-new');
});

test('staggering a pattern', async ({ openApp }) => {
  const page = await openDemoSetup(openApp, 'amara', 'Ward 3');
  await pressButton(page, 'Stagger Forward rotation');
  await captureScene(page, 'stagger');
});

test('the ready-made care home', async ({ openApp }) => {
  const team = await createTeam({ shiftTypes: {} });
  const page = await openApp(team.manager, team);
  await openTab(page, 'Setup');
  await pressButton(page, 'Choose a ready-made set');
  await chooseOptions(page, 'Care home');
  await captureScene(page, 'ready-made-care-home');
  await pressButton(page, 'Add 2 shifts');
  await pressButton(page, /^Ready-made patterns/);
  await page.getByText(/would break your working rules/).scrollIntoViewIfNeeded();
  await captureScene(page, 'ready-made-patterns-omitted');
});

test('time zone search', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp(team.manager, team);
  await openTab(page, 'Team');
  await pressButton(page, /^Time zone/);
  await pressButton(page, /^Time zone, /);
  await page.getByRole('textbox', { name: 'City or country' }).fill('aust');
  await captureScene(page, 'time-zones');
});
