import { screen, userEvent } from '@testing-library/react-native';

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
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const WEDNESDAY = '2027-03-03';
const [ben, chloe, dev] = [BEN, CHLOE, DEV].map(({ id, displayName }) => ({ id, displayName }));

describe('for staff', () => {
  /** The user is Ben. By default the request is Chloe's open offer of Wednesday's Morning. */
  function renderRequest(requestFields, rows = { C: '--M' }) {
    return renderApp({
      role: 'staff',
      route: 'Requests',
      publications: [buildPublication({ rows })],
      shiftRequests: [buildShiftRequest({ requester: chloe, ...requestFields })],
    });
  }

  test('a taken offer keeps its section, without its button', async () => {
    await renderRequest();

    await pressButton('Take shift');
    await pressButton('Take it');

    expect(screen.getByText('Offered by colleagues')).toBeOnTheScreen();
    expect(screen.getByText('Sent for approval')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for a manager')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take shift' })).toBeNull();
  });

  test('the taker can back out of an offer', async () => {
    await renderRequest({ colleague: ben, status: 'accepted' });

    await pressButton('Back out');
    await pressButton('Yes, back out');

    expect(screen.getByText('Open to colleagues again')).toBeOnTheScreen();
  });

  test('an offer that nobody can take says so', async () => {
    await renderRequest({ requester: ben, isNobodyFree: true });

    expect(
      screen.getByText('Nobody is free that day. Your manager has been told.'),
    ).toBeOnTheScreen();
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
      route: 'Requests',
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

      expect(screen.getByText('Chloe → You')).toBeOnTheScreen();
      expect(screen.getByText('You → Chloe')).toBeOnTheScreen();
      expect(screen.getByText(/^Fri 5 March.*Still yours for now$/)).toBeOnTheScreen();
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

  test('an approved request names the new holder and cannot be withdrawn', async () => {
    await renderRequest({ requester: ben, colleague: chloe, holder: chloe, status: 'completed' });

    expect(screen.getByText(/Went to Chloe$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  test('a lapsed request gives its reason and the holder', async () => {
    const lapse = { status: 'lapsed', lapseReason: 'member_left', lapseMember: dev };
    await renderRequest({ requester: ben, colleague: dev, holder: ben, ...lapse });

    expect(screen.getByText('Dev left the team')).toBeOnTheScreen();
    expect(screen.getByText(/Stayed with you$/)).toBeOnTheScreen();
  });

  describe('open shifts', () => {
    function renderOpenMornings(options) {
      const shiftTypes = [{ ...MORNING, requiredCounts: Array(7).fill(1) }, EVENING];
      const snapshot = buildSnapshot({ shiftTypes, rows: { B: '-E', C: '----MMM' } });
      return renderApp({
        role: 'staff',
        route: 'Requests',
        shiftTypes,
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

    test('go when their shift type is deleted', async () => {
      await renderOpenMornings({
        shiftTypes: [{ ...MORNING, requiredCounts: Array(7).fill(1), archived: true }],
      });

      expect(screen.getByText('No shift requests')).toBeOnTheScreen();
    });

    test('keep their row, and become the user’s request, when claimed', async () => {
      await renderOpenMornings();

      await pressButton('Claim Morning, Wednesday 3 March');

      expect(screen.getByText('Open shift → You')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Claimed .*Wednesday/ })).toBeDisabled();
    });
  });
});

describe('for a manager', () => {
  /** Dev has taken Chloe's Morning on Wednesday. `rows` is the working copy. */
  function renderTakenOffer({ rows = { C: '--M' }, ...options } = {}) {
    const changes = [
      { membershipId: 'C', date: WEDNESDAY, expectedShiftTypeId: 'M', shiftTypeId: null },
      { membershipId: 'D', date: WEDNESDAY, expectedShiftTypeId: null, shiftTypeId: 'M' },
    ];
    return renderApp({
      route: 'Requests',
      rosters: [buildPublishedRoster({ rows, status: 'draft' })],
      publications: [buildPublication({ rows: { C: '--M' } })],
      shiftRequests: [
        buildShiftRequest({ requester: chloe, colleague: dev, status: 'accepted', changes }),
      ],
      ...options,
    });
  }

  test('asks before an approval uses the free publish', async () => {
    await renderTakenOffer({ quota: buildQuota() });

    await pressButton('Approve and publish');
    await pressButton('Publish now');

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  test('a manager who took the offer can back out of it', async () => {
    const colleague = { id: 'A', displayName: 'Amara' };
    await renderTakenOffer({
      shiftRequests: [buildShiftRequest({ colleague, status: 'accepted' })],
    });

    expect(screen.getByRole('button', { name: 'Back out' })).toBeEnabled();
  });

  test('a warning is shown and still allows approval', async () => {
    await renderTakenOffer({ rows: { C: '--M', D: '-E' } });

    expect(screen.getByText('Dev has 9 hours of rest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve and publish' })).toBeEnabled();
  });

  test('the taker’s approved leave prevents approval', async () => {
    await renderTakenOffer({ leave: [buildLeave({ membershipId: 'D', startDate: WEDNESDAY })] });

    expect(screen.getByText('Dev: On annual leave')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve and publish' })).toBeDisabled();
  });

  test('a shift that the draft has given to someone else prevents approval', async () => {
    await renderTakenOffer({ rows: { B: '--M' } });

    expect(screen.getByText(/^It has Chloe off on Wed 3 March/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve and publish' })).toBeDisabled();
  });

  test('the taker’s leave request is a warning', async () => {
    const leave = [buildLeave({ membershipId: 'D', startDate: WEDNESDAY, status: 'requested' })];
    await renderTakenOffer({ leave });

    expect(screen.getByText(/^Dev .*leave/)).toBeOnTheScreen();
    expect(screen.queryByText('No conflicts or warnings')).toBeNull();
  });

  test('with no publish left, approval opens the payment sheet', async () => {
    const { server } = await renderTakenOffer({ quota: buildQuota({ usedCount: 1 }) });
    server.failNext('approveShiftRequests', { status: 402, code: 'quota_exceeded' });

    await pressButton('Approve and publish');

    expect(screen.getByText(/the next free publish is on 1 April/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  test('a request can be approved after an upgrade', async () => {
    const { server } = await renderTakenOffer({ quota: buildQuota({ usedCount: 1 }) });
    server.failNext('approveShiftRequests', { status: 402, code: 'quota_exceeded' });
    await pressButton('Approve and publish');
    await pressButton('Upgrade');

    await pressButton('Approve and publish');

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  describe('with two claims', () => {
    /** Ben has claimed Wednesday's Morning, and Dev the Morning of `secondDate`. */
    function renderClaims(secondDate) {
      const buildClaim = (requester, date) =>
        buildShiftRequest({
          id: requester.id,
          kind: 'claim',
          status: 'accepted',
          requester,
          date,
          changes: [
            { membershipId: requester.id, date, expectedShiftTypeId: null, shiftTypeId: 'M' },
          ],
        });
      return renderApp({
        route: 'Requests',
        quota: buildQuota({ limit: null }),
        shiftTypes: [{ ...MORNING, requiredCounts: Array(7).fill(1) }],
        rosters: [buildPublishedRoster()],
        publications: [buildPublication()],
        shiftRequests: [buildClaim(ben, WEDNESDAY), buildClaim(dev, secondDate)],
      });
    }

    function approveFirstRequest() {
      return userEvent.press(screen.getAllByRole('button', { name: 'Approve and publish' })[0]);
    }

    test('for one shift, one card lists both', async () => {
      await renderClaims(WEDNESDAY);

      expect(screen.getByText('2 people claimed this shift')).toBeOnTheScreen();
      expect(screen.getAllByRole('button', { name: 'Approve and publish' })).toHaveLength(2);
    });

    test('an approved card stays above the next one', async () => {
      await renderClaims('2027-03-04');

      await approveFirstRequest();
      await screen.findByText('Approved');

      const [firstAction, secondAction] = screen.getAllByText(/^(Approved|Approve and publish)$/);
      expect(firstAction).toHaveTextContent('Approved');
      expect(secondAction).toHaveTextContent('Approve and publish');
    });

    test('both can be approved at once', async () => {
      const { server } = await renderClaims('2027-03-04');

      await pressButton('Approve several');
      await pressButton('Approve and publish');

      expect(server.data.shiftRequests).toMatchObject(Array(2).fill({ status: 'completed' }));
    });
  });
});
