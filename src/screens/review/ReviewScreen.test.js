import { screen } from '@testing-library/react-native';

import {
  AMARA,
  BEN,
  buildLeave,
  buildMember,
  buildPublishedRoster,
  buildRoster,
  buildShiftRequest,
  buildShiftSummary,
  buildSnapshot,
  EVENING,
  MONDAY,
  MORNING,
  NIGHT,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { foregroundApp, getCurrentRoute, renderApp } from '../../../dev/testing/renderApp';
import { listDates } from '../../utils/time/dates';

const SATURDAY_COVER = { ...MORNING, requiredCounts: [0, 0, 0, 0, 0, 0, 2] };
const DAILY_COVER = { ...MORNING, requiredCounts: [1, 1, 1, 1, 1, 1, 1] };

function renderReview({ rows = { B: 'M' }, weeks, ...options } = {}) {
  return renderApp({
    route: 'Review',
    params: { rosterId: ROSTER_ID },
    rosters: [buildRoster({ rows, weeks })],
    ...options,
  });
}

test('counts hours, gaps, warnings and flagged people', async () => {
  await renderReview({ rows: { B: 'NNE' }, shiftTypes: [SATURDAY_COVER, EVENING, NIGHT] });

  for (const label of ['24 Hours', '2 Gaps', '1 Warning', '1 Flagged']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a refetch revalidates the cached history', async () => {
  const { services } = await renderReview();
  const getRosterHistory = jest.spyOn(services.api, 'getRosterHistory');

  await foregroundApp();

  expect(getRosterHistory).toHaveBeenCalledWith(
    ROSTER_ID,
    expect.objectContaining({ snapshots: [] }),
  );
});

test('loads on Retry after a failed request', async () => {
  const { user } = await renderReview({
    prepareServer: (server) =>
      server.failNext('getRosterChanges', { status: 500, code: 'internal_error' }),
  });

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No conflicts or gaps')).toBeOnTheScreen();
});

describe('when the history fails to load', () => {
  const prepareServer = (server) =>
    server.failNext('getRosterHistory', { status: 500, code: 'internal_error' });

  test('still allows publishing', async () => {
    await renderReview({ prepareServer });

    expect(screen.getByText(/^Couldn’t load the last 12 weeks/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });

  test('offers the last 12 weeks after Retry', async () => {
    const { user } = await renderReview({ prepareServer });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('radio', { name: 'With last 12 weeks' })).toBeOnTheScreen();
  });
});

describe('conflicts and gaps', () => {
  test('says when the roster has no shifts', async () => {
    await renderReview({ rows: {} });

    expect(screen.getByText('This roster has no shifts')).toBeOnTheScreen();
  });

  test('names both shifts of a rest warning', async () => {
    await renderReview({ rows: { B: '---NE' } });

    expect(screen.getByRole('button', { name: /Ben has 8 hours of rest/ })).toHaveTextContent(
      /Thu 4 Night, then Fri 5 Evening/,
    );
  });

  test('lists warnings in date order', async () => {
    await renderReview({ rows: { B: '---NE', C: 'NE' } });

    expect(screen.getAllByText(/hours of rest$/)[0]).toHaveTextContent(/^Chloe/);
  });

  test('opens the cell of a conflict in a later week', async () => {
    const { user } = await renderReview({ weeks: 2, rows: { B: '----------NE' } });

    await user.press(screen.getByRole('button', { name: /Ben has 8 hours of rest/ }));

    expect(await screen.findByText(/^Friday 12 March/)).toBeOnTheScreen();
  });

  test('opens the setting of a working rule', async () => {
    await renderReview({ rows: { B: 'NNNNN' } });

    await pressButton('Change this limit');

    expect(getCurrentRoute()).toMatchObject({
      name: 'WorkingRules',
      params: { setting: 'maxConsecutiveNights' },
    });
  });

  test('opens Find cover for a gap', async () => {
    const { user } = await renderReview({ shiftTypes: [SATURDAY_COVER] });

    await user.press(screen.getByRole('button', { name: /Morning needs 2 more/ }));

    expect(await screen.findByText('Find cover for Morning')).toBeOnTheScreen();
  });

  test('opens the person whose leave request covers a shift', async () => {
    const { user } = await renderReview({ leave: [buildLeave({ status: 'requested' })] });

    await user.press(screen.getByRole('button', { name: /Ben has asked for leave/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'StaffDetail', params: { membershipId: 'B' } });
  });

  test('asks to fix leave that was approved over a published shift', async () => {
    const rosters = [buildPublishedRoster({ rows: { B: 'M' } })];

    await renderReview({ rosters, leave: [buildLeave()] });

    expect(screen.getByText('Fix 1 shift during leave first')).toBeOnTheScreen();
  });

  test('counts the gaps before using the free publish', async () => {
    const { user } = await renderReview({ shiftTypes: [SATURDAY_COVER] });

    await user.press(screen.getByRole('button', { name: 'Publish' }));

    expect(screen.getByText(/^2 shifts are still unfilled/)).toBeOnTheScreen();
  });

  test('collapses many gaps without hiding a warning', async () => {
    await renderReview({ rows: { B: 'NE' }, shiftTypes: [DAILY_COVER, EVENING, NIGHT] });

    expect(screen.getAllByText('Morning needs 1 more')).toHaveLength(3);
    expect(screen.getByText('Ben has 8 hours of rest')).toBeOnTheScreen();
  });

  test('expands a collapsed list', async () => {
    const { user } = await renderReview({ rows: {}, shiftTypes: [DAILY_COVER] });

    await user.press(screen.getByRole('button', { name: 'Show 4 more' }));

    expect(screen.getAllByText('Morning needs 1 more')).toHaveLength(7);
  });
});

describe('fairness', () => {
  const SATURDAY_HISTORY = {
    startDate: '2026-12-07',
    endDate: '2027-02-28',
    snapshots: [buildSnapshot({ startDate: '2027-02-15', weeks: 2, rows: { B: '-----M------M' } })],
  };

  test('says why a count is flagged', async () => {
    await renderReview({ rows: { B: 'NNN' } });

    expect(screen.getByText('3 unpopular shifts; the average is 1')).toBeOnTheScreen();
  });

  async function applyNightExchange() {
    await renderReview({ rows: { B: '-NN' } });
    await pressButton(/^Even out Ben’s shifts/);
    await pressButton(/^Apply: Ben → Chloe/);
  }

  test('an exchange removes a flag', async () => {
    await applyNightExchange();

    expect(screen.getByLabelText('0 Flagged')).toBeOnTheScreen();
  });

  test('Undo after an exchange brings the flag back', async () => {
    await applyNightExchange();

    await pressButton('Undo');

    expect(screen.getByLabelText('1 Flagged')).toBeOnTheScreen();
  });

  test('explains hours that leave puts under target, and does not count them', async () => {
    await renderReview({
      rows: { B: '--MMM' },
      members: [AMARA, buildMember({ displayName: BEN.displayName, weeklyHoursTarget: 40 })],
      leave: [buildLeave({ endDate: '2027-03-02', hours: 16 })],
    });

    expect(
      screen.getByLabelText(
        /^Ben Carter, 24 of 40 h, 2 days’ leave, .*explained: Under by 16 h, all of it leave$/,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('0 Flagged')).toBeOnTheScreen();
  });

  test('points out a member whom only the last 12 weeks flag', async () => {
    await renderReview({ rows: { B: '-----M' }, rosterHistory: SATURDAY_HISTORY });

    expect(screen.getByText('Ben is flagged with the last 12 weeks')).toBeOnTheScreen();
  });

  test('adds published weeks to the counts', async () => {
    const { user } = await renderReview({ rows: { B: '-----M' }, rosterHistory: SATURDAY_HISTORY });

    await user.press(screen.getByRole('radio', { name: 'With last 12 weeks' }));

    expect(screen.getByText('3 weekend shifts; a fair share is 1')).toBeOnTheScreen();
  });

  test('says when there are no published weeks to add', async () => {
    const { user } = await renderReview();

    await user.press(screen.getByRole('radio', { name: 'With last 12 weeks' }));

    expect(screen.getByText(/^Nothing was published/)).toBeOnTheScreen();
  });

  describe('in a team of 200', () => {
    const nurses = Array.from({ length: 199 }, (_, index) =>
      buildMember({ id: `nurse-${index}`, displayName: `Nurse ${index}` }),
    );
    const options = { rows: { 'nurse-150': 'NN' }, members: [AMARA, ...nurses] };
    const getRows = () => screen.getAllByLabelText(/unpopular shift/);

    test('mounts only the first rows', async () => {
      await renderReview(options);

      expect(getRows().length).toBeLessThan(30);
    });

    test('lists flagged members first', async () => {
      await renderReview(options);

      expect(getRows()[0]).toHaveAccessibleName(/^Nurse 150,/);
    });
  });
});

describe('changes since the last version', () => {
  const [morning, evening] = [MORNING, EVENING].map(buildShiftSummary);

  function renderChanges(rosterChanges) {
    return renderReview({ rosters: [buildPublishedRoster({ status: 'draft' })], rosterChanges });
  }

  test.each([
    ['Morning added', { kind: 'added', after: morning }],
    ['Morning removed', { kind: 'removed', before: morning }],
    ['Morning is now Evening', { kind: 'replaced', before: morning, after: evening }],
    [
      'Morning is now 06:30 – 15:00',
      { kind: 'retimed', before: morning, after: { ...morning, start: '06:30' } },
    ],
    [
      'Morning is now Evening, 14:00 – 22:00',
      { kind: 'redefined', before: morning, after: evening },
    ],
  ])('lists "%s" under the person', async (expected, change) => {
    await renderChanges({ shiftChanges: [{ membershipId: 'B', date: MONDAY, ...change }] });

    expect(screen.getByText('Ben Carter')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("expands a person's long list", async () => {
    const { user } = await renderChanges({
      shiftChanges: listDates(MONDAY, 6).map((date) => ({
        kind: 'added',
        membershipId: 'B',
        date,
        after: morning,
      })),
    });

    await user.press(screen.getByText('and 3 more changes'));

    expect(screen.getAllByText('Morning added')).toHaveLength(6);
  });

  test('lists a new day note', async () => {
    await renderChanges({ dayNoteChanges: [{ date: MONDAY, before: '', after: 'Fire drill' }] });

    expect(screen.getByText('“Fire drill”')).toBeOnTheScreen();
  });

  test('lists a changed time zone', async () => {
    await renderChanges({ timeZoneChanged: true });

    expect(screen.getByText('Times are now in London time')).toBeOnTheScreen();
  });

  test('has no section before the first publish', async () => {
    await renderReview();

    expect(screen.queryByText(/^Changes since/)).not.toBeOnTheScreen();
  });
});

test('warns of a shift request that the publish would lapse', async () => {
  const lapseMember = { id: 'C', displayName: 'Chloe' };
  const request = buildShiftRequest({
    status: 'lapsed',
    lapseReason: 'shift_reassigned',
    lapseMember,
  });

  await renderReview({ lapsingShiftRequests: [request] });

  expect(screen.getByText(/offered a shift: Morning on Wed 3 March.*to Chloe/)).toBeOnTheScreen();
});
