import { screen } from '@testing-library/react-native';

import { assertValidResponse, findOperation } from '../../../dev/inMemoryApi/contract';
import { getCurrentRoute, openRoute } from '../../../dev/testing/renderApp';
import {
  createUpgradedServices,
  RELEASE_IDS,
  renderUpgradedApp,
} from '../../../dev/testing/upgradedApp';
import { getQueryKey } from '../../services/queryClient';
import { useLinkSuggestionStore } from '../../stores/linkSuggestionStore';
import { useKnownNotificationStore } from '../../stores/notificationStores';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useReceiptStore } from '../../stores/receiptStore';
import { useRosterEditStore } from '../../stores/rosterEditStore';
import { pressButton } from '../../../dev/testing/interactions';

const { members, shiftTypes, teams } = RELEASE_IDS;

/** What a field that the release did not store would leave on screen. */
const BROKEN_TEXT_PATTERN = /undefined|NaN|Something went wrong/;

function listBrokenElements() {
  return [
    ...screen.queryAllByText(BROKEN_TEXT_PATTERN),
    ...screen.queryAllByLabelText(BROKEN_TEXT_PATTERN),
  ];
}

describe("a staff member's phone, upgraded from release 1.0.0", () => {
  test('opens the shifts of both teams without a network', async () => {
    await renderUpgradedApp('staff');

    expect(getCurrentRoute().name).toBe('MyShiftsTab');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Night.*Ward 3/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Brunch.*Corner Cafe/ })).toBeOnTheScreen();
  });

  test('opens a shift with its colleagues', async () => {
    await renderUpgradedApp('staff');

    await pressButton(/Night.*Ward 3/);

    expect(getCurrentRoute().name).toBe('ShiftDetail');
    expect(listBrokenElements()).toEqual([]);
  });

  test('opens the roster by day', async () => {
    const { user } = await renderUpgradedApp('staff');
    await openRoute('PublishedRosterTab');

    await user.press(screen.getByRole('radio', { name: 'Day' }));

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
    expect(listBrokenElements()).toEqual([]);
  });

  test.each([
    ['user', '/me', undefined, (user) => user],
    ['teams', '/teams', undefined, (teamList) => ({ teams: teamList })],
    ['latestPublications', '/teams/id/publication/latest', { teamId: teams.Ward }, (body) => body],
  ])(
    'holds %s as the current contract describes it',
    async (resource, path, parameters, toBody) => {
      const { services } = await createUpgradedServices('staff');

      const body = toBody(services.queryClient.getQueryData(getQueryKey(resource, parameters)));

      const { operation } = findOperation('get', path);
      expect(() => assertValidResponse(operation, { status: 200, body })).not.toThrow();
    },
  );

  test('keeps every preference', async () => {
    await createUpgradedServices('staff');

    expect(usePreferencesStore.getState()).toMatchObject({
      theme: 'dark',
      clockFormat: '12h',
      reminderLeadMinutes: 120,
      shiftScope: 'allTeams',
    });
  });

  test('keeps the ids of the notifications that it has fetched', async () => {
    await createUpgradedServices('staff');

    expect(useKnownNotificationStore.getState().knownIds).toHaveLength(18);
  });
});

describe("a manager's phone, upgraded from release 1.0.0", () => {
  test('opens the published roster without a network', async () => {
    await renderUpgradedApp('manager');

    expect(getCurrentRoute().name).toBe('RosterTab');
    expect(screen.getByLabelText(/^Noor, Thursday 7 January, Twilight/)).toBeOnTheScreen();
  });

  test('keeps the unsent edits, in order', async () => {
    await createUpgradedServices('manager');

    expect(useRosterEditStore.getState().pendingEdits.map(({ edit }) => edit)).toMatchObject([
      { changes: [{ membershipId: members.Noor, shiftTypeId: shiftTypes.Night }] },
      { changes: [{ membershipId: members.Dev, shiftTypeId: shiftTypes.Evening }] },
      { changes: [{ membershipId: members.Elena, expectedShiftTypeId: shiftTypes.Evening }] },
      { addedLeave: { membershipId: members.Ben, startDate: '2027-01-15' } },
      { addedLeave: { membershipId: members.Dev, startDate: '2027-01-14' } },
      { removedLeave: { membershipId: members.Dev, startDate: '2027-01-14' } },
      { noteChanges: [{ date: '2027-01-12', text: 'Fire drill at 11' }] },
    ]);
  });

  test('keeps reminders off', async () => {
    await createUpgradedServices('manager');

    expect(usePreferencesStore.getState().reminderLeadMinutes).toBeNull();
  });

  test('keeps a dismissed link suggestion', async () => {
    await createUpgradedServices('manager');

    expect(useLinkSuggestionStore.getState().dismissedKeys).toEqual([
      expect.stringContaining(members.MartaByName),
    ]);
  });

  test('keeps an unconfirmed receipt', async () => {
    await createUpgradedServices('manager');

    await useReceiptStore.persist.rehydrate();

    expect(useReceiptStore.getState().unconfirmedPurchase).toMatchObject({ teamId: teams.Cafe });
  });
});
