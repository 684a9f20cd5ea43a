import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { Button } from './Button';

test('ignores a tap while it shows progress', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(
    <Button loading onPress={onPress}>
      Save
    </Button>,
  );

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([true, false])(
  'offline, is disabled only if requiresConnection (%s)',
  async (requiresConnection) => {
    await renderComponent(<Button requiresConnection={requiresConnection}>Save</Button>);

    await act(async () => useConnectivityStore.setState({ isConnected: false }));

    expect(
      screen.getByRole('button', { name: 'Save', disabled: requiresConnection }),
    ).toBeVisible();
  },
);
