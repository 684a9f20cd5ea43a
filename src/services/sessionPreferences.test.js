import { buildUser } from '../../dev/testing/builders';
import { createTestServices } from '../../dev/testing/createTestServices';
import { usePreferencesStore } from '../stores/preferencesStore';

test.each([
  ['another user gets the default reminder', 'user-B', 60],
  ['the same user keeps reminders off', 'user-A', null],
])('after a sign-out, %s', async (_description, nextUserId, expected) => {
  const { session } = createTestServices({ isSignedIn: false }).services;
  await session.start({ token: 'first', user: buildUser({ id: 'user-A' }) });
  usePreferencesStore.getState().setReminderLeadMinutes(null);
  await session.end();

  await session.start({ token: 'second', user: buildUser({ id: nextUserId }) });

  expect(usePreferencesStore.getState().reminderLeadMinutes).toBe(expected);
});
