import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { formatDateRange } from '../../utils/format/formatDates';
import { Card, ProgressBar, ToneText } from '../common';

export function AcknowledgmentSummary({ report }) {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { timeZone } = useSelectedTeam();
  const { startDate, endDate, version, publishedAt, acknowledgedCount, recipientCount } = report;
  const tone = acknowledgedCount === recipientCount ? 'success' : 'primary';

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text variant="titleMedium">
            {t('acknowledgments.version', { dates: formatDateRange(startDate, endDate), version })}
          </Text>
          <ToneText>
            {t('acknowledgments.publishedAt', { instant: formatInstant(publishedAt, timeZone) })}
          </ToneText>
        </View>
        {recipientCount > 0 && (
          <ToneText variant="headlineMedium" tone={tone}>
            {acknowledgedCount}/{recipientCount}
          </ToneText>
        )}
      </View>
      {recipientCount > 0 && (
        <ProgressBar
          label={t('acknowledgments.progress', { acknowledgedCount, recipientCount })}
          progress={acknowledgedCount / recipientCount}
          tone={tone}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xxs },
});
