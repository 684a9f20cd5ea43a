import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Stepper, SwitchRow } from '..';
import { renderComponent } from '../../../../dev/testing/renderComponent';

function CountStepper() {
  const [count, setCount] = useState(1);
  return <Stepper label="count" value={count} maximum={9} onValueChange={setCount} />;
}

// Testing Library also accepts `aria-label`, which React Native's Switch does not map.
test('SwitchRow labels the native switch', async () => {
  await renderComponent(<SwitchRow title="Unpopular" value={false} onValueChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Unpopular');
});

test('Stepper announces each value after the first', async () => {
  const { user } = await renderComponent(<CountStepper />);

  await user.press(screen.getByLabelText('Decrease count'));
  await user.press(screen.getByLabelText('Increase count'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['0'], ['1']]);
});
