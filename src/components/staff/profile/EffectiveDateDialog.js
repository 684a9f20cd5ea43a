import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTermsText } from '../../../hooks/staff/useTermsText';
import { useTeamToday } from '../../../hooks/time/useTeamToday';
import {
  findEarliestEffectiveDate,
  listFieldsNeedingDate,
} from '../../../scheduling/members/termsChanges';
import { pickFields } from '../../../utils/recordChanges';
import { ConfirmDialog, DateField, OptionCard } from '../../common';

/** Asks from when `update` applies. `onConfirm` takes the date, or null for a correction. */
export function EffectiveDateDialog({ member, update, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const { describeTermsChange } = useTermsText();
  const { control, getValues } = useForm({ defaultValues: { effectiveDate: today } });
  const [kind, setKind] = useState('dated');
  const fields = listFieldsNeedingDate(member, update);

  return (
    <ConfirmDialog
      requiresConnection
      title={t('staff.terms.question')}
      message={describeTermsChange({ before: member, after: pickFields(update, fields) })}
      confirmLabel={t('common.save')}
      onConfirm={() => onConfirm(kind === 'dated' ? getValues('effectiveDate') : null)}
      onDismiss={onDismiss}
    >
      {['correction', 'dated'].map((option) => (
        <OptionCard
          key={option}
          title={t(`staff.terms.kinds.${option}.title`)}
          subtitle={t(`staff.terms.kinds.${option}.hint`)}
          selected={option === kind}
          onPress={() => setKind(option)}
        />
      ))}
      {kind === 'dated' && (
        <DateField
          control={control}
          name="effectiveDate"
          label={t('staff.terms.effectiveDate')}
          minimumDate={findEarliestEffectiveDate(member, fields, today)}
        />
      )}
    </ConfirmDialog>
  );
}
