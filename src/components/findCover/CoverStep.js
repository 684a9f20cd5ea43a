import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCoverChoice } from '../../hooks/cover/useCoverChoice';
import { useRosterContext } from '../../hooks/roster/useRosterContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { getCellAssignment } from '../../scheduling/roster/rosterContext';
import { formatDate } from '../../utils/format/formatDates';
import { Button, EmptyState, ListRow, ProgressBar, Screen, ShiftIcon } from '../common';
import { CoverActions } from './CoverActions';
import { CoverOptions } from './CoverOptions';

// Longer than a double tap, whose second press would give the next shift away unseen.
const COOLDOWN_MS = 500;

function CoverChoiceScreen({ context, slot, title, progress, onDone, onError }) {
  const choice = useCoverChoice(context, slot);
  const { shiftType } = choice.shift;
  const [isCoolingDown, setIsCoolingDown] = useState(true);
  useAnnouncement(`${choice.title}, ${choice.subtitle}`);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Screen
      surface
      title={title}
      footer={
        choice.ranking && (
          <CoverActions
            choice={choice}
            disabled={isCoolingDown}
            onSave={({ replacementName }) => onDone({ shiftType, replacementName })}
            onError={onError}
          />
        )
      }
    >
      <ProgressBar label={title} progress={progress} />
      <ListRow
        leading={<ShiftIcon shiftType={shiftType} />}
        title={choice.title}
        subtitle={choice.subtitle}
        style={styles.shift}
      />
      <CoverOptions choice={choice} />
    </Screen>
  );
}

/**
 * Find cover for shift `stepIndex` of `stepCount`, as a whole screen. `onDone` receives the `shiftType`
 * and any `replacementName`, or nothing if the member no longer has a shift on `date`.
 */
export function CoverStep({ rosterId, membershipId, date, stepIndex, stepCount, onDone, onError }) {
  const { t } = useTranslation();
  const { context, queries } = useRosterContext(rosterId);
  const shiftTypeId = context && getCellAssignment(context, { membershipId, date })?.shiftTypeId;
  const slot = useMemo(
    () => ({ membershipId, date, shiftTypeId }),
    [membershipId, date, shiftTypeId],
  );
  const title = t('findCover.steps.step', { position: stepIndex + 1, count: stepCount });

  if (shiftTypeId) {
    const progress = (stepIndex + 1) / (stepCount + 1);
    return (
      <CoverChoiceScreen
        context={context}
        slot={slot}
        title={title}
        progress={progress}
        onDone={onDone}
        onError={onError}
      />
    );
  }
  return (
    <Screen surface title={title} queries={queries}>
      <EmptyState
        icon="check"
        title={t('findCover.steps.movedTitle')}
        message={t('findCover.steps.movedMessage', { date: formatDate(date) })}
      >
        <Button onPress={() => onDone()}>{t('findCover.steps.next')}</Button>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shift: { paddingHorizontal: 0, paddingVertical: 0 },
});
