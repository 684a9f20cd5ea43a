import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { Icon } from '../display/Icon';
import { ToneText } from '../display/ToneText';
import { Card } from './Card';

function Answer({ tone, icon, label }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.answer, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} tone={tone} />
      <ToneText variant="titleSmall" tone={tone} style={styles.label}>
        {label}
      </ToneText>
    </View>
  );
}

/**
 * A card that ends in `actions` until it has an `answer`, a `{ tone, icon, label }`. It then keeps its
 * height, so that a second tap cannot reach the next card. List it with `useRetainedItems`.
 */
export function AnswerableCard({ answer, actions, children, ...cardProps }) {
  const [unansweredHeight, setUnansweredHeight] = useState(0);

  function handleLayout({ nativeEvent }) {
    if (!answer) setUnansweredHeight(nativeEvent.layout.height);
  }

  return (
    <Card {...cardProps} onLayout={handleLayout} style={answer && { minHeight: unansweredHeight }}>
      {children}
      {answer ? <Answer {...answer} /> : actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
