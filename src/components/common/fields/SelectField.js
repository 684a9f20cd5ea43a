import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SIZES, SPACING } from '../../../constants/theme';
import { FieldButton, FieldFrame } from './FieldFrame';
import { PickerSheet } from './PickerSheet';

/** A choice from `options`, a list of `{ value, label }`. On iOS it opens a wheel in a sheet. */
export function SelectField({ control, name, rules, label, options, hint, style }) {
  const { colors, fonts } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (value) => options.find((option) => option.value === value)?.label ?? value;
  const frameProps = { label, hint, style, formatValue, error: fieldState.error };
  const colorStyle = { color: colors.onSurface, backgroundColor: colors.surface };

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(field.value)}
      onValueChange={(_value, index) => field.onChange(options[index].value)}
      dropdownIconColor={colors.onSurfaceVariant}
      itemStyle={colorStyle}
      style={[styles.picker, fonts.bodyLarge, colorStyle]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') return <FieldFrame {...frameProps}>{picker}</FieldFrame>;

  return (
    <>
      <FieldButton
        {...frameProps}
        value={field.value}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={label} onDismiss={() => setIsOpen(false)}>
          {picker}
        </PickerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: SIZES.button, marginHorizontal: SPACING.md, borderWidth: 0 },
});
