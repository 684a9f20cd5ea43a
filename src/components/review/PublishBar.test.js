import { screen } from '@testing-library/react-native';

import {
  buildLeave,
  buildPublication,
  buildPublishedRoster,
  buildQuota,
  buildRoster,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import {
  foregroundApp,
  getCurrentRoute,
  openRoute,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';

const UPGRADE_REASON = /^This month’s free publish is used/;

function renderDraft(options) {
  return renderApp({
    route: 'Review',
    params: { rosterId: ROSTER_ID },
    rosters: [buildRoster({ rows: { B: 'M' }, revision: 4 })],
    quota: buildQuota({ limit: null }),
    ...options,
  });
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await settleApp();
}

function listSentRevisions(server) {
  return server.getRequests('publishRoster').map(({ body }) => body.expectedRevision);
}

describe('on Pro', () => {
  test('publishes the revision on screen with one tap', async () => {
    const { user, server } = await renderDraft();

    await pressButton(user, 'Publish');

    expect(listSentRevisions(server)).toEqual([4]);
  });

  test('opens the acknowledgments of the new version', async () => {
    const { user } = await renderDraft();

    await pressButton(user, 'Publish');

    expect(screen.getByText('1 – 7 March · version 1')).toBeOnTheScreen();
  });

  test('ignores a second tap while publishing', async () => {
    const { user, server } = await renderDraft();
    server.holdNextReply('publishRoster');

    await pressButton(user, 'Publish');
    await pressButton(user, 'Publish');

    expect(listSentRevisions(server)).toHaveLength(1);
  });

  test('says when the push failed', async () => {
    const { user } = await renderDraft({ pushFailed: true });

    await pressButton(user, 'Publish');

    expect(screen.getByText('Published, but staff weren’t notified')).toBeOnTheScreen();
  });
});

describe('on the free plan', () => {
  test('shows the remaining quota', async () => {
    await renderDraft({ quota: buildQuota() });

    expect(screen.getByText('1 free publish left this month')).toBeOnTheScreen();
  });

  test('publishes nothing when the confirmation is cancelled', async () => {
    const { user, server } = await renderDraft({ quota: buildQuota() });

    await pressButton(user, 'Publish');
    await pressButton(user, 'Cancel');

    expect(listSentRevisions(server)).toEqual([]);
  });

  test('confirms the reviewed revision, not one that was fetched behind the dialog', async () => {
    const { user, server } = await renderDraft({ quota: buildQuota() });
    await pressButton(user, 'Publish');
    server.data.rosters[0].revision = 5;
    await foregroundApp();

    await pressButton(user, 'Publish now');

    expect(listSentRevisions(server)).toEqual([4]);
  });

  test('opens the upgrade prompt when the quota is used', async () => {
    const { user } = await renderDraft({ quota: buildQuota({ usedCount: 1 }) });

    await pressButton(user, 'Publish');

    expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  });

  test('opens the upgrade prompt when the server refuses with quota_exceeded', async () => {
    const { user, server } = await renderDraft();
    server.failNext('publishRoster', { status: 402, code: 'quota_exceeded' });

    await pressButton(user, 'Publish');

    expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  });
});

describe('an outdated revision', () => {
  async function publishOutdatedRevision() {
    const { user, server } = await renderDraft();
    server.data.rosters[0].revision = 5;
    server.failNext('publishRoster', { status: 409, code: 'stale_revision' });
    await pressButton(user, 'Publish');
    return { user, server };
  }

  test('is explained beside Publish', async () => {
    await publishOutdatedRevision();

    expect(screen.getByText('Not published: the roster has changed')).toBeOnTheScreen();
  });

  test('is replaced by the current one for the next attempt', async () => {
    const { user, server } = await publishOutdatedRevision();

    await pressButton(user, 'Publish');

    expect(listSentRevisions(server)).toEqual([4, 5]);
  });
});

describe('a pending batch', () => {
  async function editThenReview(prepareServer) {
    const { user, server } = await renderDraft({ route: 'RosterTab', prepareServer });
    await pressButton(user, 'Ben, Monday 1 March, Morning');
    await pressButton(user, 'Find cover');
    await pressButton(user, 'Give to Chloe');
    await openRoute('Review', { rosterId: ROSTER_ID });
    return { user, server };
  }

  test('disables Publish', async () => {
    await editThenReview((server) => server.holdNextReply('updateAssignments'));

    expect(screen.getByText('Saving your changes…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('that failed is retried before its revision is published', async () => {
    const { user, server } = await editThenReview((api) =>
      api.failNext('updateAssignments', { status: 500, code: 'internal_error' }),
    );

    await pressButton(user, 'Save again');
    await pressButton(user, 'Publish');

    expect(listSentRevisions(server)).toEqual([5]);
  });
});

test('disables Publish while a shift falls on approved leave', async () => {
  await renderDraft({ leave: [buildLeave()] });

  expect(screen.getByText('Fix 1 shift during leave first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('disables Publish while offline', async () => {
  const { server } = await renderDraft();

  server.setReachable(false);
  await foregroundApp();

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('leads to the acknowledgments when there is nothing new to publish', async () => {
  const { user } = await renderDraft({
    rosters: [buildPublishedRoster()],
    publications: [buildPublication()],
  });

  await pressButton(user, 'Acknowledgments');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Acknowledgments',
    params: { publicationId: 'march-v1' },
  });
});
