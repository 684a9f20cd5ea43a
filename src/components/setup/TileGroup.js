import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon, OptionTile } from '../common';

/** A radio group of equal tiles in one row. `options` is a list of `{ value, label, icon }`. */
export function TileGroup({ label, options, value, onValueChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionTile
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onValueChange(option.value)}
          style={styles.tile}
        >
          <Icon name={option.icon} tone={option.value === value ? 'primary' : 'muted'} />
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  tile: { width: 0, flexGrow: 1 },
});
