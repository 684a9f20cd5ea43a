import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Icon, OptionTile } from '../common';

const MAXIMUM_TILES_IN_ONE_ROW = 4;

/** A radio group of equal tiles. `options` is a list of `{ value, label, icon }`. */
export function TileGroup({ label, options, value, onValueChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionTile
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onValueChange(option.value)}
          style={[styles.tile, options.length > MAXIMUM_TILES_IN_ONE_ROW && styles.wrappingTile]}
        >
          <Icon name={option.icon} tone={option.value === value ? 'primary' : 'muted'} />
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { width: 0, flexGrow: 1 },
  wrappingTile: { width: '30%' },
});
