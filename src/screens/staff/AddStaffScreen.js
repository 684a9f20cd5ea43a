import { useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ColumnMappingCard } from '../../components/addStaff/ColumnMappingCard';
import { NameListField } from '../../components/addStaff/NameListField';
import { PreviewRow } from '../../components/addStaff/PreviewRow';
import {
  Button,
  Card,
  ListCardItem,
  Note,
  Screen,
  SectionHeader,
  ToneText,
  UnsavedChangesDialog,
} from '../../components/common';
import { ContractFields } from '../../components/staff/ContractFields';
import { LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useSkills } from '../../hooks/setup/skills';
import { useCreateMembers, useMembers } from '../../hooks/staff/members';
import { usePastedTable } from '../../hooks/staff/usePastedTable';
import { useCurrency } from '../../hooks/teams/currency';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { showToast } from '../../services/toast';
import { formatList } from '../../utils/format/formatNames';
import { inferCurrency } from '../../utils/money';
import {
  BLOCKING_PROBLEMS,
  FULL_TIME_HOURS,
  listNewSkillNames,
  listStaffEntries,
  toMemberCreation,
} from '../../utils/names/staffEntries';

const DEFAULT_VALUES = { nameList: '', contract: 'full_time', weeklyHoursTarget: 0 };

function listNewEntries(entries) {
  return entries.filter(({ problem }) => problem === null);
}

/** Returns why `entries` cannot be added to `members`, or null. A skipped row blocks nothing. */
function findEntriesError(entries, mapping, { members, skills }) {
  if (!mapping.roles.includes('name')) return i18next.t('addStaff.noNameColumn');
  if (entries.every(({ problem }) => problem === 'noName')) {
    return i18next.t('common.validation.nameRequired');
  }
  const invalidEntry = entries.find(({ problem }) => BLOCKING_PROBLEMS.includes(problem));
  if (invalidEntry) {
    const { problem, displayName } = invalidEntry;
    return i18next.t(`addStaff.corrections.${problem}`, { ...LIMITS, name: displayName });
  }
  const newCount = listNewEntries(entries).length;
  if (newCount === 0) return i18next.t('addStaff.nobodyNew');
  const skillCount = skills.length + listNewSkillNames(listNewEntries(entries), skills).length;
  if (skillCount > LIMITS.skills) {
    return i18next.t('addStaff.overSkillLimit', { maximum: LIMITS.skills, total: skillCount });
  }
  const remainingCount = LIMITS.members - members.filter(({ active }) => active).length;
  if (newCount <= remainingCount) return null;
  return i18next.t('addStaff.overLimit', { maximum: LIMITS.members, count: remainingCount });
}

export function AddStaffScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const skillsQuery = useSkills();
  const skills = skillsQuery.data;
  const ownMembershipId = useSelectedTeam().membershipId;
  const [{ decimalSeparator }] = useLocales();
  const createMembers = useCreateMembers();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const { nameList, ...defaults } = useWatch({ control: form.control });
  const { rows, isTable, mapping, setMapping } = usePastedTable(nameList);
  const rateColumnIndex = mapping.roles.indexOf('rate');
  const currency = useCurrency(inferCurrency(rows.map((row) => row[rateColumnIndex]).join(' ')));

  // Kept from the submit onwards, or the closing screen would mark the added names as duplicates.
  const [membersAtSubmit, setMembersAtSubmit] = useState(null);
  const members = membersAtSubmit ?? membersQuery.data;
  const entries = useMemo(
    () =>
      members && skills
        ? listStaffEntries(rows, mapping, {
            members,
            ownMembershipId,
            skills,
            currency,
            decimalSeparator,
          })
        : [],
    [rows, mapping, members, ownMembershipId, skills, currency, decimalSeparator],
  );
  const newEntries = listNewEntries(entries);
  const count = newEntries.length;
  const newSkillNames = listNewSkillNames(newEntries, skills);
  const hasHoursColumn = mapping.roles.includes('hours');
  const entriesWithoutHours = newEntries.filter(
    ({ weeklyHoursTarget, contract }) => weeklyHoursTarget === null && contract !== 'casual',
  );
  const showsDefaults = entriesWithoutHours.length > 0 || (count === 0 && !hasHoursColumn);

  function handleMappingChange(newMapping) {
    setMapping(newMapping);
    form.clearErrors('nameList');
  }

  const handleAdd = form.handleSubmit(async () => {
    const message = findEntriesError(entries, mapping, { members, skills });
    if (message) {
      form.setError('nameList', { message }, { shouldFocus: true });
      return;
    }
    const newMembers = newEntries.map((entry) => toMemberCreation(entry, defaults));
    let isAdded = false;

    function handleSuccess() {
      isAdded = true;
      const name = newMembers[0].displayName;
      showToast({ type: 'success', message: t('addStaff.added', { count, name }) });
      guard.leaveScreen();
    }

    setMembersAtSubmit(members);
    await createMembers.mutate({ members: newMembers, currency }, { onSuccess: handleSuccess });
    if (isAdded) return;
    setMembersAtSubmit(null);
    // The request may have been stored although its response was lost.
    membersQuery.refetch();
  });

  return (
    <Screen
      title={t('addStaff.title')}
      scrollable={false}
      queries={[membersQuery, skillsQuery]}
      footer={
        <Button requiresConnection loading={createMembers.isPending} onPress={handleAdd}>
          {t('addStaff.submit', { count })}
        </Button>
      }
    >
      <FlatList
        data={entries}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <NameListField form={form} />
            {isTable && (
              <ColumnMappingCard
                rows={rows}
                mapping={mapping}
                onMappingChange={handleMappingChange}
              />
            )}
            {showsDefaults && (
              <Card>
                <ContractFields control={form.control} />
                <ToneText>
                  {entriesWithoutHours.length < count
                    ? t('addStaff.missingHours', { count: entriesWithoutHours.length })
                    : t('addStaff.hoursHint')}
                </ToneText>
              </Card>
            )}
            {newSkillNames.length > 0 && (
              <Note
                icon="account-star-outline"
                title={t('addStaff.newSkills', { count: newSkillNames.length })}
                message={formatList(newSkillNames)}
              />
            )}
            {entries.length > 0 && (
              <SectionHeader
                title={t('addStaff.preview')}
                detail={
                  count < entries.length &&
                  t('addStaff.readyCount', { count, total: entries.length })
                }
              />
            )}
          </View>
        }
        ListEmptyComponent={<Note message={t('addStaff.explanation')} />}
        ListFooterComponent={
          hasHoursColumn &&
          count > 0 && (
            <ToneText style={styles.footnote}>
              {t('addStaff.inferredContracts', { hours: FULL_TIME_HOURS })}
            </ToneText>
          )
        }
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={entries.length}>
            <PreviewRow
              {...toMemberCreation(item, defaults)}
              currency={currency}
              problem={item.problem}
            />
          </ListCardItem>
        )}
      />
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footnote: { padding: SPACING.xs, paddingTop: SPACING.md },
});
