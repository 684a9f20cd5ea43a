import { format } from 'date-fns/format';
import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { parseDate, toDateString } from '../../../utils/time/dates';
import { useServices } from '../../../services/ServicesContext';
import { formatFullDate, WEEKDAYS_FROM_MONDAY } from '../../../utils/format/formatDates';
import { FieldButton } from './FieldFrame';
import { PickerSheet } from './PickerSheet';

/** How each picker mode is shown on iOS, and converted between the form's string and a `Date`. */
const MODES = {
  date: { icon: 'calendar', display: 'inline', parse: parseDate, serialize: toDateString },
  time: {
    icon: 'clock-outline',
    display: 'spinner',
    // The date is one without a clock change, so that every time exists on it.
    parse: (time) => new Date(`2024-01-10T${time}:00`),
    serialize: (date) => format(date, 'HH:mm'),
  },
};

function PickerField({
  mode,
  control,
  name,
  rules,
  label,
  hint,
  style,
  formatValue,
  pickerProps,
  isInitiallyOpen = false,
}) {
  const { DateTimePicker } = useServices();
  const theme = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { icon, display, parse, serialize } = MODES[mode];
  const isDialog = Platform.OS === 'android';

  // Android reopens its dialog whenever one of these callbacks changes identity.
  const handleDismiss = useCallback(() => setIsOpen(false), []);
  const handleValueChange = useCallback(
    (_event, date) => {
      if (isDialog) setIsOpen(false);
      onChange(serialize(date));
    },
    [isDialog, onChange, serialize],
  );
  const sharedProps = {
    ...pickerProps,
    mode,
    value: parse(value),
    onValueChange: handleValueChange,
  };

  return (
    <>
      <FieldButton
        label={label}
        icon={icon}
        value={value}
        formatValue={formatValue}
        error={error}
        hint={hint}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isDialog && <DateTimePicker {...sharedProps} onDismiss={handleDismiss} />}
      {isOpen && !isDialog && (
        <PickerSheet title={label} onDismiss={handleDismiss}>
          <DateTimePicker
            {...sharedProps}
            display={display}
            accentColor={theme.colors.primary}
            themeVariant={theme.dark ? 'dark' : 'light'}
            style={styles.inlinePicker}
          />
        </PickerSheet>
      )}
    </>
  );
}

/** A field whose form value, like `minimumDate`, is a `YYYY-MM-DD` string. */
export function DateField({ minimumDate, ...fieldProps }) {
  const pickerProps = {
    firstDayOfWeek: WEEKDAYS_FROM_MONDAY[0],
    minimumDate: minimumDate && parseDate(minimumDate),
  };
  return (
    <PickerField
      mode="date"
      formatValue={formatFullDate}
      pickerProps={pickerProps}
      {...fieldProps}
    />
  );
}

/** A field whose form value is an `HH:mm` string. */
export function TimeField(fieldProps) {
  const { is24Hour, formatTime } = useTimeFormat();
  // Android reads `is24Hour`; iOS takes its clock from the locale.
  const pickerProps = { is24Hour, locale: is24Hour ? 'en-GB' : 'en-US' };
  return (
    <PickerField mode="time" formatValue={formatTime} pickerProps={pickerProps} {...fieldProps} />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
