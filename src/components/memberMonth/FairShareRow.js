import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRosterHistory } from '../../hooks/roster/rosters';
import { getFairShares } from '../../scheduling/fairness/fairShares';
import { ListRow, QueryState } from '../common';

/** A member's duties against their fair share, over the roster and the 12 weeks before it. */
export function FairShareRow({ context, membershipId }) {
  const { t } = useTranslation();
  const historyQuery = useRosterHistory(context.roster.id);
  const history = historyQuery.data;
  // A share depends on the whole team, so the calendar is drawn first.
  const deferredContext = useDeferredValue(context, null);
  const duties = useMemo(
    () => deferredContext && history && getFairShares(deferredContext, history).get(membershipId),
    [deferredContext, history, membershipId],
  );

  function describeDuty([duty, { count, share, exclusion }]) {
    const values = {
      duties: t(`memberMonth.duties.${duty}`, { count }),
      share: Number(share?.toFixed(1)),
    };
    return t(`memberMonth.share.${exclusion ?? 'fair'}`, values);
  }

  function describeDuties() {
    const { night, weekend, unpopular } = duties;
    // In most teams the nights are the only unpopular shifts.
    const repeatsNights = unpopular.count === night.count && unpopular.share === night.share;
    const lines = Object.entries(repeatsNights ? { night, weekend } : duties)
      .filter(([, { count, share }]) => count > 0 || share > 0)
      .map(describeDuty);
    return lines.join('\n') || t('memberMonth.share.none');
  }

  const row = (
    <ListRow
      icon="history"
      title={t(
        history?.snapshots.length === 0
          ? 'memberMonth.share.firstTitle'
          : 'memberMonth.share.title',
      )}
      subtitle={duties ? describeDuties() : t('common.loading')}
    />
  );
  return (
    <QueryState inline queries={[historyQuery]} skeleton={row}>
      {row}
    </QueryState>
  );
}
