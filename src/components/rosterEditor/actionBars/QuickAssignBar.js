import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/theme';
import { ShiftPalette, ToneText } from '../../common';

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
      <ShiftPalette
        shiftTypes={shiftTypes}
        selectedId={selectedShiftType?.id ?? null}
        emptyOption={{ label: t('roster.assign.clear'), icon: 'eraser' }}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  hint: { textAlign: 'center' },
});
