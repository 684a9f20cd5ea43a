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

function ChangeLines({ changes }) {
  const { t } = useTranslation();
  const { describeChange } = useShiftText();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = changes.length - visibleChanges.length;

  return (
    <>
      {visibleChanges.map((change) => (
        <ToneText key={change.date} tone="neutral">
          {`${formatShortDate(change.date)}: ${describeChange(change)}`}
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
  const { id, snapshot, acknowledgedVersion, ownChanges, timeZoneChanged } = publication;
  const period = formatDateRange(snapshot.startDate, snapshot.endDate);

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
      <ChangeLines changes={ownChanges} />
      {ownChanges.length === 0 && !timeZoneChanged && (
        <ToneText tone="neutral">{describeShifts()}</ToneText>
      )}
    </Note>
  );
}
