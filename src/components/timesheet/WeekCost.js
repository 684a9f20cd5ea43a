import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../hooks/teams/currency';
import { useTeam } from '../../hooks/teams/teams';
import { getRosterCost, hasRates } from '../../scheduling/timesheet/cost';
import { formatMoney, formatRoundedMoney } from '../../utils/format/formatMoney';
import { ToneText } from '../common';
import { describeMissingRates } from './timesheetText';

function CostLine({ context, dates, ...textProps }) {
  const { t } = useTranslation();
  const { data: team } = useTeam();
  const currency = useCurrency();
  const { cost, membersWithoutRate } = useMemo(
    () => getRosterCost(context, dates),
    [context, dates],
  );
  if (!team) return null;

  const { weeklyBudget = null } = team;
  const isOverBudget = weeklyBudget !== null && cost > weeklyBudget;
  const costText = formatRoundedMoney(cost, currency);
  const parts = [
    weeklyBudget === null
      ? t('team.pay.weekCost', { cost: costText })
      : t('team.pay.costOfBudget', {
          cost: costText,
          budget: formatRoundedMoney(weeklyBudget, currency),
        }),
    isOverBudget &&
      t('team.pay.overBudget', { amount: formatMoney(cost - weeklyBudget, currency) }),
    membersWithoutRate.length > 0 && describeMissingRates(membersWithoutRate),
  ];
  return (
    <ToneText tone={isOverBudget ? 'warning' : 'muted'} {...textProps}>
      {parts.filter(Boolean).join(' · ')}
    </ToneText>
  );
}

/** The cost of a working copy's week against the budget. It renders nothing for a team without rates. */
export function WeekCost(props) {
  return hasRates(props.context.members) ? <CostLine {...props} /> : null;
}
