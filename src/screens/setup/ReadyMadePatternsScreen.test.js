import { screen } from '@testing-library/react-native';

import { MONDAY } from '../../../dev/testing/builders';
import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

async function openTemplates() {
  const app = await renderApp({ route: 'SetupTab' });
  await app.user.press(screen.getByText('Ready-made patterns'));
  await settleApp();
  return app;
}

async function saveTemplate(user, title) {
  await user.press(screen.getByText(title));
  await settleApp();
  await user.press(screen.getByLabelText('Save pattern'));
  await settleApp();
}

test('shows each pattern’s length and weekly hours', async () => {
  await openTemplates();

  expect(screen.getByLabelText('Weekdays, 7 days, About 40 h a week')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 on, 4 off, 8 days, About 28 h a week')).toBeOnTheScreen();
  expect(screen.getByLabelText('2-2-3, 14 days, About 28 h a week')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alternate weekends, 14 days, About 40 h a week')).toBeOnTheScreen();
});

test('saves the pattern with the chosen shift, anchored on a Monday', async () => {
  const { user, server } = await openTemplates();

  await user.press(screen.getByText('Night'));
  await saveTemplate(user, 'Monday to Thursday');

  expect(server.data.patterns).toMatchObject([
    {
      name: 'Monday to Thursday (Night)',
      cycle: ['N', 'N', 'N', 'N', null, null, null],
      anchorDate: MONDAY,
    },
  ]);
});

test('returns to Setup after saving', async () => {
  const { user } = await openTemplates();

  await saveTemplate(user, '2-2-3');

  expect(getCurrentRoute().name).toBe('SetupTab');
});
