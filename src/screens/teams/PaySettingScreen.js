import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  MoneyField,
  Note,
  Screen,
  TextField,
  UnsavedChangesDialog,
} from '../../components/common';
import { LIMITS } from '../../constants/limits';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useCurrency } from '../../hooks/teams/currency';
import { useTeam, useUpdateTeam } from '../../hooks/teams/teams';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';

function BudgetField(fieldProps) {
  return <MoneyField currency={useCurrency()} maximum={LIMITS.weeklyBudget} {...fieldProps} />;
}

function CurrencyField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      normalize={(text) => text.trim().toUpperCase()}
      rules={{ validate: (code) => /^[A-Z]{3}$/.test(code) || t('errors.fields.iso4217') }}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

const SETTINGS = {
  weeklyBudget: { Field: BudgetField, emptyValue: null },
  currency: { Field: CurrencyField, emptyValue: '' },
};

function PaySettingForm({ team, setting, title }) {
  const { t } = useTranslation();
  const { Field, emptyValue } = SETTINGS[setting];
  const { form, isSaving, saveRecord } = useRecordForm({
    // The API omits a setting that has no value.
    record: { [setting]: null, ...team },
    toValues: (record) => ({ [setting]: record[setting] ?? emptyValue }),
    updateMutation: useUpdateTeam(),
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={title}
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <Card>
        <Field
          control={form.control}
          name={setting}
          label={t(`team.pay.${setting}.label`)}
          hint={t(`team.pay.${setting}.hint`)}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={handleSave}
        />
      </Card>
      <Note tone="muted" message={t(`team.pay.${setting}.note`)} />
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Edits the team's `setting`: `weeklyBudget` or `currency`. */
export function PaySettingScreen({ route }) {
  const { t } = useTranslation();
  const { setting } = route.params;
  const teamQuery = useTeam();
  const title = t(`team.pay.${setting}.title`);
  if (!teamQuery.data) return <Screen title={title} queries={[teamQuery]} />;
  return <PaySettingForm team={teamQuery.data} setting={setting} title={title} />;
}
