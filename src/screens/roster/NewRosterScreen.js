import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import {
  Button,
  Card,
  DateField,
  GradientCard,
  Note,
  Screen,
  SegmentedControl,
  ToneText,
  UnsavedChangesDialog,
} from '../../components/common';
import { LIMITS } from '../../constants/limits';
import { useCreateRoster, useRosters } from '../../hooks/roster/rosters';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import {
  findOverlappingRoster,
  getRosterEndDate,
  suggestStartDate,
} from '../../scheduling/roster/rosterPeriods';
import { formatDate, formatDateRange } from '../../utils/format/formatDates';

const WEEK_OPTIONS = Array.from({ length: LIMITS.rosterWeeks }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function NewRosterForm({ rosters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTeamToday();
  const isFreePlan = useSelectedTeam().plan === 'free';
  const createRoster = useCreateRoster();
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      startDate: suggestStartDate(rosters, today),
      weeks: isFreePlan || rosters.length === 0 ? LIMITS.rosterWeeks : rosters.at(-1).weeks,
    },
  });
  const { control } = form;
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const { field: weeksField } = useController({
    control,
    name: 'weeks',
    rules: { deps: 'startDate' },
  });
  const period = useWatch({ control });
  const endDate = getRosterEndDate(period);

  function validatePeriod(startDate, { weeks }) {
    const roster = findOverlappingRoster(rosters, { startDate, weeks });
    return (
      !roster ||
      t('roster.new.overlap', { range: formatDateRange(roster.startDate, roster.endDate) })
    );
  }

  function handleCreated(roster) {
    // The Roster tab can find a past roster, which it may not have loaded, only by its date.
    const params = roster.endDate < today ? { date: roster.startDate } : { rosterId: roster.id };
    guard.allowLeaving();
    navigation.popTo('Main', { screen: 'RosterTab', params });
  }

  const handleCreate = form.handleSubmit((values) =>
    createRoster.mutate(values, { form, errorField: 'startDate', onSuccess: handleCreated }),
  );

  return (
    <Screen
      title={t('roster.newRoster')}
      footer={
        <Button requiresConnection loading={createRoster.isPending} onPress={handleCreate}>
          {t('roster.new.create')}
        </Button>
      }
    >
      <GradientCard>
        <Text variant="headlineSmall">{formatDateRange(period.startDate, endDate)}</Text>
        <Text variant="bodyMedium">
          {t('roster.new.summary', { count: period.weeks, endDate: formatDate(endDate) })}
        </Text>
      </GradientCard>
      <Card>
        <DateField
          control={control}
          name="startDate"
          label={t('roster.new.startDate')}
          rules={{ validate: validatePeriod }}
        />
        <ToneText>{t('roster.new.weeks')}</ToneText>
        <SegmentedControl
          label={t('roster.new.weeks')}
          options={WEEK_OPTIONS}
          value={weeksField.value}
          onValueChange={weeksField.onChange}
        />
      </Card>
      {isFreePlan && <Note message={t('roster.new.freePlan')} />}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

export function NewRosterScreen() {
  const { t } = useTranslation();
  const rostersQuery = useRosters();
  if (!rostersQuery.data) return <Screen title={t('roster.newRoster')} queries={[rostersQuery]} />;
  return <NewRosterForm rosters={rostersQuery.data} />;
}
