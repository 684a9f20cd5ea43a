import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../../hooks/time/useTimeFormat';
import { formatLongDate } from '../../../utils/format/formatDates';
import { ActionSheet, ShiftIcon } from '../../common';
import { CoverPill } from '../../roster/CoverPill';

/** Asks which of one day's `gaps` to find cover for. */
export function GapMenu({ context, gaps, onFindCover, onDismiss }) {
  const { t } = useTranslation();
  const { formatShiftRange } = useTimeFormat();
  const { date } = gaps[0];
  const items = gaps.map((gap) => {
    const shift = context.getShift(date, gap.shiftTypeId);
    const { shiftType } = shift;
    return {
      leading: <ShiftIcon shiftType={shiftType} />,
      title: shiftType.name,
      subtitle: formatShiftRange(shift),
      trailing: <CoverPill cover={gap} skillsById={context.skillsById} />,
      showsChevron: true,
      onPress: () => onFindCover({ date, shiftTypeId: shiftType.id }),
    };
  });

  return (
    <ActionSheet
      title={t('roster.assign.findCover')}
      subtitle={formatLongDate(date)}
      items={items}
      onDismiss={onDismiss}
    />
  );
}
