import { screen } from '@testing-library/react-native';

import { buildLeave } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, settleApp } from '../../../dev/testing/renderApp';

function renderRequests(...dates) {
  const leave = dates.map((date) =>
    buildLeave({ id: date, startDate: date, endDate: date, status: 'requested' }),
  );
  return renderApp({ route: 'Requests', leave });
}

test.each([
  ['upcoming', '2027-03-10'],
  ['past', '2027-02-10'],
])('the approved card of %s leave stays above the next request', async (_, date) => {
  const { user } = await renderRequests(date, '2027-03-20');

  await user.press(screen.getAllByLabelText('Approve')[0]);
  await settleApp();

  const labels = screen.getAllByText(/^Approved?$/).map(({ props }) => props.children);
  expect(labels).toEqual(['Approved', 'Approve']);
});

test('Decline on an old card keeps another manager’s approval, and says so', async () => {
  const { server } = await renderRequests('2027-03-10');
  server.data.leave[0].status = 'approved';

  await pressButton('Decline');

  expect(server.data.leave[0].status).toBe('approved');
  expect(screen.getByText('Another manager has already answered this request.')).toBeOnTheScreen();
});

test('Approve does not apply to dates that the card did not show', async () => {
  const { server } = await renderRequests('2027-03-10');
  server.data.leave[0].endDate = '2027-03-19';

  await pressButton('Approve');

  expect(server.data.leave[0].status).toBe('requested');
  expect(screen.getByText(/^10 – 19 March/)).toBeOnTheScreen();
});

test('says who else is off, and how many days are booked', async () => {
  const leave = [
    buildLeave({ startDate: '2027-03-10', status: 'requested' }),
    buildLeave({ id: 'colleague', membershipId: 'C', startDate: '2027-03-10' }),
    buildLeave({ id: 'earlier', startDate: '2027-01-04', endDate: '2027-01-10' }),
  ];

  await renderApp({ route: 'Requests', leave });

  expect(screen.getByText('Chloe is off then')).toBeOnTheScreen();
  expect(screen.getByText('5 working days booked this year')).toBeOnTheScreen();
});
