import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { OptionTile } from '../controls/OptionTile';
import { ShiftIcon } from './ShiftIcon';

/**
 * A row of shift types that scrolls to the screen's edges. `emptyOption`, a `{ label, icon }`, adds
 * a last tile for which `selectedId` and the argument of `onSelect` are null.
 */
export function ShiftPalette({ shiftTypes, emptyOption, selectedId, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tiles}
    >
      {shiftTypes.map((shiftType) => (
        <OptionTile
          key={shiftType.id}
          label={shiftType.name}
          selected={shiftType.id === selectedId}
          onPress={() => onSelect(shiftType)}
          style={styles.tile}
        >
          <ShiftIcon shiftType={shiftType} />
        </OptionTile>
      ))}
      {emptyOption && (
        <OptionTile
          label={emptyOption.label}
          selected={selectedId === null}
          onPress={() => onSelect(null)}
          style={styles.tile}
        >
          <ShiftIcon icon={emptyOption.icon} />
        </OptionTile>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  tiles: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: { flexGrow: 1, minWidth: 56, maxWidth: 128 },
});
