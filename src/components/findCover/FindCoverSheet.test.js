import { screen, userEvent } from '@testing-library/react-native';

import {
  AMARA,
  BEN,
  buildLeave,
  buildMember,
  buildPublication,
  buildPublishedRoster,
  buildQuota,
  buildRoster,
  CHLOE,
  NIGHT,
  parseRows,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { foregroundApp, getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const FRIDAY = '2027-03-05';

/** Opens the sheet for Ben's Friday Night through `action` in the Assign sheet. */
async function openFromCell({ action = 'Find cover', rows, ...options } = {}) {
  const { server, device } = await renderApp({
    route: 'RosterTab',
    params: { rosterId: ROSTER_ID, date: FRIDAY, membershipId: 'B' },
    rosters: [buildRoster({ rows: { B: '----N', ...rows } })],
    ...options,
  });
  await pressButton(action);
  return { server, device };
}

function listHolderIds(server) {
  return server.data.rosters[0].assignments
    .filter(({ date, shiftTypeId }) => date === FRIDAY && shiftTypeId === 'N')
    .map(({ membershipId }) => membershipId);
}

describe('candidates', () => {
  test('preselects the best fit', async () => {
    await openFromCell({ rows: { C: 'N' } });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Dev Patel.*Best fit/);
  });

  test("gives a candidate's spare hours and duties as the reason", async () => {
    await openFromCell({
      rows: { C: 'NN' },
      members: [AMARA, BEN, buildMember({ id: 'C', weeklyHoursTarget: 40 })],
    });

    expect(screen.getByText('24 h to spare · 2 nights that week')).toBeOnTheScreen();
  });

  test('gives the warning that a choice would cause', async () => {
    await openFromCell({ rows: { C: '-----E' } });

    expect(screen.getByText('Only 8 hours of rest before Saturday')).toBeOnTheScreen();
  });

  test('says when a candidate has asked for leave that day', async () => {
    await openFromCell({
      leave: [buildLeave({ membershipId: 'C', startDate: FRIDAY, status: 'requested' })],
    });

    expect(screen.getByRole('radio', { name: /Chloe Tan/ })).toHaveTextContent(/asked for leave/);
  });

  test('expands to say why a member is unavailable', async () => {
    await openFromCell({
      leave: [buildLeave({ membershipId: 'C', startDate: FRIDAY })],
    });

    await pressButton(/1 person is working or on leave/);

    expect(screen.getByText('On leave')).toBeOnTheScreen();
  });
});

test('moves the shift to the chosen member', async () => {
  const { server } = await openFromCell();

  await userEvent.press(screen.getByRole('radio', { name: /Dev Patel/ }));
  await pressButton('Give to Dev');

  expect(listHolderIds(server)).toEqual(['D']);
});

test('calls the selected candidate', async () => {
  const members = [AMARA, BEN, { ...CHLOE, phone: '07700 900123' }];
  const { device } = await openFromCell({ members });

  await pressButton('Call Chloe');

  expect(device.sharing.sharedItems).toEqual([{ kind: 'url', url: 'tel:07700900123' }]);
});

test('moves the shift while the history cannot be loaded', async () => {
  const { server } = await openFromCell({
    prepareServer: ({ failAll }) =>
      failAll('getRosterHistory', { status: 500, code: 'internal_error' }),
  });

  await pressButton('Give to Chloe');

  expect(listHolderIds(server)).toEqual(['C']);
});

describe('a gap', () => {
  async function openFromGap() {
    const { server } = await renderApp({
      rosters: [buildRoster()],
      shiftTypes: [{ ...NIGHT, requiredCounts: [0, 0, 0, 0, 0, 1, 0] }],
    });
    await pressButton(/^Cover, Friday 5 March.*Night 0 of 1/);
    return { server };
  }

  function fillAsOtherManager(server) {
    Object.assign(server.data.rosters[0], { revision: 1, assignments: parseRows({ D: '----N' }) });
  }

  test('is filled by the chosen member', async () => {
    const { server } = await openFromGap();

    await pressButton('Give to Ben');

    expect(listHolderIds(server)).toEqual(['B']);
  });

  test('that another manager filled first is reported as 2 of 1', async () => {
    const { server } = await openFromGap();
    fillAsOtherManager(server);

    await pressButton('Give to Ben');

    expect(screen.getByText(/Night on Fri 5 Mar.* is now 2 of 1/)).toBeOnTheScreen();
  });

  test('that is filled while the sheet is open says so', async () => {
    const { server } = await openFromGap();

    fillAsOtherManager(server);
    await foregroundApp();

    expect(screen.getByText('This gap has been filled')).toBeOnTheScreen();
  });
});

describe('Off sick on a free team', () => {
  function openOffSick(usedCount) {
    const rows = { B: '----N' };
    return openFromCell({
      action: 'Off sick',
      quota: buildQuota({ usedCount }),
      rosters: [buildPublishedRoster({ rows })],
      publications: [buildPublication({ rows })],
      device: { sharing: { shareText: jest.fn(async () => {}) } },
    });
  }

  test('says first that staff will not see the change once the publish is used', async () => {
    await openOffSick(1);

    expect(screen.getByText('Staff won’t see this change')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Then let Ben and Chloe know' })).toBeChecked();
  });

  test('opens a message for the two people', async () => {
    const { device } = await openOffSick(1);

    await pressButton('Give to Chloe');

    expect(device.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('22:00 – 06:00. Chloe is now working it. Ben is off.'),
    );
  });

  test('opens no message about a change that the server refuses', async () => {
    const { server, device } = await openOffSick(1);
    server.failNext('updateAssignments', { status: 409, code: 'stale_assignment' });

    await pressButton('Give to Chloe');

    expect(device.sharing.shareText).not.toHaveBeenCalled();
  });

  test('has no warning while a publish is left', async () => {
    await openOffSick(0);

    expect(screen.queryByText('Staff won’t see this change')).not.toBeOnTheScreen();
  });
});

describe('sick leave', () => {
  const SICK_LEAVE = { membershipId: 'B', startDate: FRIDAY, endDate: FRIDAY, type: 'sick' };

  test('is not recorded from "Find cover"', async () => {
    const { server } = await openFromCell();

    await pressButton('Give to Chloe');

    expect(server.data.leave).toEqual([]);
  });

  test('is recorded from "Off sick"', async () => {
    const { server } = await openFromCell({ action: 'Off sick' });

    await pressButton('Give to Chloe');

    expect(server.data.leave).toMatchObject([SICK_LEAVE]);
  });

  test('is not recorded once it is unticked', async () => {
    const { server } = await openFromCell({ action: 'Off sick' });

    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Give to Chloe');

    expect(server.data.leave).toEqual([]);
  });

  test('is recorded with the shift left open when nobody is free', async () => {
    const rows = { A: '----M', C: '----M', D: '----E' };
    const { server } = await openFromCell({ action: 'Off sick', rows });

    await pressButton('Record and leave open');

    expect(server.data.leave).toMatchObject([SICK_LEAVE]);
    expect(listHolderIds(server)).toEqual([]);
  });

  test('is not offered for a holder who is already on leave', async () => {
    await openFromCell({ leave: [buildLeave({ startDate: FRIDAY })] });

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  test('is not recorded beside the holder’s own request for it', async () => {
    const leave = [buildLeave({ ...SICK_LEAVE, status: 'requested' })];
    const { server } = await openFromCell({ action: 'Off sick', leave });

    await pressButton('Give to Chloe');

    expect(server.data.leave).toHaveLength(1);
  });

  test('that the holder has requested can be opened after saving', async () => {
    await openFromCell({ leave: [buildLeave({ ...SICK_LEAVE, status: 'requested' })] });
    await pressButton('Give to Chloe');

    await pressButton('Open request');

    expect(getCurrentRoute()).toMatchObject({ name: 'StaffDetail', params: { membershipId: 'B' } });
  });

  test('is deleted by the same Undo that returns the shift', async () => {
    const { server } = await openFromCell({ action: 'Off sick' });
    await pressButton('Give to Chloe');

    await pressButton('Undo');

    expect(server.data.leave).toEqual([]);
    expect(listHolderIds(server)).toEqual(['B']);
  });
});
