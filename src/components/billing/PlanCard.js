import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { formatDateWithYear, formatDayAndMonth, formatMonth } from '../../utils/format/formatDates';
import { Button, Card, Pill, ProgressBar, ToneText } from '../common';
import { ProCard } from './ProCard';

function FreePlanCard({ quota, onUpgrade }) {
  const { t } = useTranslation();
  // Publishes from before Pro ended count towards the month too.
  const usedCount = quota && Math.min(quota.usedCount, quota.limit);
  const usage =
    quota &&
    t('team.freeUsage', { usedCount, limit: quota.limit, month: formatMonth(quota.month) });
  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <Text variant="titleMedium">{t('team.freePlan')}</Text>
          {quota && (
            <Pill label={t('team.resetsOn', { date: formatDayAndMonth(quota.resetsOn) })} />
          )}
        </View>
        {quota && <ToneText>{usage}</ToneText>}
      </View>
      {quota && <ProgressBar label={usage} progress={usedCount / quota.limit} />}
      <Button requiresConnection onPress={onUpgrade}>
        {t('billing.upgrade')}
      </Button>
    </Card>
  );
}

/** A team's plan. `quota` adds this month's usage; it is not available offline. */
export function PlanCard({ team: { plan, proUntil, quota }, onUpgrade }) {
  const { t } = useTranslation();
  if (plan === 'free') return <FreePlanCard quota={quota} onUpgrade={onUpgrade} />;

  return (
    <ProCard subtitle={t('team.proUntil', { date: formatDateWithYear(proUntil) })}>
      {quota && (
        <>
          <Divider bold />
          <Text variant="bodyMedium">
            {t('team.proUsage', { count: quota.usedCount, month: formatMonth(quota.month) })}
          </Text>
        </>
      )}
    </ProCard>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
