import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native-paper';

import { createFakeNotifications } from '../../../dev/fakes/createFakeNotifications';
import { buildPublication } from '../../../dev/testing/builders';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

// Testing Library's role queries do not recognise Android's native switch.
const getEmailSwitch = () => screen.UNSAFE_getByType(Switch);

async function disableEmail() {
  fireEvent(getEmailSwitch(), 'valueChange', false);
  await settleApp();
}

test('the permission row asks for permission', async () => {
  const notifications = createFakeNotifications();
  const { user } = await renderApp({ route: 'Account', device: { notifications } });

  await user.press(screen.getByText('On this phone'));
  await settleApp();

  expect(screen.getByText('On')).toBeOnTheScreen();
});

test('a new lead time moves the reminders', async () => {
  const publications = [buildPublication({ rows: { A: '-M' } })];
  const { user, device } = await renderApp({ route: 'Account', publications });
  await user.press(screen.getByText('Shift reminder'));

  await user.press(screen.getByRole('radio', { name: '12 h before' }));

  expect(device.notifications.reminders).toMatchObject([
    { date: new Date('2027-03-01T19:00:00Z') },
  ]);
});

test('choosing a lead time asks for permission', async () => {
  const notifications = createFakeNotifications();
  const { user } = await renderApp({ route: 'Account', device: { notifications } });
  await user.press(screen.getByText('Shift reminder'));

  await user.press(screen.getByRole('radio', { name: '2 h before' }));
  await settleApp();

  expect(notifications.permissionStatus).toBe('granted');
});

test('turns off e-mail for unread notifications', async () => {
  const { server } = await renderApp({ route: 'Account' });

  await disableEmail();

  expect(server.data.user.emailWhenUnread).toBe(false);
});

test('the e-mail switch returns to its saved value when saving fails', async () => {
  const { server } = await renderApp({ route: 'Account' });
  server.failNext('updateUser', { status: 500, code: 'internal_error' });

  await disableEmail();

  expect(getEmailSwitch().props.value).toBe(true);
});
