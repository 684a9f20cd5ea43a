import { useTranslation } from 'react-i18next';

import { useRequestText } from '../../hooks/requests/useRequestText';
import { isRequestPending, listTransfers } from '../../scheduling/requests/shiftRequests';
import { Card } from '../common';
import { RequestActions } from './RequestActions';
import { OutcomeArea, StatusPill } from './RequestOutcome';
import { CardRow, ICONS_BY_KIND, RequestShiftRow } from './RequestRows';

const BLANK_LINE = '\u00a0';

/**
 * A request, each of its shifts with who holds it, and the user's actions. `outcome` is that of a
 * `RequestEntry`, and replaces the actions. `children` replace the default actions.
 */
export function RequestCard({ request, outcome, children = <RequestActions request={request} /> }) {
  const { t } = useTranslation();
  const text = useRequestText(request.rosterId);
  const isPending = isRequestPending(request);
  const latestRequest = outcome ?? request;
  const hasJustClosed = isPending && !isRequestPending(latestRequest);

  // An outcome changes the text of a line but never adds or removes one, so the card keeps its height.
  function describeCaption(transfer, index) {
    if (!text.describeHolder(request, listTransfers(request)[index])) return null;
    return text.describeHolder(latestRequest, transfer) ?? BLANK_LINE;
  }

  return (
    <Card>
      <CardRow
        icon={ICONS_BY_KIND[request.kind]}
        iconTone={isPending ? 'primary' : 'muted'}
        title={text.describeTitle(request)}
        subtitle={
          hasJustClosed ? t('requests.progress.justClosed') : text.describeProgress(latestRequest)
        }
        subtitleTone={
          latestRequest.status === 'open' && latestRequest.isNobodyFree ? 'warning' : 'muted'
        }
        trailing={!isPending && <StatusPill status={request.status} />}
      />
      {listTransfers(latestRequest).map((transfer, index) => (
        <RequestShiftRow
          key={index}
          rosterId={request.rosterId}
          date={transfer.date}
          shift={transfer.shift}
          title={text.describeTransfer(transfer)}
          caption={describeCaption(transfer, index)}
        />
      ))}
      {isPending && (
        <OutcomeArea request={request} outcome={outcome}>
          {children}
        </OutcomeArea>
      )}
    </Card>
  );
}
