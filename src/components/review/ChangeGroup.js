import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { formatShortDate } from '../../utils/format/formatDates';
import { Icon, ToneText, Touchable } from '../common';

const COLLAPSED_LINE_COUNT = 3;

/** Dated changes under one title. `lines` is a list of `{ date, text, tone }`; a long one expands. */
export function ChangeGroup({ leading, title, lines }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = lines.length > COLLAPSED_LINE_COUNT + 1;
  const visibleLines = isCollapsible && !isExpanded ? lines.slice(0, COLLAPSED_LINE_COUNT) : lines;
  const hiddenCount = lines.length - visibleLines.length;
  const Container = isCollapsible ? Touchable : View;
  const pressProps = isCollapsible && {
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Container style={styles.group} {...pressProps}>
      {leading}
      <View style={styles.body}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {visibleLines.map(({ date, text, tone }) => (
          <View key={date} style={styles.line}>
            <ToneText style={styles.date}>{formatShortDate(date)}</ToneText>
            <ToneText tone={tone} style={styles.text}>
              {text}
            </ToneText>
          </View>
        ))}
        {hiddenCount > 0 && (
          <ToneText tone="primary">
            {t('review.changes.moreChanges', { count: hiddenCount })}
          </ToneText>
        )}
      </View>
      {isCollapsible && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: SPACING.xxs },
  line: { flexDirection: 'row', gap: SPACING.sm },
  date: { minWidth: SPACING.xxxl },
  text: { flex: 1 },
});
