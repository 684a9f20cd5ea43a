import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { ListRow } from './ListRow';

/** One choice of several, with the radio role. It takes `ListRow`'s props. */
export function OptionCard({ selected, style, ...rowProps }) {
  const { colors } = useTheme();
  const borderWidth = selected ? SIZES.selectedBorder : 1;
  const stateStyle = {
    backgroundColor: colors.surface,
    borderColor: selected ? colors.primary : colors.outlineVariant,
    borderWidth,
    paddingHorizontal: SPACING.md - borderWidth,
    paddingVertical: SPACING.sm - borderWidth,
  };

  return (
    <ListRow
      role="radio"
      aria-checked={Boolean(selected)}
      showsChevron={false}
      style={[styles.option, stateStyle, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: RADIUS.md },
});
