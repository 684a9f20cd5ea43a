import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../constants/theme';
import { DUTIES } from '../../scheduling/fairness/duties';
import { ToneText } from '../common';

const DUTY_COLUMN_WIDTH = 46;

/** Text in a column of the fairness table, which scales only as far as the column allows. */
export function CellText(props) {
  return <ToneText numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} {...props} />;
}

/** One line of the fairness table. Without `detail`, `name` spans the first two columns. */
export function FairnessColumns({ name, detail, renderDuty, ...viewProps }) {
  return (
    <View style={styles.line} {...viewProps}>
      <View style={styles.name}>{name}</View>
      {detail && <View style={styles.detail}>{detail}</View>}
      {DUTIES.map((duty) => (
        <View key={duty} style={styles.duty}>
          {renderDuty(duty)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  name: { flex: 3, paddingRight: SPACING.sm },
  detail: { flex: 4, paddingRight: SPACING.sm },
  duty: { width: DUTY_COLUMN_WIDTH, alignItems: 'center' },
});
