import { useTranslation } from 'react-i18next';

import { groupDateEntries } from '../../scheduling/availability/dateEntries';
import { formatDateList } from '../../utils/format/formatAvailability';
import { formatList } from '../../utils/format/formatNames';
import { ListCard, ListRow } from '../common';
import { APPEARANCE_BY_KIND } from './kindAppearances';

/** Puts a month's `entries` into words, and says how to change them. */
export function DateEntryList({ entries, shiftTypes }) {
  const { t } = useTranslation();

  function renderGroup({ kind, shiftTypeIds, dates }) {
    const { icon, tone } = APPEARANCE_BY_KIND[kind];
    const names = shiftTypes.filter(({ id }) => shiftTypeIds.includes(id)).map(({ name }) => name);
    const titleParts = [t(`availability.dates.kinds.${kind}`), formatList(names)];
    return (
      <ListRow
        key={dates[0]}
        icon={icon}
        iconTone={tone}
        title={titleParts.filter(Boolean).join(' · ')}
        subtitle={formatDateList(dates)}
      />
    );
  }

  return (
    <ListCard>
      {groupDateEntries(entries).map(renderGroup)}
      <ListRow
        icon="gesture-tap"
        title={t('availability.dates.hintTitle')}
        subtitle={t('availability.dates.hintMessage')}
      />
    </ListCard>
  );
}
