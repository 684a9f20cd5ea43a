import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../constants/theme';

export const GRID_ROW_HEIGHT = 48;

export const NAME_INSET = SPACING.sm + SPACING.xxs;

/** Props for text in a column of fixed width. */
export const GRID_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
};

/** The columns that the header, the members' rows and the cover rows share. */
export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  nameColumn: { width: '20%', justifyContent: 'center', paddingLeft: NAME_INSET },
  dayColumn: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 1.5 },
});
