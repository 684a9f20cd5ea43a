import { useRequestText } from '../../hooks/requests/useRequestText';
import { isRequestPending, listTransfers } from '../../scheduling/requests/shiftRequests';
import { Card } from '../common';
import { RequestActions } from './RequestActions';
import { OutcomeArea, StatusPill } from './RequestOutcome';
import { CardRow, ICONS_BY_KIND, RequestShiftRow } from './RequestRows';

/**
 * A request, each of its shifts with who holds it, and the user's actions. `outcome` is that of a
 * `RequestEntry`, and replaces the actions. `children` replace the default actions.
 */
export function RequestCard({ request, outcome, children = <RequestActions request={request} /> }) {
  const text = useRequestText(request.rosterId);
  const isPending = isRequestPending(request);

  return (
    <Card>
      <CardRow
        icon={ICONS_BY_KIND[request.kind]}
        iconTone={isPending ? 'primary' : 'muted'}
        title={text.describeTitle(request)}
        subtitle={text.describeProgress(request)}
        subtitleTone={isPending && request.isNobodyFree ? 'warning' : 'muted'}
        trailing={!isPending && <StatusPill status={request.status} />}
      />
      {listTransfers(request).map((transfer, index) => (
        <RequestShiftRow
          key={index}
          rosterId={request.rosterId}
          date={transfer.date}
          shift={transfer.shift}
          title={text.describeTransfer(transfer)}
          caption={text.describeHolder(request, transfer)}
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
