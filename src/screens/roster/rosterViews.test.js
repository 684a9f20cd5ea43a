import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  AMARA,
  buildLeave,
  buildMember,
  buildPublication,
  buildRoster,
  buildSnapshot,
  NIGHT,
} from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

async function renderView(name, data) {
  const { user } = await renderApp(data);
  await user.press(screen.getByLabelText(name));
}

async function swipeBy(translationX) {
  await act(async () => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX }]));
  await settleApp();
}

test('a month row reads each week as runs of shifts and leave', async () => {
  await renderView('Month', {
    rosters: [buildRoster({ weeks: 2, rows: { B: '--NNM' } })],
    leave: [buildLeave()],
  });

  expect(
    screen.getByLabelText(
      'Ben, 1 – 7 March: Monday, on annual leave; Wednesday to Thursday, Night; ' +
        'Friday, Morning, rest warning',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Ben, 8 – 14 March: no shifts')).toBeOnTheScreen();
});

test('a tap in the month opens that week', async () => {
  await renderView('Month', { rosters: [buildRoster({ weeks: 2, rows: { B: 'M-------NN' } })] });

  await pressButton('Ben, 8 – 14 March: Tuesday to Wednesday, Night');

  expect(screen.getByText('Week 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ben, Tuesday 9 March, Night')).toBeOnTheScreen();
});

test('the month’s cover names the days with gaps, and opens their week', async () => {
  await renderView('Month', {
    rosters: [buildRoster({ weeks: 2, rows: { B: 'NNNNNNNNN-NNNN' } })],
    shiftTypes: [{ ...NIGHT, requiredCounts: Array(7).fill(1) }],
  });

  await pressButton('Cover, 8 – 14 March, gaps on Wednesday');

  expect(screen.getByLabelText('Ben, Wednesday 10 March, no shift')).toBeOnTheScreen();
});

test('a name opens that person’s month', async () => {
  await renderApp({ rosters: [buildRoster({ rows: { B: 'MM' } })] });

  await pressButton('Ben Carter, 16 h');

  expect(await screen.findByText('Longest run')).toBeOnTheScreen();
});

async function addNightInMemberMonth() {
  const { user } = await renderApp({
    members: [AMARA, buildMember({ displayName: 'Ben Carter', weeklyHoursTarget: 16 })],
    rosters: [buildRoster({ rows: { B: 'M' } })],
  });
  await pressButton(/^Ben Carter, /);

  await pressButton(/^Wednesday /);
  await user.press(screen.getByRole('radio', { name: /^Night/ }));
  await pressButton('Save');
}

test('a shift added in a person’s month counts there', async () => {
  await addNightInMemberMonth();

  expect(screen.getByText('16 h of shifts, of 16 h')).toBeOnTheScreen();
});

test('a shift added in a person’s month shows in the grid', async () => {
  await addNightInMemberMonth();

  await pressButton('Back');

  expect(screen.getByLabelText('Ben, Wednesday 3 March, Night')).toBeOnTheScreen();
});

test('the month of 200 people renders one screen of rows', async () => {
  const members = Array.from({ length: 200 }, (_, index) => buildMember({ id: `P${index}` }));

  await renderView('Month', { rosters: [buildRoster({ weeks: 4 })], members });

  expect(screen.getAllByLabelText(/, 1 – 7 March: no shifts$/).length).toBeLessThan(40);
});

test('the switch shrinks to icons when the chips leave it no room', async () => {
  await renderApp({ rosters: [buildRoster({ weeks: 2 })] });
  expect(screen.getByText('Month')).toBeOnTheScreen();

  fireEvent(screen.getByText('Draft'), 'contentSizeChange', Dimensions.get('window').width - 120);

  expect(screen.queryByText('Month')).toBeNull();
  expect(screen.getByLabelText('Month')).toBeOnTheScreen();
});

test.each([
  [-80, 'Week 2 of 2'],
  [-30, 'Week 1 of 2'],
  [80, 'Week 1 of 2'],
])('a swipe of %d points from the first week shows %s', async (translationX, expectedText) => {
  await renderApp({ rosters: [buildRoster({ weeks: 2 })] });

  await swipeBy(translationX);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('staff see who is still on from the last night of the previous roster', async () => {
  const snapshot = buildSnapshot({ startDate: '2027-02-22', rows: { C: '------N' } });

  await renderView('Day', {
    role: 'staff',
    route: 'PublishedRosterTab',
    publications: [buildPublication({ rosterId: 'previous', snapshot }), buildPublication()],
  });

  expect(screen.getByText('Since yesterday, 22:00 – 06:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chloe Tan, On now')).toBeOnTheScreen();
});
