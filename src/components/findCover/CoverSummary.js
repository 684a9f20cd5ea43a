import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/format/formatDates';
import { EmptyState, ListCard, ListRow, Note, Pill, ShiftIcon } from '../common';

/** What became of each shift. An outcome has a `date`, a `shiftType` and any `replacementName`. */
export function CoverSummary({ outcomes, needsPublish }) {
  const { t } = useTranslation();
  if (outcomes.length === 0) {
    return (
      <EmptyState
        icon="calendar-check"
        title={t('findCover.steps.emptyTitle')}
        message={t('findCover.steps.emptyMessage')}
      />
    );
  }

  const gapCount = outcomes.filter(({ replacementName }) => !replacementName).length;
  return (
    <>
      <Note
        tone={gapCount > 0 ? 'warning' : 'success'}
        title={t('findCover.steps.summary', { count: gapCount })}
        message={needsPublish && t('findCover.publishReminder')}
      />
      <ListCard>
        {outcomes.map(({ date, shiftType, replacementName }) => (
          <ListRow
            key={date}
            accessible
            leading={<ShiftIcon shiftType={shiftType} />}
            title={formatDate(date)}
            subtitle={shiftType.name}
            value={replacementName}
            trailing={!replacementName && <Pill tone="warning" label={t('findCover.steps.open')} />}
          />
        ))}
      </ListCard>
    </>
  );
}
