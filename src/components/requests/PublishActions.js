import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRoster } from '../../hooks/roster/rosters';
import { isRequestApplied } from '../../scheduling/requests/requestApproval';
import { Button, Note } from '../common';
import { DeclineButton } from './RequestButtons';

/** Leads from an approved request to Review, unless its change has left the working copy again. */
export function PublishActions({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rosterId } = request;
  const { data: roster, isFetching, isSuccess } = useRoster(rosterId);
  // Straight after the approval, the cached working copy does not have the change yet.
  const isReverted = isSuccess && !isFetching && !isRequestApplied(roster, request);

  if (isReverted) {
    return (
      <>
        <Note
          tone="warning"
          title={t('requests.approval.revertedTitle')}
          message={t('requests.approval.revertedMessage')}
        />
        <DeclineButton request={request} />
      </>
    );
  }

  return (
    <Button compact icon="send" onPress={() => navigation.navigate('Review', { rosterId })}>
      {t('requests.approval.review')}
    </Button>
  );
}
