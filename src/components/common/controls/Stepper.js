import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../../constants/theme';
import { useChangeAnnouncement } from '../../../hooks/ui/useChangeAnnouncement';
import { IconButton } from './IconButton';

/** Steps an integer by 1. Its buttons are named "Decrease `label`" and "Increase `label`". */
export function Stepper({ label, value, valueText = value, minimum = 0, maximum, onValueChange }) {
  const { t } = useTranslation();
  useChangeAnnouncement(String(valueText));
  return (
    <View style={styles.stepper}>
      <IconButton
        tonal
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= minimum}
        onPress={() => onValueChange(value - 1)}
      />
      <Text variant="titleMedium" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        tonal
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= maximum}
        onPress={() => onValueChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { minWidth: SPACING.xl, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
