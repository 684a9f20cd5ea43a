import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTermsText } from '../../../hooks/staff/useTermsText';
import { useCurrency } from '../../../hooks/teams/currency';
import { useTeamToday } from '../../../hooks/time/useTeamToday';
import { formatDateWithYear } from '../../../utils/format/formatDates';
import { isValidPhoneNumber, normalizePhoneNumber } from '../../../utils/phoneNumbers';
import {
  Button,
  DateField,
  IconButton,
  ListCard,
  MoneyField,
  TextField,
  ToneText,
} from '../../common';
import { ExpandingRow } from './ExpandingRow';

/** A button that adds the date as `initialDate`, or else its field with a button that removes it. */
function OptionalDateField({ control, name, initialDate, rules, minimumDate }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name, rules });
  const [isAdded, setIsAdded] = useState(false);

  function handleAdd() {
    setIsAdded(true);
    field.onChange(initialDate);
  }

  if (field.value === null) {
    return (
      <Button mode="contained-tonal" icon="plus" onPress={handleAdd}>
        {t(`staff.dates.${name}.add`)}
      </Button>
    );
  }
  return (
    <View style={styles.dateRow}>
      <DateField
        control={control}
        name={name}
        rules={rules}
        label={t(`staff.dates.${name}.label`)}
        minimumDate={minimumDate}
        isInitiallyOpen={isAdded}
        formatValue={formatDateWithYear}
        style={styles.dateField}
      />
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          label={t(`staff.dates.${name}.remove`)}
          onPress={() => field.onChange(null)}
        />
      </View>
    </View>
  );
}

function EmploymentDatesRow({ control, isActive }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const summary = Object.entries({ startDate, endDate })
    .filter(([, date]) => date)
    .map(([name, date]) => t(`staff.dates.${name}.summary`, { date: formatDateWithYear(date) }))
    .join(' · ');
  const validateEndDate = (date, values) =>
    !date || !values.startDate || date >= values.startDate || t('staff.dates.unordered');

  return (
    <ExpandingRow
      icon="calendar-range"
      title={t('staff.dates.title')}
      summary={summary || t('staff.notSet')}
      hint={t('staff.managersOnly')}
    >
      <OptionalDateField control={control} name="startDate" initialDate={today} />
      <OptionalDateField
        control={control}
        name="endDate"
        initialDate={startDate > today ? startDate : today}
        minimumDate={startDate ?? undefined}
        rules={{ validate: validateEndDate }}
      />
      {endDate && isActive && (
        <ToneText tone={endDate <= today ? 'warning' : 'muted'}>
          {t(endDate < today ? 'staff.dates.accessEndsNow' : 'staff.dates.accessEnds')}
        </ToneText>
      )}
    </ExpandingRow>
  );
}

/** The rate, employment dates and phone of a member form. A former member's still feed timesheets. */
export function PrivateDetailsCard({ control, isActive }) {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { formatTermsValue } = useTermsText();
  const [hourlyRate, phone] = useWatch({ control, name: ['hourlyRate', 'phone'] });
  const validatePhone = (text) =>
    text.trim() === '' ||
    isValidPhoneNumber(normalizePhoneNumber(text)) ||
    t('staff.phone.invalid');

  return (
    <ListCard>
      <ExpandingRow
        icon="cash"
        title={t('staff.terms.hourlyRate')}
        summary={formatTermsValue('hourlyRate', hourlyRate)}
        hint={t('staff.managersOnly')}
      >
        <MoneyField
          autoFocus
          control={control}
          name="hourlyRate"
          label={t('staff.hourlyRate')}
          currency={currency}
          returnKeyType="done"
        />
      </ExpandingRow>
      <EmploymentDatesRow control={control} isActive={isActive} />
      <ExpandingRow
        icon="phone-outline"
        title={t('staff.phone.title')}
        summary={phone || t('staff.notSet')}
        hint={t('staff.managersOnly')}
      >
        <TextField
          autoFocus
          control={control}
          name="phone"
          label={t('staff.phone.label')}
          rules={{ validate: validatePhone }}
          inputMode="tel"
          // Autofill would offer the manager's own number.
          autoComplete="off"
          returnKeyType="done"
        />
      </ExpandingRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', gap: SPACING.xs },
  dateField: { flex: 1 },
  removeButton: { marginTop: SPACING.sm, marginRight: -SPACING.sm },
});
