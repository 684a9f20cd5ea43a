import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { useAcknowledgePublication } from '../../hooks/review/publications';
import { useShiftText } from '../../hooks/myShifts/useShiftText';
import { useServices } from '../../services/ServicesContext';
import { formatDateRange, formatShortDate } from '../../utils/format/formatDates';
import { formatTimeZone } from '../../utils/time/timeZoneOptions';
import { Button, Note, ToneText, Touchable } from '../common';

const COLLAPSED_LINE_COUNT = 3;

function ChangeLines({ lines }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = lines.length - visibleLines.length;

  return (
    <>
      {visibleLines.map(({ date, text }) => (
        <ToneText key={`${date} ${text}`} tone="neutral" numberOfLines={3}>
          {`${formatShortDate(date)}: ${text}`}
        </ToneText>
      ))}
      {hiddenCount > 0 && (
        <Touchable hitSlop={SPACING.md} onPress={() => setIsExpanded(true)}>
          <ToneText tone="primary" variant="titleSmall">
            {t('myShifts.banner.showMore', { count: hiddenCount })}
          </ToneText>
        </Touchable>
      )}
    </>
  );
}

/** Names the user's own changes since the version that they last acknowledged. */
export function AcknowledgeBanner({ publication, team, showsTeam }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const acknowledgePublication = useAcknowledgePublication();
  const { describeChange } = useShiftText();
  const { id, snapshot, acknowledgedVersion, ownChanges, ownNoteChanges, timeZoneChanged } =
    publication;
  const period = formatDateRange(snapshot.startDate, snapshot.endDate);
  const lines = [
    ...ownChanges.map((change) => ({ date: change.date, text: describeChange(change) })),
    ...ownNoteChanges.map(({ date, after: text }) => ({
      date,
      text: text ? t('myShifts.changes.note', { text }) : t('myShifts.changes.noteRemoved'),
    })),
  ].sort((first, second) => first.date.localeCompare(second.date));

  function describeShifts() {
    if (acknowledgedVersion !== null) return t('myShifts.banner.unchanged');
    const isOwn = ({ membershipId }) => membershipId === team.membershipId;
    return t('myShifts.banner.shiftCount', { count: snapshot.assignments.filter(isOwn).length });
  }

  function handleAcknowledge() {
    acknowledgePublication.mutate(id, { onSuccess: () => haptics.playSuccess() });
  }

  return (
    <Note
      icon={null}
      title={t('myShifts.banner.title')}
      action={
        <Button
          compact
          requiresConnection
          loading={acknowledgePublication.isPending}
          onPress={handleAcknowledge}
        >
          {t('myShifts.banner.acknowledge')}
        </Button>
      }
    >
      <ToneText tone="primary">{showsTeam ? `${team.name} · ${period}` : period}</ToneText>
      {timeZoneChanged && (
        <ToneText tone="neutral">
          {t('myShifts.banner.timeZoneChanged', { city: formatTimeZone(snapshot.timeZone) })}
        </ToneText>
      )}
      <ChangeLines lines={lines} />
      {lines.length === 0 && !timeZoneChanged && (
        <ToneText tone="neutral">{describeShifts()}</ToneText>
      )}
    </Note>
  );
}
