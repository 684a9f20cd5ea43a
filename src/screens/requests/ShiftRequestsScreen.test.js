import { screen } from '@testing-library/react-native';

import {
  BEN,
  buildLeave,
  buildPublication,
  buildPublishedRoster,
  buildQuota,
  buildShiftRequest,
  buildShiftSummary,
  buildSnapshot,
  buildTeam,
  CHLOE,
  DEV,
  EVENING,
  MORNING,
  parseRows,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';

const WEDNESDAY = '2027-03-03';
const [ben, chloe, dev] = [BEN, CHLOE, DEV].map(({ id, displayName }) => ({ id, displayName }));

describe('for staff', () => {
  /** The user is Ben. By default the request is Chloe's open offer of Wednesday's Morning. */
  function renderRequest(requestFields, rows = { C: '--M' }) {
    return renderApp({
      role: 'staff',
      route: 'ShiftRequests',
      publications: [buildPublication({ rows })],
      shiftRequests: [buildShiftRequest({ requester: chloe, ...requestFields })],
    });
  }

  test('a taken offer is still held by its owner', async () => {
    await renderRequest();

    await pressButton('Take shift');
    await pressButton('Take it');

    expect(screen.getByText('Held by Chloe · would go to you')).toBeOnTheScreen();
  });

  test('an offer warns when it would leave the user too little rest', async () => {
    await renderRequest({}, { B: '-E', C: '--M' });

    expect(screen.getByText('Only 9 hours of rest')).toBeOnTheScreen();
  });

  test.each([
    ['--E', 'Overlaps your shift at Cafe'],
    ['-E', 'Only 9 hours of rest, counting Cafe'],
  ])('with the row %s in another team, an offer warns "%s"', async (row, expected) => {
    const membership = { membershipId: 'B', role: 'staff' };
    await renderApp({
      role: 'staff',
      route: 'ShiftRequests',
      teams: [buildTeam(membership), buildTeam({ id: 'cafe', name: 'Cafe', ...membership })],
      publications: [
        buildPublication({ rows: { C: '--M' } }),
        buildPublication({ rosterId: 'cafe', teamId: 'cafe', rows: { B: row } }),
      ],
      shiftRequests: [buildShiftRequest({ requester: chloe })],
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('an offer cannot be taken on a day that the user works', async () => {
    await renderRequest({}, { B: '--E', C: '--M' });

    expect(screen.getByText('You already work that day.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take shift' })).toBeNull();
  });

  describe('a colleague’s swap', () => {
    const swap = {
      kind: 'swap',
      colleague: ben,
      swapDate: '2027-03-05',
      swapShift: buildShiftSummary(EVENING),
    };

    test('names the holder of each shift', async () => {
      await renderRequest(swap);

      expect(screen.getByText('Held by Chloe · would go to you')).toBeOnTheScreen();
      expect(screen.getByText('Held by you · would go to Chloe')).toBeOnTheScreen();
    });

    test('has no rest warning against the shift that the user gives up', async () => {
      await renderRequest({ ...swap, swapDate: '2027-03-02' }, { B: '-E', C: '--M' });

      expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
      expect(screen.queryByText(/of rest$/)).toBeNull();
    });

    test('can be declined', async () => {
      await renderRequest(swap);

      await pressButton('Decline');
      await pressButton('Decline it');

      expect(screen.getByText('Declined')).toBeOnTheScreen();
    });
  });

  test('the user’s own request can be withdrawn', async () => {
    await renderRequest({ requester: ben });

    await pressButton('Withdraw');
    await pressButton('Withdraw it');

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });

  test('an approved request can no longer be withdrawn', async () => {
    await renderRequest({ requester: ben, colleague: chloe, status: 'approved' });

    expect(screen.getByText('Held by you · will go to Chloe')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  test('a completed request names the new holder', async () => {
    await renderRequest({ colleague: ben, status: 'completed' }, { B: '--M' });

    expect(screen.getByText('Held by you')).toBeOnTheScreen();
  });

  describe('open shifts', () => {
    function renderOpenMornings(options) {
      const shiftTypes = [{ ...MORNING, requiredCounts: Array(7).fill(1) }, EVENING];
      const snapshot = buildSnapshot({ shiftTypes, rows: { B: '-E', C: '----MMM' } });
      return renderApp({
        role: 'staff',
        route: 'ShiftRequests',
        publications: [buildPublication({ snapshot })],
        ...options,
      });
    }

    test('exclude those that have started or fall on the user’s shifts or leave', async () => {
      await renderOpenMornings({
        now: '2027-03-01T07:00:00Z',
        leave: [buildLeave({ startDate: '2027-03-04' })],
      });

      expect(screen.getByRole('button', { name: /^Claim/ })).toHaveAccessibleName(
        'Claim Morning, Wednesday 3 March',
      );
    });

    test('become the user’s request when claimed', async () => {
      await renderOpenMornings();

      await pressButton('Claim Morning, Wednesday 3 March');

      expect(screen.getByText('Unfilled · would go to you')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Claim .*Wednesday/ })).toBeNull();
    });
  });
});

describe('for a manager', () => {
  /** Dev has taken Chloe's Morning on Wednesday. `rows` is the working copy. */
  function renderTakenOffer({ rows = { C: '--M' }, status = 'accepted', ...options } = {}) {
    const changes = [
      { membershipId: 'C', date: WEDNESDAY, expectedShiftTypeId: 'M', shiftTypeId: null },
      { membershipId: 'D', date: WEDNESDAY, expectedShiftTypeId: null, shiftTypeId: 'M' },
    ];
    return renderApp({
      route: 'ShiftRequests',
      rosters: [buildPublishedRoster({ rows })],
      publications: [buildPublication({ rows: { C: '--M' } })],
      shiftRequests: [buildShiftRequest({ requester: chloe, colleague: dev, status, changes })],
      ...options,
    });
  }

  test('approval leads on to Review', async () => {
    const { server } = await renderTakenOffer();
    server.data.rosters[0].assignments = parseRows({ D: '--M' }, '2027-03-01');

    await pressButton('Approve');
    await pressButton('Review and publish');

    expect(getCurrentRoute()).toMatchObject({ name: 'Review', params: { rosterId: ROSTER_ID } });
  });

  test('a warning is shown and still allows approval', async () => {
    await renderTakenOffer({ rows: { C: '--M', D: '-E' } });

    expect(screen.getByText('Dev: Only 9 hours of rest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve anyway' })).toBeEnabled();
  });

  test('the taker’s approved leave prevents approval', async () => {
    await renderTakenOffer({ leave: [buildLeave({ membershipId: 'D', startDate: WEDNESDAY })] });

    expect(screen.getByText('Dev: On annual leave')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('a shift that the draft has given to someone else prevents approval', async () => {
    await renderTakenOffer({ rows: { B: '--M' } });

    expect(screen.getByText('Your draft has changed this shift')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('with no publish left, says so before approval', async () => {
    await renderTakenOffer({ quota: buildQuota({ usedCount: 1 }) });

    expect(screen.getByText(/comes before your next free publish, on 1 April/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve anyway' })).toBeEnabled();
  });

  test('with no publish left, a shift after the reset only has to wait', async () => {
    await renderTakenOffer({
      now: '2027-02-25T12:00:00Z',
      quota: buildQuota({ usedCount: 1, month: '2027-02', resetsOn: '2027-03-01' }),
    });

    expect(screen.getByText(/can’t take effect until 1 March/)).toBeOnTheScreen();
  });

  test('an upgrade removes the note about publishes', async () => {
    await renderTakenOffer({ quota: buildQuota({ usedCount: 1 }) });

    await pressButton('Upgrade');
    await pressButton('Upgrade');

    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
    expect(screen.queryByText('No publish left this month')).toBeNull();
  });

  test('an approved request that has left the draft can be declined', async () => {
    await renderTakenOffer({ status: 'approved' });

    expect(screen.getByText('No longer in your draft')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeEnabled();
  });
});
