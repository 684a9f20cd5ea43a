import { screen, within } from '@testing-library/react-native';

import { AMARA, BEN, MORNING, NIGHT } from '../../../dev/testing/builders';
import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

const NO_COVER = [0, 0, 0, 0, 0, 0, 0];

function renderEditor({ morningCounts = NO_COVER, ...options } = {}) {
  const shiftTypes = [
    { ...MORNING, requiredCounts: morningCounts },
    { ...NIGHT, requiredCounts: NO_COVER },
  ];
  return renderApp({ route: 'CoverEditor', shiftTypes, ...options });
}

function getMorningControl(label) {
  return within(screen.getByLabelText('Morning')).getByLabelText(label);
}

async function saveCover(user) {
  await user.press(screen.getByLabelText('Save'));
  await settleApp();
}

test('one tap raises every day, keeping the differences between days', async () => {
  const { user, server } = await renderEditor({ morningCounts: [0, 2, 2, 2, 2, 2, 1] });

  await user.press(getMorningControl('Increase people needed'));
  await saveCover(user);

  expect(server.data.shiftTypes[0].requiredCounts).toEqual([1, 3, 3, 3, 3, 3, 2]);
});

test('the stepper changes only the selected days', async () => {
  const { user, server } = await renderEditor();

  await user.press(getMorningControl('Saturday, nobody'));
  await user.press(getMorningControl('Sunday, nobody'));
  await user.press(getMorningControl('Increase people needed'));
  await saveCover(user);

  expect(server.data.shiftTypes[0].requiredCounts).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('sends only the shift types that changed', async () => {
  const { user, server } = await renderEditor();

  await user.press(getMorningControl('Increase people needed'));
  await saveCover(user);

  expect(server.getRequests('updateShiftType')).toHaveLength(1);
});

test('compares the hours to cover with the staff’s targets', async () => {
  const members = [
    { ...AMARA, weeklyHoursTarget: 20 },
    { ...BEN, weeklyHoursTarget: 37.5 },
  ];
  const { user } = await renderEditor({ members });

  await user.press(getMorningControl('Increase people needed'));

  expect(screen.getByText('56 h to cover · staff targets add up to 57.5 h')).toBeOnTheScreen();
});

test('Retry saves the counts after a server error', async () => {
  const { user, server } = await renderEditor();
  server.failNext('updateShiftType', { status: 500, code: 'internal_error' });
  await user.press(getMorningControl('Increase people needed'));
  await saveCover(user);

  await user.press(screen.getByText('Retry'));
  await settleApp();

  expect(server.data.shiftTypes[0].requiredCounts).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

test('leads to the ready-made shifts when the team has no shift types', async () => {
  const { user } = await renderEditor({ shiftTypes: [] });

  await user.press(screen.getByLabelText('Add shift types'));

  expect(getCurrentRoute().name).toBe('ReadyMadeShifts');
});
