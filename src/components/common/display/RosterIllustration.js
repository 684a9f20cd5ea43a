import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { Card } from '../layout/Card';
import { ShiftChip } from '../shifts/ShiftChip';

const SHIFT_TYPES_BY_LABEL = {
  M: { label: 'M', colour: 'amber', start: '07:00', end: '15:00' },
  E: { label: 'E', colour: 'teal', start: '14:00', end: '22:00' },
  N: { label: 'N', colour: 'indigo', start: '22:00', end: '06:00' },
};

const LABEL_ROWS = [
  ['M', 'E', null, 'N'],
  [null, 'N', 'M', 'E'],
];

/** A decorative, tilted card of shift chips. */
export function RosterIllustration() {
  return (
    <Card aria-hidden style={styles.card}>
      {LABEL_ROWS.map((labels, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {labels.map((label) => (
            <ShiftChip key={label} shiftType={SHIFT_TYPES_BY_LABEL[label]} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, transform: [{ rotate: '-4deg' }] },
  row: { flexDirection: 'row', gap: SPACING.xs },
});
