import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';

/** The outline of an option. Its padding absorbs the wider border, so selecting moves nothing. */
export function useOptionStyle(selected, paddingHorizontal) {
  const { colors } = useTheme();
  const borderWidth = selected ? SIZES.selectedBorder : 1;
  return {
    backgroundColor: colors.surface,
    borderColor: selected ? colors.primary : colors.outlineVariant,
    borderRadius: RADIUS.md,
    borderWidth,
    paddingHorizontal: paddingHorizontal - borderWidth,
    paddingVertical: SPACING.sm - borderWidth,
  };
}
