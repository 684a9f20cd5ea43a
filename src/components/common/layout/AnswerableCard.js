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

/** Returns the props of a view that keeps its height once there is an `answer`. */
function useRetainedHeight(answer) {
  const [unansweredHeight, setUnansweredHeight] = useState(0);
  return {
    style: answer && { minHeight: unansweredHeight },
    onLayout({ nativeEvent }) {
      if (!answer) setUnansweredHeight(nativeEvent.layout.height);
    },
  };
}

/**
 * A card that ends in `actions` until it has an `answer`, a `{ tone, icon, label }`. It then keeps its
 * height, so that a second tap cannot reach the next card. List it with `useRetainedItems`.
 */
export function AnswerableCard({ answer, actions, children, ...cardProps }) {
  const heightProps = useRetainedHeight(answer);
  return (
    <Card {...cardProps} {...heightProps}>
      {children}
      {answer ? <Answer {...answer} /> : actions}
    </Card>
  );
}

/** A part of a card that is answered on its own. `answer` replaces its children, at their height. */
export function AnswerArea({ answer, children }) {
  const { style, onLayout } = useRetainedHeight(answer);
  return (
    <View style={[styles.area, style]} onLayout={onLayout}>
      {answer ? <Answer {...answer} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACING.md },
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
