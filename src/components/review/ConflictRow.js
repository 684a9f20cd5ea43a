import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { CONFLICT_CODES } from '../../scheduling/rules/conflictRules';
import { isBlocking } from '../../scheduling/rules/conflicts';
import { formatDate, formatShortDate } from '../../utils/format/formatDates';
import { formatDuration } from '../../utils/format/formatHours';
import { ListRow } from '../common';

function describeRest(t, { restMinutes }, name) {
  if (restMinutes < 0) return t('review.issues.overlap', { name });
  return restMinutes % minutesInHour === 0
    ? t('review.issues.restHours', { name, count: restMinutes / minutesInHour })
    : t('review.issues.restDuration', { name, duration: formatDuration(restMinutes) });
}

function describeShiftPair(t, { previousShift, nextShift }) {
  return t('review.issues.shiftPair', {
    firstDate: formatShortDate(previousShift.date),
    firstShift: previousShift.shiftType.name,
    secondDate: formatShortDate(nextShift.date),
    secondShift: nextShift.shiftType.name,
  });
}

export function ConflictRow({ conflict, memberName, shiftType, onPress }) {
  const { t } = useTranslation();
  const concernsRest = conflict.code === CONFLICT_CODES.insufficientRest;
  const title = concernsRest
    ? describeRest(t, conflict, memberName)
    : t(`review.issues.${conflict.code}`, { name: memberName });
  const detail = concernsRest
    ? describeShiftPair(t, conflict)
    : t('review.issues.shiftOnDate', { date: formatDate(conflict.date), shift: shiftType.name });

  return isBlocking(conflict) ? (
    <ListRow
      icon="alert-octagon"
      iconTone="error"
      title={title}
      subtitle={t('review.issues.blocking', { detail })}
      subtitleTone="error"
      onPress={onPress}
    />
  ) : (
    <ListRow
      icon="alert-circle"
      iconTone="warning"
      title={title}
      subtitle={detail}
      onPress={onPress}
    />
  );
}
