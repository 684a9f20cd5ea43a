import { screen } from '@testing-library/react-native';

import {
  buildLeave,
  buildPublication,
  buildPublishedRoster,
  buildQuota,
  buildRoster,
  ROSTER_ID,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import {
  foregroundApp,
  getCurrentRoute,
  openRoute,
  renderApp,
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

function listSentRevisions(server) {
  return server.getRequests('publishRoster').map(({ body }) => body.expectedRevision);
}

test('a first version without shifts cannot be published', async () => {
  await renderDraft({ rosters: [buildRoster()] });

  expect(screen.getByText('Add a shift before you publish')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

describe('on Pro', () => {
  test('publishes the revision on screen with one tap', async () => {
    const { server } = await renderDraft();

    await pressButton('Publish');

    expect(listSentRevisions(server)).toEqual([4]);
  });

  test('opens the acknowledgments of the new version', async () => {
    await renderDraft();

    await pressButton('Publish');

    expect(screen.getByText('1 – 7 March · version 1')).toBeOnTheScreen();
  });

  test('ignores a second tap while publishing', async () => {
    const { server } = await renderDraft();
    server.holdNextResponse('publishRoster');

    await pressButton('Publish');
    await pressButton('Publish');

    expect(listSentRevisions(server)).toHaveLength(1);
  });

  test('says when the push failed', async () => {
    await renderDraft({ pushFailed: true });

    await pressButton('Publish');

    expect(screen.getByText('Published, but staff weren’t notified')).toBeOnTheScreen();
  });
});

describe('on the free plan', () => {
  test('shows the remaining quota', async () => {
    await renderDraft({ quota: buildQuota() });

    expect(screen.getByText('1 free publish left this month')).toBeOnTheScreen();
  });

  test('publishes nothing when the confirmation is cancelled', async () => {
    const { server } = await renderDraft({ quota: buildQuota() });

    await pressButton('Publish');
    await pressButton('Cancel');

    expect(listSentRevisions(server)).toEqual([]);
  });

  test('confirms the reviewed revision, not one that was fetched behind the dialog', async () => {
    const { server } = await renderDraft({ quota: buildQuota() });
    await pressButton('Publish');
    server.data.rosters[0].revision = 5;
    await foregroundApp();

    await pressButton('Publish now');

    expect(listSentRevisions(server)).toEqual([4]);
  });

  test('opens the upgrade prompt when the quota is used', async () => {
    await renderDraft({ quota: buildQuota({ usedCount: 1 }) });

    await pressButton('Publish');

    expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  });

  test('opens the upgrade prompt when the server refuses with quota_exceeded', async () => {
    const { server } = await renderDraft();
    server.failNext('publishRoster', { status: 402, code: 'quota_exceeded' });

    await pressButton('Publish');

    expect(screen.getByText(UPGRADE_REASON)).toBeOnTheScreen();
  });
});

describe('an outdated revision', () => {
  async function publishOutdatedRevision() {
    const { server } = await renderDraft();
    server.data.rosters[0].revision = 5;
    server.failNext('publishRoster', { status: 409, code: 'stale_revision' });
    await pressButton('Publish');
    return { server };
  }

  test('is explained beside Publish', async () => {
    await publishOutdatedRevision();

    expect(screen.getByText('Not published: the roster has changed')).toBeOnTheScreen();
  });

  test('is replaced by the current one for the next attempt', async () => {
    const { server } = await publishOutdatedRevision();

    await pressButton('Publish');

    expect(listSentRevisions(server)).toEqual([4, 5]);
  });
});

describe('a pending batch', () => {
  async function editThenReview(prepareServer) {
    const { server } = await renderDraft({ route: 'RosterTab', prepareServer });
    await pressButton('Ben, Monday 1 March, Morning');
    await pressButton('Find cover');
    await pressButton('Give to Chloe');
    await openRoute('Review', { rosterId: ROSTER_ID });
    return { server };
  }

  test('disables Publish', async () => {
    await editThenReview((server) => server.holdNextResponse('updateAssignments'));

    expect(screen.getByText('Saving your changes…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('that failed is retried before its revision is published', async () => {
    const { server } = await editThenReview((api) =>
      api.failNext('updateAssignments', { status: 500, code: 'internal_error' }),
    );

    await pressButton('Save again');
    await pressButton('Publish');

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
  await renderDraft({
    rosters: [buildPublishedRoster()],
    publications: [buildPublication()],
  });

  await pressButton('Acknowledgments');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Acknowledgments',
    params: { publicationId: 'march-v1' },
  });
});
