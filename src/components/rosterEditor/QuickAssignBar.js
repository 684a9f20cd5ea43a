import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { ShiftIcon, ToneText, Touchable } from '../common';

function ShiftOption({ label, isSelected, onPress, children }) {
  const { colors } = useTheme();
  const borderWidth = isSelected ? SIZES.selectedBorder : 1;
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { borderWidth, borderColor, padding: SPACING.sm - borderWidth }]}
    >
      {children}
      <Text variant="labelMedium" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Chooses what a tap on a cell assigns. A `selectedShiftType` of null clears the cell. */
export function QuickAssignBar({ shiftTypes, selectedShiftType, onSelect }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ToneText variant="bodyMedium" numberOfLines={1} style={styles.hint}>
        {selectedShiftType
          ? t('roster.quickAssign.give', { name: selectedShiftType.name })
          : t('roster.quickAssign.clearCells')}
      </ToneText>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.options}
      >
        {shiftTypes.map((shiftType) => (
          <ShiftOption
            key={shiftType.id}
            label={shiftType.name}
            isSelected={shiftType.id === selectedShiftType?.id}
            onPress={() => onSelect(shiftType)}
          >
            <ShiftIcon shiftType={shiftType} />
          </ShiftOption>
        ))}
        <ShiftOption
          label={t('roster.assign.clear')}
          isSelected={!selectedShiftType}
          onPress={() => onSelect(null)}
        >
          <ShiftIcon icon="eraser" />
        </ShiftOption>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  hint: { textAlign: 'center' },
  scrollView: { marginHorizontal: -SPACING.lg },
  options: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  option: {
    flexGrow: 1,
    minWidth: 72,
    maxWidth: 160,
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
