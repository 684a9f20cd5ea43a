import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { AMARA, BEN, buildLeave, buildMember, buildPattern } from '../../../dev/testing/builders';
import {
  getCurrentRoute,
  openRoute,
  renderApp,
  restartApp,
  settleApp,
} from '../../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderStaff(options) {
  return renderApp({ route: 'StaffTab', ...options });
}

function buildNameOnlyMember(displayName) {
  return buildMember({ id: displayName, displayName, userId: null, email: null });
}

function getRow(name) {
  return screen.getByRole('button', { name: new RegExp(name) });
}

describe('rows', () => {
  test('shows the contract and hours target', async () => {
    await renderStaff({
      members: [AMARA, { ...BEN, contract: 'part_time', weeklyHoursTarget: 22.5 }],
    });

    expect(getRow('Ben Carter')).toHaveTextContent(/Part-time · 22.5 h/);
  });

  test('shows skills in the team’s order, and the pattern', async () => {
    await renderStaff({
      members: [AMARA, { ...BEN, skillIds: ['driver', 'nurse'], patternId: 'rotation' }],
      skills: [
        { id: 'nurse', name: 'Nurse' },
        { id: 'driver', name: 'Driver' },
      ],
      patterns: [buildPattern({ id: 'rotation', name: '4 on, 4 off' })],
    });

    expect(getRow('Ben Carter')).toHaveTextContent(/Nurse, Driver · 4 on, 4 off/);
  });

  test('marks a manager', async () => {
    await renderStaff();

    expect(getRow('Amara Okafor')).toHaveTextContent(/Manager/);
  });

  test('marks a member without an account', async () => {
    await renderStaff({ members: [AMARA, buildNameOnlyMember('Hana Sato')] });

    expect(getRow('Hana Sato')).toHaveTextContent(/Not on the app/);
  });

  test('marks requested leave but not approved leave', async () => {
    await renderStaff({
      leave: [buildLeave({ status: 'requested' }), buildLeave({ id: 'other', membershipId: 'C' })],
    });

    expect(getRow('Ben Carter')).toHaveTextContent(/Leave request/);
    expect(getRow('Chloe Tan')).not.toHaveTextContent(/Leave request/);
  });

  test.each([
    ['left', 'Left'],
    ['removed', 'Removed'],
  ])('lists a member with status %s apart, outside the count', async (status, heading) => {
    await renderStaff({ members: [AMARA, buildMember({ status })] });

    expect(screen.getByText('1 person')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('leads a manager without staff to Add staff', async () => {
    const { user } = await renderStaff({ members: [AMARA] });

    await user.press(screen.getByLabelText('Add staff by name'));
    await settleApp();

    expect(getCurrentRoute().name).toBe('AddStaff');
  });
});

describe('a team of 200', () => {
  const members = [
    AMARA,
    ...Array.from({ length: 198 }, (_, index) => buildNameOnlyMember(`Person ${index}`)),
    buildMember({ id: 'Z', displayName: 'Zoë Šimek' }),
  ];

  test('mounts only the first rows', async () => {
    await renderStaff({ members });

    expect(screen.getAllByText(/^Person /).length).toBeLessThan(40);
  });

  test('finds a name that is typed without accents', async () => {
    const { user } = await renderStaff({ members });

    await user.paste(screen.getByLabelText('Search staff'), ' simek');

    expect(screen.getByText('Zoë Šimek')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).toBeNull();
  });

  test('says when no name matches', async () => {
    const { user } = await renderStaff({ members });

    await user.paste(screen.getByLabelText('Search staff'), 'Quentin');

    expect(screen.getByText('Nobody by that name')).toBeOnTheScreen();
  });

  test('counts the last member’s leave request in the header', async () => {
    await renderStaff({ members, leave: [buildLeave({ membershipId: 'Z', status: 'requested' })] });

    expect(screen.getByRole('button', { name: 'Requests, 1 waiting' })).toBeOnTheScreen();
  });
});

describe('invite code', () => {
  test('is copied without its space', async () => {
    const { user } = await renderStaff();

    await user.press(screen.getByLabelText('Copy invite code'));

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M2QX');
  });

  test('is shared with the name of the team', async () => {
    const { user, device } = await renderStaff();

    await user.press(screen.getByLabelText('Share invite code'));

    expect(device.sharing.sharedItems).toEqual([
      { kind: 'text', text: expect.stringMatching(/Ward 3.*K7M2QX/) },
    ]);
  });

  test('is replaced after a confirmation', async () => {
    const { user } = await renderStaff();

    await user.press(screen.getByLabelText('Regenerate invite code'));
    await user.press(screen.getByLabelText('New code'));
    await settleApp();

    expect(screen.getByText('NEW C23')).toBeOnTheScreen();
  });
});

describe('link suggestion', () => {
  async function acceptSuggestion(user) {
    await user.press(screen.getByLabelText('Yes, link'));
    await user.press(screen.getByLabelText('Link'));
    await settleApp();
  }

  test('links a joiner to the entry with a matching name', async () => {
    const { user, server } = await renderStaff({
      members: [AMARA, buildNameOnlyMember('Ben'), BEN],
    });

    await acceptSuggestion(user);

    expect(server.data.members).toMatchObject([AMARA, { id: 'Ben', userId: BEN.userId }]);
  });

  test('explains a collision of shifts in the dialog', async () => {
    const { user, server } = await renderStaff({
      members: [AMARA, buildNameOnlyMember('Ben'), BEN],
    });
    server.failNext('linkMember', { status: 409, code: 'link_conflict' });

    await acceptSuggestion(user);

    expect(screen.getByLabelText('Link these two?')).toHaveTextContent(/a shift on the same day/);
  });

  test('keeps its place, without buttons, once dismissed', async () => {
    const { user } = await renderStaff({ members: [AMARA, buildNameOnlyMember('Ben C'), BEN] });

    await user.press(screen.getByLabelText('Not the same'));

    expect(screen.getByText('Kept as two people')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Not the same')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderStaff({ members: [AMARA, buildNameOnlyMember('Ben C'), BEN] });
    await app.user.press(screen.getByLabelText('Not the same'));

    await restartApp(app);
    await openRoute('StaffTab');

    expect(screen.getByText('Ben C')).toBeOnTheScreen();
    expect(screen.queryByText('Ben Carter has joined')).toBeNull();
  });
});
