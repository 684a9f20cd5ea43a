import { screen, within } from '@testing-library/react-native';

import { AMARA, BEN, MORNING, NIGHT } from '../../../dev/testing/builders';
import { pressButton, pressInOrder } from '../../../dev/testing/interactions';
import { advanceTime, getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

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

  expect(server.getRequests('updateRequiredCounts')).toMatchObject([
    { body: { changes: [{ shiftTypeId: 'M' }] } },
  ]);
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
  server.failNext('updateRequiredCounts', { status: 500, code: 'internal_error' });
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

test('keeps another manager’s Saturday when Tuesday is saved', async () => {
  const { user, server } = await renderEditor();
  await user.press(getMorningControl('Tuesday, nobody'));
  await user.press(getMorningControl('Increase people needed'));
  server.data.shiftTypes[0].requiredCounts = [0, 0, 0, 0, 0, 0, 3];

  await saveCover(user);

  expect(server.data.shiftTypes[0].requiredCounts).toEqual([0, 0, 1, 0, 0, 0, 3]);
});

test('shows another manager’s count for a day that both changed', async () => {
  const { user, server } = await renderEditor();
  await user.press(getMorningControl('Increase people needed'));
  server.data.shiftTypes[0].requiredCounts = [0, 0, 0, 0, 0, 0, 3];

  await saveCover(user);

  expect(getMorningControl(/^Saturday, 1/)).toBeOnTheScreen();
  expect(screen.getByText('Changed to 3 on Saturday while you were editing.')).toBeOnTheScreen();
});

test('saves the other counts after reporting that a shift type was deleted', async () => {
  const { user, server } = await renderEditor();
  for (const button of screen.getAllByLabelText('Increase people needed')) await user.press(button);
  server.data.shiftTypes[1].archived = true;
  await saveCover(user);
  expect(screen.getByText(/^Someone else changed this first/)).toBeOnTheScreen();
  await advanceTime(1000);

  await saveCover(user);

  expect(server.data.shiftTypes[0].requiredCounts).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

test('offers no skills to a team that has none', async () => {
  await renderEditor();

  expect(screen.queryByText('Skills')).toBeNull();
});

test('saves “Only” and “At least” of a shift type', async () => {
  const skills = [
    { id: 'floor', name: 'Floor' },
    { id: 'keyholder', name: 'Keyholder' },
  ];
  const { user, server } = await renderEditor({ skills, morningCounts: [0, 2, 2, 2, 2, 2, 1] });

  await user.press(within(screen.getByLabelText('Morning')).getByText('Skills'));
  await pressInOrder(user, 'Only Floor');
  await pressButton('Increase Keyholder');
  await pressButton('Done');
  await saveCover(user);

  expect(server.data.shiftTypes[0]).toMatchObject({
    requiredSkillId: 'floor',
    skillMinimums: [{ skillId: 'keyholder', count: 1 }],
  });
});
