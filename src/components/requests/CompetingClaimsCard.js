import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useRequestText } from '../../hooks/requests/useRequestText';
import { Avatar, Card, Pill } from '../common';
import { ApprovalActions } from './ApprovalActions';
import { OutcomeArea } from './RequestOutcome';
import { CardRow, ICONS_BY_KIND, RequestShiftRow } from './RequestRows';

/** One open shift with each of its claims, `entries`, in the order in which they were made. */
export function CompetingClaimsCard({ entries, previewer }) {
  const { t } = useTranslation();
  const { rosterId, date, shift } = entries[0].request;
  const { describeProgress } = useRequestText(rosterId);

  return (
    <Card>
      <CardRow
        icon={ICONS_BY_KIND.claim}
        iconTone="primary"
        title={t('requests.claims.title', { claimCount: entries.length })}
      />
      <RequestShiftRow
        rosterId={rosterId}
        date={date}
        shift={shift}
        title={t('requests.transfer.openShift')}
      />
      {entries.map(({ id, request, outcome }, index) => (
        <Fragment key={id}>
          <Divider bold />
          <CardRow
            leading={<Avatar name={request.requester.displayName} />}
            title={request.requester.displayName}
            subtitle={describeProgress(request)}
            trailing={index === 0 && <Pill tone="primary" label={t('requests.claims.first')} />}
          />
          <OutcomeArea request={request} outcome={outcome}>
            <ApprovalActions request={request} previewer={previewer} />
          </OutcomeArea>
        </Fragment>
      ))}
    </Card>
  );
}
