import { fireEvent, screen } from '@testing-library/react-native';

import {
  AMARA,
  BEN,
  buildAvailability,
  buildLeave,
  buildMember,
  buildPattern,
  buildRoster,
} from '../../../dev/testing/builders';
import { pressInOrder } from '../../../dev/testing/interactions';
import {
  foregroundApp,
  getCurrentRoute,
  openRoute,
  renderApp,
} from '../../../dev/testing/renderApp';

const HANA = buildMember({ id: 'H', displayName: 'Hana', userId: null, email: null });

function renderDetail(member, options) {
  return renderApp({
    route: 'StaffDetail',
    params: { membershipId: member.id },
    members: [AMARA, member],
    ...options,
  });
}

function listUpdates(server) {
  return server.getRequests('updateMember').map(({ body: { expected, ...fields } }) => fields);
}

describe('form', () => {
  test('sends only the fields that changed', async () => {
    const { user, server } = await renderDetail(BEN);
    await user.paste(screen.getByLabelText('Hours a week'), '22,5');
    await user.press(screen.getByLabelText('Saturday'));

    await pressInOrder(user, 'Save');

    expect(listUpdates(server)).toEqual([{ weeklyHoursTarget: 22.5, fixedDays: [6] }]);
  });

  test('refuses more hours than a week has', async () => {
    const { user, server } = await renderDetail(BEN);
    await user.paste(screen.getByLabelText('Hours a week'), '169');

    await pressInOrder(user, 'Save');

    expect(screen.getByText('Enter a number from 0 to 168.')).toBeOnTheScreen();
    expect(listUpdates(server)).toEqual([]);
  });

  test('keeps unsaved edits when another manager changes a different field', async () => {
    const { user, server } = await renderDetail({ ...BEN, fixedDays: [1, 2] });
    await user.paste(screen.getByLabelText('Hours a week'), '20');
    await user.press(screen.getByLabelText('Tuesday'));
    server.data.members[1].contract = 'casual';
    await foregroundApp();

    await pressInOrder(user, 'Save');

    expect(listUpdates(server)).toEqual([{ weeklyHoursTarget: 20, fixedDays: [1] }]);
  });

  test('keeps the input and shows the hours that another manager saved first', async () => {
    const { user, server } = await renderDetail(BEN);
    await user.paste(screen.getByLabelText('Hours a week'), '20');
    server.data.members[1].weeklyHoursTarget = 32;

    await pressInOrder(user, 'Save');

    expect(server.data.members[1].weeklyHoursTarget).toBe(32);
    expect(screen.getByLabelText('Hours a week')).toHaveDisplayValue('20');
    expect(screen.getByText(/32/)).toBeOnTheScreen();
  });

  test('keeps the form and offers Retry when saving fails', async () => {
    const { user, server } = await renderDetail(BEN);
    await user.paste(screen.getByLabelText('Hours a week'), '20');
    server.failNext('updateMember', { status: 500, code: 'internal_error' });

    await pressInOrder(user, 'Save');

    expect(screen.getByLabelText('Hours a week')).toHaveDisplayValue('20');
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  test('asks before leaving with edits', async () => {
    const { user } = await renderDetail(BEN);
    await user.press(screen.getByLabelText('Monday'));

    await user.press(screen.getByLabelText('Back'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('renames a name-only member', async () => {
    const { user, server } = await renderDetail(HANA);
    await user.paste(screen.getByLabelText('Name'), ' Hana Sato ');

    await pressInOrder(user, 'Save');

    expect(listUpdates(server)).toEqual([{ displayName: 'Hana Sato' }]);
  });

  test('has no name field for a member with an account', async () => {
    await renderDetail(BEN);

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('summarises unavailability', async () => {
    await renderDetail(BEN, {
      availability: [
        buildAvailability({ id: 'monday', weekday: 1, from: '00:00', to: '00:00' }),
        buildAvailability({ id: 'thursday', weekday: 4, from: '15:00', to: '19:00' }),
      ],
    });

    expect(screen.getByText('Unavailable Monday, part of Thursday')).toBeOnTheScreen();
  });
});

describe('works shifts', () => {
  test('is no choice for staff', async () => {
    await renderDetail(BEN);

    expect(screen.queryByText('Works shifts')).toBeNull();
  });

  test('turned off, drops a manager’s target and lets them hide their row', async () => {
    const manager = { ...AMARA, worksShifts: true, weeklyHoursTarget: 20 };
    const { user, server } = await renderDetail(manager, { members: [manager] });
    fireEvent(screen.getByLabelText('Works shifts'), 'valueChange', false);
    fireEvent(screen.getByLabelText('Hide from rosters'), 'valueChange', true);

    await pressInOrder(user, 'Save');

    expect(listUpdates(server)).toEqual([
      { weeklyHoursTarget: 0, worksShifts: false, rowHidden: true },
    ]);
  });
});

describe('pattern', () => {
  const patterns = [buildPattern({ id: 'rotation', cycle: ['M', 'M', null, 'N'] })];

  async function openPatternSheet(memberFields) {
    const app = await renderDetail(
      { ...BEN, patternId: 'rotation', ...memberFields },
      { patterns },
    );
    await pressInOrder(app.user, 'Duty pattern');
    return app;
  }

  test('previews two weeks from today', async () => {
    await openPatternSheet();

    expect(screen.getByLabelText('Monday 1 March, Morning')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday 14 March, Morning')).toBeOnTheScreen();
  });

  test('moves the preview with the offset', async () => {
    const { user } = await openPatternSheet();

    await user.press(screen.getByLabelText('Increase the delay'));

    expect(screen.getByLabelText('Monday 1 March, Night')).toBeOnTheScreen();
  });

  test('previews a day outside the fixed days as off', async () => {
    await openPatternSheet({ fixedDays: [1] });

    expect(screen.getByLabelText('Tuesday 2 March, Off')).toBeOnTheScreen();
  });

  test('saves the offset', async () => {
    const { user, server } = await openPatternSheet();
    await user.press(screen.getByLabelText('Increase the delay'));

    await pressInOrder(user, 'Done', 'Save');

    expect(listUpdates(server)).toEqual([{ patternOffsetDays: 1 }]);
  });
});

describe('leave request', () => {
  const leave = [
    buildLeave({ startDate: '2027-03-02', endDate: '2027-03-04', status: 'requested' }),
  ];
  const rosters = [buildRoster({ rows: { B: 'MMMNM' } })];

  test.each([
    ['Approve', 'approved'],
    ['Decline', 'declined'],
  ])('%s sets the status %s', async (label, status) => {
    const { user, server } = await renderDetail(BEN, { leave });

    await pressInOrder(user, label);

    expect(server.data.leave[0].status).toBe(status);
  });

  test('says when no shift is affected', async () => {
    await renderDetail(BEN, { leave });

    expect(screen.getByText('2 – 4 March · Annual leave · 3 days')).toBeOnTheScreen();
    expect(screen.getByText('No shifts to cover')).toBeOnTheScreen();
  });

  test('names the affected shifts before the decision', async () => {
    await renderDetail(BEN, { leave, rosters });

    expect(screen.getByText('Morning: Tue 2 and Wed 3 March')).toBeOnTheScreen();
    expect(screen.getByText('Night: Thu 4 March')).toBeOnTheScreen();
  });

  test('cannot be approved while the affected shifts are unknown', async () => {
    await renderDetail(BEN, {
      leave,
      prepareServer: (server) => server.holdNextResponse('listMemberAssignments'),
    });

    expect(screen.getByLabelText('Approve')).toBeDisabled();
  });

  test('leads on to cover after approval', async () => {
    const { user } = await renderDetail(BEN, { leave, rosters });

    await pressInOrder(user, 'Approve', 'Find cover');

    expect(getCurrentRoute()).toMatchObject({
      name: 'CoverLeave',
      params: { membershipId: 'B', startDate: '2027-03-02', endDate: '2027-03-04' },
    });
  });
});

describe('role', () => {
  test('promotes a member', async () => {
    const { user, server } = await renderDetail(BEN);

    await pressInOrder(user, 'Role', 'Manager', 'Make manager');

    expect(listUpdates(server)).toEqual([{ role: 'manager' }]);
  });

  test('keeps the last manager from becoming staff', async () => {
    const { user } = await renderDetail(AMARA, { members: [AMARA, BEN] });

    await pressInOrder(user, 'Role');

    expect(screen.getByRole('radio', { name: /^Staff/ })).toBeDisabled();
  });

  test('warns a manager who demotes themselves', async () => {
    const { user } = await renderDetail(AMARA, { members: [AMARA, { ...BEN, role: 'manager' }] });

    await pressInOrder(user, 'Role', /^Sees published rosters/);

    expect(screen.getByText(/only another manager can change you back/)).toBeOnTheScreen();
  });
});

describe('membership', () => {
  test('removes a member after a confirmation', async () => {
    const { user, server } = await renderDetail(BEN);
    await user.press(screen.getByLabelText('More options'));

    await pressInOrder(user, 'Remove from team', 'Remove');

    expect(server.data.members[1].active).toBe(false);
  });

  test('says that a removal changes the invite code', async () => {
    const { user } = await renderDetail(BEN);
    await user.press(screen.getByLabelText('More options'));

    await pressInOrder(user, 'Remove from team');

    expect(screen.getByText(/gets a new invite code/)).toBeOnTheScreen();
  });

  test('blocks a member who left', async () => {
    const { user, server } = await renderDetail(buildMember({ status: 'left' }));

    await pressInOrder(user, 'Block from rejoining', 'Block');

    expect(server.data.members[1].status).toBe('removed');
  });

  test('deletes an entry that was never published, and closes', async () => {
    const { user, server } = await renderDetail({ ...HANA, deletable: true });
    await user.press(screen.getByLabelText('More options'));

    await pressInOrder(user, 'Delete entry', 'Delete');

    expect(server.data.members).toEqual([AMARA]);
    expect(getCurrentRoute().name).not.toBe('StaffDetail');
  });

  test('offers a manager no removal of themselves', async () => {
    await renderDetail(AMARA, { members: [AMARA] });

    expect(screen.queryByLabelText('More options')).toBeNull();
  });

  test('restores a removed member', async () => {
    const { user, server } = await renderDetail(buildMember({ status: 'removed' }));

    await pressInOrder(user, 'Restore to team');

    expect(server.data.members[1].active).toBe(true);
  });

  test('links a name-only member to a chosen account', async () => {
    const { user, server } = await renderDetail(HANA, { members: [AMARA, HANA, BEN] });

    await pressInOrder(user, 'Link to an account', 'ben@example.com', 'Link');

    expect(server.data.members[1]).toMatchObject({ id: 'H', userId: BEN.userId });
  });

  test('links an account to a chosen name, and continues with that entry', async () => {
    const { user, server } = await renderDetail(BEN, { members: [AMARA, HANA, BEN] });
    await user.press(screen.getByLabelText('More options'));

    await pressInOrder(user, 'Link to a name', 'Hana', 'Link');

    expect(server.data.members[1]).toMatchObject({ id: 'H', userId: BEN.userId });
    expect(getCurrentRoute().params).toEqual({ membershipId: 'H' });
  });

  test('unlinks a linked member', async () => {
    const { user, server } = await renderDetail({ ...BEN, linked: true });
    await user.press(screen.getByLabelText('More options'));

    await pressInOrder(user, 'Unlink account', 'Unlink');

    expect(server.data.members[1].userId).toBeNull();
  });

  test('waits for the staff list when the cached one lacks the member', async () => {
    const { server } = await renderDetail(AMARA, { members: [AMARA] });
    server.holdNextResponse('listMembers');
    await foregroundApp();

    await openRoute('StaffDetail', { membershipId: BEN.id });

    expect(screen.queryByText('This entry has gone')).toBeNull();
  });

  test('says so when the member no longer exists', async () => {
    await renderDetail(BEN, { members: [AMARA] });

    expect(screen.getByText('This entry has gone')).toBeOnTheScreen();
  });
});
