import { screen } from '@testing-library/react-native';

import {
  buildLeave,
  buildPublication,
  buildPublishedRoster,
  parseRows,
} from '../../../../dev/testing/builders';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openDialog({ draftRows, publishedRows, ...options }) {
  const app = await renderApp({
    rosters: [buildPublishedRoster({ status: 'draft', rows: draftRows })],
    publications: [buildPublication({ rows: publishedRows })],
    ...options,
  });
  await pressButton('More options');
  await pressButton('Discard changes');
  return app;
}

test('returns to the published version', async () => {
  const { server } = await openDialog({
    draftRows: { B: 'E', C: 'N' },
    publishedRows: { B: 'MM' },
  });

  await pressButton('Discard');

  expect(new Set(server.data.rosters[0].assignments)).toEqual(new Set(parseRows({ B: 'MM' })));
});

test('has nothing to discard once another manager has published', async () => {
  const { server } = await openDialog({ draftRows: { B: 'MM' }, publishedRows: { B: 'M' } });
  server.failNext('updateAssignments', { status: 409, code: 'outdated_publication' });

  await pressButton('Discard');

  expect(server.getRequests('updateAssignments')[0].body.expectedVersion).toBe(1);
  expect(screen.getByText(/^Nothing to discard/)).toBeOnTheScreen();
});

test('says before and after that a sick member’s shift is left with nobody', async () => {
  await openDialog({
    draftRows: { C: 'N' },
    publishedRows: { B: 'N' },
    leave: [buildLeave({ type: 'sick' })],
  });
  expect(screen.getByText(/will have nobody in Ben’s place. Ben is on leave/)).toBeOnTheScreen();

  await pressButton('Discard');

  expect(screen.getByText(/Night on Mon 1 Mar.* now has nobody in Ben’s place/)).toBeOnTheScreen();
});
