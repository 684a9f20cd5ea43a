import { View } from 'react-native';

import { Touchable } from '../../common';
import { monthStyles } from './monthLayout';

/** One week of a month row, as one touch target and one stop for a screen reader. */
export function WeekColumn({ week, label, onPress, style, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={label}
      onPress={onPress && (() => onPress(week.dates))}
      style={[monthStyles.weekColumn, style]}
    >
      {children}
    </Container>
  );
}
