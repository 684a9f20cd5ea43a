import { useTranslation } from 'react-i18next';

import { useSkillGapText } from '../../hooks/review/useSkillGapText';
import { formatDate } from '../../utils/format/formatDates';
import { formatList } from '../../utils/format/formatNames';
import { ListRow } from '../common';

/** A shift that is short. A missing skill leads, and the head count then follows the date. */
export function GapRow({ context, gap, onPress }) {
  const { t } = useTranslation();
  const { describeSkillGap } = useSkillGapText();
  const values = {
    shift: context.shiftTypesById.get(gap.shiftTypeId).name,
    date: formatDate(gap.date),
    count: gap.requiredCount - gap.assignedCount,
    shortages: formatList(gap.skillGaps.map((skillGap) => describeSkillGap(context, skillGap))),
  };
  const lacksSkill = gap.skillGaps.length > 0;

  return (
    <ListRow
      icon="account-alert"
      iconTone="error"
      title={t(lacksSkill ? 'review.issues.skillGap' : 'review.issues.gap', values)}
      subtitle={lacksSkill && values.count > 0 ? t('review.issues.gapDetail', values) : values.date}
      onPress={onPress}
    />
  );
}
