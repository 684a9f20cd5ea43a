import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { isWeekend } from '../../../utils/time/dates';
import { Touchable } from '../../common';
import { gridStyles } from '../gridLayout';

/** One day of a grid row, shaded at weekends. With `onPress`, `role` defaults to button. */
export function DayColumn({ date, label, onPress, role = onPress && 'button', children }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={role}
      aria-label={label}
      onPress={onPress}
      style={[gridStyles.dayColumn, isWeekend(date) && { backgroundColor: colors.background }]}
    >
      {children}
    </Container>
  );
}
