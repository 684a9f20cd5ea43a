import { screen } from '@testing-library/react-native';

import { AMARA, BEN, buildPattern, MORNING, NIGHT } from '../../../dev/testing/builders';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

const renderNewEditor = (options) => renderApp({ route: 'PatternEditor', ...options });

function renderSavedEditor(cycle, options) {
  const patterns = [buildPattern({ id: 'rotation', cycle })];
  return renderNewEditor({ params: { patternId: 'rotation' }, patterns, ...options });
}

async function savePattern(user) {
  await user.press(screen.getByLabelText('Save pattern'));
  await settleApp();
}

test('builds a cycle with one tap a day', async () => {
  const { user, server } = await renderNewEditor();
  await user.paste(screen.getByLabelText('Name'), ' Short rotation ');

  for (const label of ['Morning', 'Morning', 'Night', 'Off']) {
    await user.press(screen.getByText(label));
  }
  await savePattern(user);

  expect(server.data.patterns).toMatchObject([
    { name: 'Short rotation', cycle: ['M', 'M', 'N', null] },
  ]);
});

test('anchors a new pattern on the coming Monday', async () => {
  await renderNewEditor({ now: new Date('2027-03-03T12:00:00Z') });

  expect(screen.getByLabelText('Day 1 falls on, Monday 8 March 2027')).toBeOnTheScreen();
});

test('changes the day that was tapped', async () => {
  const { user, server } = await renderSavedEditor(['M', 'M', null]);

  await user.press(screen.getByLabelText('Day 2, Morning'));
  await user.press(screen.getByText('Evening'));
  await savePattern(user);

  expect(server.data.patterns[0].cycle).toEqual(['M', 'E', null]);
});

test('updates the weekly hours as the cycle changes', async () => {
  const { user } = await renderSavedEditor(['M', 'M', 'M', null]);

  await user.press(screen.getByLabelText('Increase cycle length'));

  expect(screen.getByText('About 33.6 h a week')).toBeOnTheScreen();
});

test('names the limit at 84 days', async () => {
  await renderSavedEditor(Array(84).fill('M'));

  expect(screen.getByText('A cycle can have up to 84 days.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Increase cycle length')).toBeDisabled();
});

test('does not offer an archived shift type', async () => {
  await renderNewEditor({ shiftTypes: [MORNING, { ...NIGHT, archived: true }] });

  expect(screen.getByText('Morning')).toBeOnTheScreen();
  expect(screen.queryByText('Night')).toBeNull();
});

test('refuses a cycle with no shift', async () => {
  const { user, server } = await renderNewEditor();
  await user.paste(screen.getByLabelText('Name'), 'Holiday');
  await user.press(screen.getByText('Off'));

  await savePattern(user);

  expect(screen.getByText('Add at least one shift to the cycle.')).toBeOnTheScreen();
  expect(server.data.patterns).toEqual([]);
});

test('names the day whose shift type another manager deleted', async () => {
  const { user, server } = await renderSavedEditor(['M', 'N']);
  const fieldErrors = [{ field: 'cycle[1]', rule: 'unknown_id' }];
  server.failNext('updatePattern', { status: 422, code: 'validation_failed', fieldErrors });
  await user.press(screen.getByLabelText('Increase cycle length'));

  await savePattern(user);

  expect(screen.getByText(/The shift on day 2 has been deleted/)).toBeOnTheScreen();
});

test('says how many people lose the pattern before deleting it', async () => {
  const members = [AMARA, { ...BEN, patternId: 'rotation' }];
  const { user } = await renderSavedEditor(['M'], { members });

  await user.press(screen.getByLabelText('Delete pattern'));

  expect(screen.getByText(/^1 person will no longer have a pattern/)).toBeOnTheScreen();
});

test('deletes the pattern once that is confirmed', async () => {
  const { user, server } = await renderSavedEditor(['M']);

  await user.press(screen.getByLabelText('Delete pattern'));
  await user.press(screen.getByLabelText('Delete'));
  await settleApp();

  expect(server.data.patterns).toEqual([]);
});

test('asks before leaving a cycle that gained a day off', async () => {
  const { user } = await renderSavedEditor(['M']);
  await user.press(screen.getByLabelText('Increase cycle length'));

  await user.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the cycle that another manager saved first', async () => {
  const { user, server } = await renderSavedEditor(['M']);
  await user.press(screen.getByText('Evening'));
  server.data.patterns[0].cycle = ['N', null];

  await savePattern(user);

  expect(screen.getByLabelText('Day 1, Evening')).toBeOnTheScreen();
  expect(screen.getByText('Changed to N, Off while you were editing.')).toBeOnTheScreen();
});
