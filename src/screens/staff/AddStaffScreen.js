import i18next from 'i18next';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  ListCardItem,
  Note,
  Screen,
  SectionHeader,
  TextField,
  UnsavedChangesDialog,
} from '../../components/common';
import { ContractFields } from '../../components/staff/ContractFields';
import { NamePreviewRow } from '../../components/staff/NamePreviewRow';
import { LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useCreateMembers, useMembers } from '../../hooks/staff/members';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { showToast } from '../../services/toast';
import { previewNameList } from '../../utils/names/nameList';

const DEFAULT_VALUES = { nameList: '', contract: 'full_time', weeklyHoursTarget: 0 };
const NAME_LIST_HEIGHT = 148;

function listNewNames(entries) {
  return entries.filter(({ problem }) => problem === null).map(({ name }) => name);
}

/** Returns true, or the message for the field. A duplicate is skipped and refuses nothing. */
function validateNameList(nameList, members) {
  const entries = previewNameList(nameList, members);
  if (entries.length === 0) return i18next.t('common.validation.nameRequired');
  if (entries.some(({ problem }) => problem === 'tooLong')) {
    return i18next.t('staff.add.tooLong', { maximum: LIMITS.nameLength });
  }
  const newCount = listNewNames(entries).length;
  if (newCount === 0) return i18next.t('staff.add.nobodyNew');
  const remainingCount = LIMITS.members - members.filter(({ active }) => active).length;
  return (
    newCount <= remainingCount ||
    i18next.t('staff.add.overLimit', { maximum: LIMITS.members, count: remainingCount })
  );
}

export function AddStaffScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const createMembers = useCreateMembers();
  const { control, formState, handleSubmit } = useForm({ defaultValues: DEFAULT_VALUES });
  const guard = useUnsavedChangesGuard(formState.isDirty);

  // Kept from the submit onwards, or the closing screen would mark the added names as duplicates.
  const [membersAtSubmit, setMembersAtSubmit] = useState(null);
  const members = membersAtSubmit ?? membersQuery.data;
  const nameList = useWatch({ control, name: 'nameList' });
  const entries = useMemo(() => previewNameList(nameList, members ?? []), [nameList, members]);
  const newNames = listNewNames(entries);
  const count = newNames.length;

  const handleAdd = handleSubmit(async ({ contract, weeklyHoursTarget }) => {
    let isAdded = false;

    function handleSuccess() {
      isAdded = true;
      showToast({ type: 'success', message: t('staff.add.added', { count, name: newNames[0] }) });
      guard.leaveScreen();
    }

    setMembersAtSubmit(members);
    await createMembers.mutate(
      { members: newNames.map((displayName) => ({ displayName, contract, weeklyHoursTarget })) },
      { onSuccess: handleSuccess },
    );
    if (isAdded) return;
    setMembersAtSubmit(null);
    // The request may have been stored although its response was lost.
    membersQuery.refetch();
  });

  return (
    <Screen
      title={t('staff.add.title')}
      scrollable={false}
      queries={[membersQuery]}
      footer={
        <Button requiresConnection loading={createMembers.isPending} onPress={handleAdd}>
          {t('staff.add.submit', { count })}
        </Button>
      }
    >
      <FlatList
        data={entries}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card>
              <TextField
                control={control}
                name="nameList"
                label={t('staff.add.names')}
                hint={t('staff.add.namesHint')}
                rules={{ validate: (text) => validateNameList(text, members) }}
                multiline
                autoFocus
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                inputStyle={styles.nameList}
                contentStyle={styles.nameListText}
              />
              <ContractFields control={control} />
            </Card>
            {entries.length > 0 && (
              <SectionHeader
                title={t('staff.add.preview')}
                detail={
                  count < entries.length &&
                  t('staff.add.readyCount', { count, total: entries.length })
                }
              />
            )}
          </View>
        }
        ListEmptyComponent={<Note message={t('staff.add.explanation')} />}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={entries.length}>
            <NamePreviewRow {...item} />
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
  nameList: { height: NAME_LIST_HEIGHT },
  // A margin, unlike padding, keeps scrolled text clear of the label and the outline.
  nameListText: {
    height: NAME_LIST_HEIGHT - 2 * SPACING.md,
    marginVertical: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 0,
  },
});
