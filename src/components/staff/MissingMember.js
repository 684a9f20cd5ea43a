import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../common';

/** The content of a member's screen once their entry has been deleted or linked to another. */
export function MissingMember() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-question-outline"
      tone="muted"
      title={t('staff.detail.missingTitle')}
      message={t('staff.detail.missingMessage')}
    >
      <Button onPress={() => navigation.popTo('Main', { screen: 'StaffTab' })}>
        {t('staff.detail.openStaff')}
      </Button>
    </EmptyState>
  );
}
