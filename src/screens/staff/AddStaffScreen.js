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
  UnsavedChangesDialog,
} from '../../components/common';
import { ContractFields } from '../../components/staff/ContractFields';
import { LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useCreateMembers, useMembers } from '../../hooks/staff/members';
import { usePastedTable } from '../../hooks/staff/usePastedTable';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { showToast } from '../../services/toast';
import { BLOCKING_PROBLEMS, listStaffEntries } from '../../utils/names/staffEntries';

const DEFAULT_VALUES = { nameList: '', contract: 'full_time', weeklyHoursTarget: 0 };

function listNewEntries(entries) {
  return entries.filter(({ problem }) => problem === null);
}

/** Returns why `entries` cannot be added to `members`, or null. A skipped row blocks nothing. */
function findEntriesError(entries, mapping, members) {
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
  const remainingCount = LIMITS.members - members.filter(({ active }) => active).length;
  if (newCount <= remainingCount) return null;
  return i18next.t('addStaff.overLimit', { maximum: LIMITS.members, count: remainingCount });
}

export function AddStaffScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const createMembers = useCreateMembers();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const { nameList, weeklyHoursTarget: defaultHours } = useWatch({ control: form.control });
  const { rows, isTable, mapping, setMapping } = usePastedTable(nameList);

  // Kept from the submit onwards, or the closing screen would mark the added names as duplicates.
  const [membersAtSubmit, setMembersAtSubmit] = useState(null);
  const members = membersAtSubmit ?? membersQuery.data;
  const entries = useMemo(
    () => listStaffEntries(rows, mapping, members ?? []),
    [rows, mapping, members],
  );
  const newEntries = listNewEntries(entries);
  const count = newEntries.length;
  const hasHoursColumn = mapping.roles.includes('hours');
  const missingHoursCount = newEntries.filter((entry) => entry.weeklyHoursTarget === null).length;

  function handleMappingChange(newMapping) {
    setMapping(newMapping);
    form.clearErrors('nameList');
  }

  const handleAdd = form.handleSubmit(async ({ contract }) => {
    const message = findEntriesError(entries, mapping, members);
    if (message) {
      form.setError('nameList', { message }, { shouldFocus: true });
      return;
    }
    const newMembers = newEntries.map(({ displayName, weeklyHoursTarget }) => ({
      displayName,
      contract,
      weeklyHoursTarget: weeklyHoursTarget ?? defaultHours,
    }));
    let isAdded = false;

    function handleSuccess() {
      isAdded = true;
      const name = newMembers[0].displayName;
      showToast({ type: 'success', message: t('addStaff.added', { count, name }) });
      guard.leaveScreen();
    }

    setMembersAtSubmit(members);
    await createMembers.mutate({ members: newMembers }, { onSuccess: handleSuccess });
    if (isAdded) return;
    setMembersAtSubmit(null);
    // The request may have been stored although its response was lost.
    membersQuery.refetch();
  });

  return (
    <Screen
      title={t('addStaff.title')}
      scrollable={false}
      queries={[membersQuery]}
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
            <Card>
              <ContractFields
                control={form.control}
                showsHours={!hasHoursColumn || missingHoursCount > 0}
                hoursHint={
                  hasHoursColumn ? t('addStaff.missingHours', { count: missingHoursCount }) : null
                }
              />
            </Card>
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
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={entries.length}>
            <PreviewRow {...item} weeklyHoursTarget={item.weeklyHoursTarget ?? defaultHours} />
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
});
