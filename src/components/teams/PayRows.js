import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../hooks/teams/currency';
import { formatMoney } from '../../utils/format/formatMoney';
import { ListCard, ListRow } from '../common';

/** Leads to the budget and the currency of `team`, a `TeamDetail`. */
export function PayRows({ team: { weeklyBudget = null } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useCurrency();

  const renderRow = (setting, icon, subtitle) => (
    <ListRow
      icon={icon}
      title={t(`team.pay.${setting}.title`)}
      subtitle={subtitle}
      requiresConnection
      onPress={() => navigation.navigate('PaySetting', { setting })}
    />
  );
  const budgetText =
    weeklyBudget === null ? t('team.pay.noBudget') : formatMoney(weeklyBudget, currency);

  return (
    <ListCard>
      {renderRow('weeklyBudget', 'wallet-outline', budgetText)}
      {renderRow('currency', 'cash-multiple', currency)}
    </ListCard>
  );
}
