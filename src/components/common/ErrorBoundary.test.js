import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { ErrorBoundary } from './ErrorBoundary';

test('mounts a child that threw again on Retry', async () => {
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

  expect(screen.getByText('Recovered')).toBeVisible();
});
