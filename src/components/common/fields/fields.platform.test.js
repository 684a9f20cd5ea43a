import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFormControl, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { CodeField, DateField, DecimalField, SelectField, TimeField, WeekdaysField } from '..';

async function renderField(Field, value, props) {
  const { formControl, getValues } = createFormControl({
    mode: 'onChange',
    defaultValues: { value },
  });
  function Form() {
    const { control } = useForm({ formControl });
    return <Field control={control} name="value" label="Field" {...props} />;
  }
  const { user } = await renderComponent(<Form />);
  return { user, getValue: () => getValues('value') };
}

async function openDateTimePicker(user) {
  await user.press(screen.getByRole('button', { name: /^Field/ }));
  return screen.findByTestId('date-time-picker');
}

test.each([
  ['004 217', '004217'],
  ['k7m-4qx', 'K7M4QX'],
  ['Join CLINIC on Evenrota. Enter the code K7M4QX.', 'K7M4QX'],
  ['Your sign-in code is 004217. It expires in 10 minutes.', '004217'],
])('CodeField extracts the code from "%s"', async (text, expected) => {
  const { user, getValue } = await renderField(CodeField, '');

  await user.paste(screen.getByLabelText('Field'), text);

  expect(getValue()).toBe(expected);
});

describe('DecimalField', () => {
  test('stores a decimal comma as a number', async () => {
    const { user, getValue } = await renderField(DecimalField, 0, { maximum: 168 });

    await user.type(screen.getByLabelText('Field'), '37,5');

    expect(getValue()).toBe(37.5);
  });

  test.each(['169', 'forty'])('names the range for "%s"', async (text) => {
    const { user } = await renderField(DecimalField, 40, { maximum: 168 });

    await user.paste(screen.getByLabelText('Field'), text);

    expect(await screen.findByText('Enter a number from 0 to 168.')).toBeVisible();
  });
});

test('DateField stores the calendar date of a late evening', async () => {
  const { user, getValue } = await renderField(DateField, '2027-03-01');

  await fireEventAsync(
    await openDateTimePicker(user),
    'valueChange',
    {},
    new Date(2027, 1, 10, 23, 30),
  );

  expect(getValue()).toBe('2027-02-10');
});

test('TimeField stores the picked time as HH:mm', async () => {
  const { user, getValue } = await renderField(TimeField, '22:00');

  await fireEventAsync(
    await openDateTimePicker(user),
    'valueChange',
    {},
    new Date(2027, 2, 1, 6, 5),
  );

  expect(getValue()).toBe('06:05');
});

test('a pick closes the Android dialog, and leaves the iOS wheel open', async () => {
  const { user } = await renderField(TimeField, '22:00');

  await fireEventAsync(await openDateTimePicker(user), 'valueChange', {}, new Date());

  expect(screen.queryAllByTestId('date-time-picker')).toHaveLength(
    Platform.select({ android: 0, ios: 1 }),
  );
});

test('SelectField stores the value of an option with its own type', async () => {
  const options = [
    { value: 1, label: '1 week' },
    { value: 2, label: '2 weeks' },
  ];
  const { user, getValue } = await renderField(SelectField, 1, { options });
  if (Platform.OS === 'ios')
    await user.press(screen.getByRole('button', { name: 'Field, 1 week' }));

  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', '2', 1);

  expect(getValue()).toBe(2);
});

test.each([
  ['Sunday', [0, 1, 2]],
  ['Monday', [2]],
])('WeekdaysField toggles %s', async (name, expected) => {
  const { user, getValue } = await renderField(WeekdaysField, [1, 2]);

  await user.press(screen.getByRole('checkbox', { name }));

  expect(getValue()).toEqual(expected);
});
