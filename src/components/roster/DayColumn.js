import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { isWeekend } from '../../scheduling/dates';
import { Touchable } from '../common';
import { gridStyles } from './gridLayout';

/** One day of a grid row, shaded at weekends. It is a button when it has `onPress`. */
export function DayColumn({ date, label, onPress, children }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={label}
      onPress={onPress}
      style={[gridStyles.dayColumn, isWeekend(date) && { backgroundColor: colors.background }]}
    >
      {children}
    </Container>
  );
}
