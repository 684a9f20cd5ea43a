import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { OverflowMenu } from './OverflowMenu';

test('closes and runs the chosen action', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(
    <OverflowMenu items={[false, { title: 'Clear week', onPress }]} />,
  );
  await user.press(screen.getByRole('button', { name: 'More options' }));

  await user.press(await screen.findByRole('button', { name: 'Clear week' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Clear week')).toBeNull();
});
