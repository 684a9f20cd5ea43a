import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import {
  BEN,
  buildAcknowledgment,
  buildPublication,
  CHLOE,
  DEV,
} from '../../../dev/testing/builders';
import { advanceTime, getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const PENDING = buildAcknowledgment(BEN);
const ACKNOWLEDGED = buildAcknowledgment(CHLOE, '2027-02-22T16:11:00Z');
const NAME_ONLY = buildAcknowledgment({ ...DEV, userId: null });

function renderAcknowledgments(options) {
  return renderApp({
    route: 'Acknowledgments',
    params: { publicationId: 'march-v1' },
    publications: [buildPublication()],
    acknowledgments: [PENDING, ACKNOWLEDGED],
    ...options,
  });
}

function getRemindButton() {
  return screen.getByRole('button', { name: 'Remind pending' });
}

test('shows when a member acknowledged', async () => {
  await renderAcknowledgments();

  expect(screen.getByText('Mon 22 February, 16:11')).toBeOnTheScreen();
});

test('lists first those whose shifts changed', async () => {
  await renderAcknowledgments({
    acknowledgments: [PENDING, { ...NAME_ONLY, changedShiftCount: 2 }],
  });

  const [firstName] = screen.getAllByText(new RegExp(`${BEN.displayName}|${DEV.displayName}`));
  expect(firstName).toHaveTextContent(DEV.displayName);
  expect(screen.getByText('2 shifts changed · Not on the app')).toBeOnTheScreen();
});

test('lists a member without an account as not on the app, and not as pending', async () => {
  await renderAcknowledgments({ acknowledgments: [ACKNOWLEDGED, NAME_ONLY] });

  expect(screen.getByRole('heading', { name: 'Not on the app' })).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
});

test('offers no reminder once everyone has acknowledged', async () => {
  await renderAcknowledgments({ acknowledgments: [ACKNOWLEDGED] });

  expect(screen.getByText('Everyone on the app has acknowledged')).toBeOnTheScreen();
  expect(screen.queryByText('Remind pending')).not.toBeOnTheScreen();
});

test('leads to the invite code when no staff have an account', async () => {
  const { user } = await renderAcknowledgments({ acknowledgments: [NAME_ONLY] });

  await user.press(screen.getByRole('button', { name: 'Invite staff' }));

  expect(getCurrentRoute().name).toBe('StaffTab');
});

test('offers sharing as the main action when only people without an account are left', async () => {
  await renderAcknowledgments({ acknowledgments: [ACKNOWLEDGED, NAME_ONLY] });

  expect(screen.getByRole('button', { name: 'Share or print' })).toBeOnTheScreen();
});

test('shares the publication', async () => {
  const { user, device } = await renderAcknowledgments();

  await user.press(screen.getByRole('button', { name: 'Share roster' }));
  await user.press(screen.getByRole('button', { name: /PDF/ }));

  expect(device.sharing.sharedItems).toMatchObject([{ kind: 'pdf' }]);
});

describe('Remind pending', () => {
  const nextReminderAt = '2027-03-01T05:10:00Z';

  test('says how many people were reminded', async () => {
    const { user } = await renderAcknowledgments();

    await user.press(getRemindButton());

    expect(await screen.findByText('Reminder sent to 1 person')).toBeOnTheScreen();
  });

  test('is disabled after a reminder, with the remaining delay', async () => {
    const { user, server } = await renderAcknowledgments();
    server.data.nextReminderAt = nextReminderAt;

    await user.press(getRemindButton());

    expect(await screen.findByText('You can remind them again in 10 minutes')).toBeOnTheScreen();
    expect(getRemindButton()).toBeDisabled();
  });

  test('is enabled again after 10 minutes', async () => {
    await renderAcknowledgments({ nextReminderAt });

    await advanceTime(10 * millisecondsInMinute);

    expect(getRemindButton()).toBeEnabled();
  });

  test('says when the send failed', async () => {
    const { user } = await renderAcknowledgments({ pushFailed: true });

    await user.press(getRemindButton());

    expect(await screen.findByText('The reminder couldn’t be sent')).toBeOnTheScreen();
  });

  test('says when to try again after another manager has just sent one', async () => {
    const { user, server } = await renderAcknowledgments();
    server.failNext('sendReminders', { status: 429, code: 'rate_limited', retryAfterSeconds: 540 });

    await user.press(getRemindButton());

    expect(await screen.findByText(/Try again in 9 minutes/)).toBeOnTheScreen();
  });
});
