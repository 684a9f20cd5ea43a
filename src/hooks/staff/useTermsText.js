import { useTranslation } from 'react-i18next';

import { formatShortWeekday, WEEKDAYS_FROM_MONDAY } from '../../utils/format/formatDates';
import { formatHours } from '../../utils/format/formatHours';
import { formatMoney } from '../../utils/format/formatMoney';
import { useCurrency } from '../teams/currency';

/** Words a member's dated fields. */
export function useTermsText() {
  const { t } = useTranslation();
  const currency = useCurrency();
  const formattersByField = {
    weeklyHoursTarget: (hours) => (hours > 0 ? formatHours(hours) : t('staff.noTarget')),
    fixedDays: (weekdays) =>
      WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday))
        .map(formatShortWeekday)
        .join(', ') || t('staff.terms.anyDay'),
    hourlyRate: (rate) =>
      rate === null
        ? t('staff.notSet')
        : t('staff.terms.rate', { rate: formatMoney(rate, currency) }),
  };
  const formatTermsValue = (field, value) => formattersByField[field](value);

  /** A line for each field of `after`, such as "Hours a week: 20 h → 30 h". */
  function describeTermsChange({ before, after }) {
    const describeField = (field) =>
      t('staff.terms.change', {
        label: t(`staff.terms.${field}`),
        before: formatTermsValue(field, before[field]),
        after: formatTermsValue(field, after[field]),
      });
    return Object.keys(after).map(describeField).join('\n');
  }

  return { formatTermsValue, describeTermsChange };
}
