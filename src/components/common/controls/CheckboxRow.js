import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { SIZES, SPACING } from '../../../constants/theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

export function CheckboxRow({ label, value, onValueChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={value ? 'primary' : 'muted'}
      />
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  label: { flex: 1 },
});
