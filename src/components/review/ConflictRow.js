import { useTranslation } from 'react-i18next';

import { useConflictText } from '../../hooks/review/useConflictText';
import { isBlocking } from '../../scheduling/rules/conflicts';
import { ListRow } from '../common';

export function ConflictRow({ conflict, memberName, onPress }) {
  const { t } = useTranslation();
  const { title, detail } = useConflictText().describeIssue(conflict, memberName);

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
