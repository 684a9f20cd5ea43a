import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { getQueryKey } from '../../../services/queryClient';
import { useServices } from '../../../services/ServicesContext';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { useSelectedTeamStore } from '../../../stores/selectedTeamStore';
import { ErrorBoundary } from './ErrorBoundary';

const TEAMS_KEY = getQueryKey('teams');

async function retryAfterRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let queryClient;
  const Child = jest.fn(function FailingChild() {
    ({ queryClient } = useServices());
    throw new Error('render failed');
  });
  const { user } = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);
  queryClient.setQueryData(TEAMS_KEY, []);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  return queryClient;
}

test('mounts a child that threw again on Retry', async () => {
  await retryAfterRenderError();

  expect(screen.getByText('Recovered')).toBeVisible();
});

test('deselects the team on Retry', async () => {
  await retryAfterRenderError();

  expect(useSelectedTeamStore.getState().teamId).toBeNull();
});

test('discards cached data on Retry', async () => {
  const queryClient = await retryAfterRenderError();

  expect(queryClient.getQueryData(TEAMS_KEY)).toBeUndefined();
});

test('keeps cached data on Retry while offline', async () => {
  useConnectivityStore.setState({ isConnected: false });

  const queryClient = await retryAfterRenderError();

  expect(queryClient.getQueryData(TEAMS_KEY)).toEqual([]);
});
