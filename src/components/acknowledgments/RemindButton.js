import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/time/useNow';
import { useSendReminders } from '../../hooks/review/publications';
import { Button, ToneText } from '../common';

const REMINDER_INTERVAL_MINUTES = 10;

// `now` can be up to a minute old, so the result is capped at the interval.
function getDelayMinutes(nextReminderAt, now) {
  if (!nextReminderAt) return 0;
  const minutes = differenceInMinutes(nextReminderAt, now, { roundingMethod: 'ceil' });
  return Math.min(minutes, REMINDER_INTERVAL_MINUTES);
}

/** "Remind pending", which counts down to the next permitted reminder. */
export function RemindButton({ report, onResult }) {
  const { t } = useTranslation();
  const sendReminders = useSendReminders();
  const delayMinutes = getDelayMinutes(report.nextReminderAt, useNow());

  return (
    <>
      {delayMinutes > 0 && (
        <ToneText style={styles.delay}>
          {t('acknowledgments.reminderDelay', { count: delayMinutes })}
        </ToneText>
      )}
      <Button
        icon="bell-ring-outline"
        requiresConnection
        disabled={delayMinutes > 0}
        loading={sendReminders.isPending}
        onPress={() => sendReminders.mutate(report.publicationId, { onSuccess: onResult })}
      >
        {t('acknowledgments.remind')}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  delay: { textAlign: 'center' },
});
