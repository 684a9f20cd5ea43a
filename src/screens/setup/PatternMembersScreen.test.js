import { screen } from '@testing-library/react-native';

import { AMARA, BEN, buildPattern, CHLOE } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

function renderMembers() {
  return renderApp({
    route: 'PatternMembers',
    params: { patternId: 'rotation' },
    patterns: [buildPattern({ id: 'rotation' }), buildPattern({ id: 'nights', name: 'Nights' })],
    members: [
      AMARA,
      { ...BEN, patternId: 'rotation', patternOffsetDays: 2 },
      { ...CHLOE, patternId: 'nights', patternOffsetDays: 3 },
    ],
  });
}

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

test('gives the pattern to a ticked member, with no offset', async () => {
  const { user, server } = await renderMembers();

  await user.press(getCheckbox(/Chloe/));
  await pressButton('Save');

  expect(server.data.members[2]).toMatchObject({ patternId: 'rotation', patternOffsetDays: 0 });
});

test('keeps the offset of a member who stays on the pattern', async () => {
  const { user, server } = await renderMembers();

  await user.press(getCheckbox(/Amara/));
  await pressButton('Save');

  expect(server.data.members[1].patternOffsetDays).toBe(2);
});

test('takes the pattern from an unticked member', async () => {
  const { user, server } = await renderMembers();

  await user.press(getCheckbox(/Ben/));
  await pressButton('Save');

  expect(server.data.members[1].patternId).toBeNull();
});

test('names the pattern that a tick replaces', async () => {
  const { user } = await renderMembers();

  await user.press(getCheckbox(/Chloe/));

  expect(getCheckbox(/Chloe/)).toHaveTextContent(/Replaces Nights/);
});

test('asks before leaving with an unsaved tick', async () => {
  const { user } = await renderMembers();
  await user.press(getCheckbox(/Chloe/));

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saves nobody, and names the pattern that another manager gave a ticked member', async () => {
  const { user, server } = await renderMembers();
  await user.press(getCheckbox(/Amara/));
  await user.press(getCheckbox(/Ben/));
  server.data.members[0].patternId = 'nights';

  await pressButton('Save');

  expect(screen.getByText('Changed to Nights while you were editing.')).toBeOnTheScreen();
  expect(server.data.members[1].patternId).toBe('rotation');
});
