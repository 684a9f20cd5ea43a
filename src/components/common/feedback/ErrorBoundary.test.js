import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { useSelectedTeamStore } from '../../../stores/selectedTeamStore';
import { ErrorBoundary } from './ErrorBoundary';

async function retryAfterRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  const { user } = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
}

test('mounts a child that threw again on Retry', async () => {
  await retryAfterRenderError();

  expect(screen.getByText('Recovered')).toBeVisible();
});

test('deselects the team on Retry', async () => {
  await retryAfterRenderError();

  expect(useSelectedTeamStore.getState().teamId).toBeNull();
});
