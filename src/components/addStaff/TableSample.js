import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { Icon, ToneText, Touchable } from '../common';

const SAMPLE_ROW_COUNT = 4;
const CELL_HEIGHT = 28;
const MAXIMUM_COLUMN_WIDTH = 148;

function CellText(props) {
  return (
    <ToneText
      variant="bodyMedium"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      {...props}
    />
  );
}

function Column({ number, role, cells, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isIgnored = role === 'ignore';
  const tone = isIgnored ? 'muted' : 'primary';
  const roleName = t(`addStaff.roles.${role}`);
  const sample = cells.map(({ text }) => text).join(', ');

  return (
    <Touchable
      aria-label={t('addStaff.columnLabel', { number, roleName, sample })}
      onPress={onPress}
      style={[styles.column, { backgroundColor: tones[tone].fill }]}
    >
      <View style={styles.role}>
        <CellText variant="labelLarge" tone={tone}>
          {roleName}
        </CellText>
        <Icon name="chevron-down" size={SIZES.iconSmall} tone={tone} />
      </View>
      {cells.map(({ text, isSkipped }, index) => (
        <View key={index} style={styles.cell}>
          <CellText
            tone={isIgnored || isSkipped ? 'muted' : 'neutral'}
            style={isSkipped && styles.skippedText}
          >
            {text}
          </CellText>
        </View>
      ))}
    </Touchable>
  );
}

/** The rows around the first person of a pasted table. Each column is a button that shows its role. */
export function TableSample({ rows, mapping: { roles, firstRowIndex }, onColumnPress }) {
  const startIndex = Math.max(Math.min(firstRowIndex - 1, rows.length - SAMPLE_ROW_COUNT), 0);
  const rowIndexes = [...rows.keys()].slice(startIndex, startIndex + SAMPLE_ROW_COUNT);

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.rowNumbers}>
        {rowIndexes.map((rowIndex) => (
          <View key={rowIndex} style={styles.cell}>
            <CellText variant="labelMedium">{rowIndex + 1}</CellText>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}
      >
        {roles.map((role, columnIndex) => (
          <Column
            key={columnIndex}
            number={columnIndex + 1}
            role={role}
            cells={rowIndexes.map((rowIndex) => ({
              text: rows[rowIndex][columnIndex],
              isSkipped: rowIndex < firstRowIndex,
            }))}
            onPress={() => onColumnPress(columnIndex)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The columns scroll out to the card's edge.
  table: { flexDirection: 'row', gap: SPACING.sm, marginRight: -SPACING.lg },
  rowNumbers: { alignItems: 'flex-end', paddingTop: SIZES.chip },
  columns: { flexGrow: 1, gap: SPACING.xs, paddingRight: SPACING.lg },
  column: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  role: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, height: SIZES.chip },
  cell: { justifyContent: 'center', height: CELL_HEIGHT, maxWidth: MAXIMUM_COLUMN_WIDTH },
  skippedText: { textDecorationLine: 'line-through' },
});
