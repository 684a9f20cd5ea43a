import { act, fireEvent, screen } from '@testing-library/react-native';

/** Chooses `time` in the native picker of the time field with `label`. */
export async function pickTime(user, label, time) {
  await user.press(screen.getByLabelText(new RegExp(`^${label}, `)));
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'valueChange', {}, new Date(`2027-03-01T${time}`)));
  // Android's dialog closes by itself; iOS shows a sheet with a button.
  const doneButton = screen.queryByLabelText('Done');
  if (doneButton) await user.press(doneButton);
}
