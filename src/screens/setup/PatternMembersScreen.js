import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  FormIntro,
  ListCardItem,
  Screen,
  UnsavedChangesDialog,
} from '../../components/common';
import { PatternMemberRow } from '../../components/setup/patterns/PatternMemberRow';
import { SPACING } from '../../constants/theme';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useMembers } from '../../hooks/staff/members';
import { usePatterns, useUpdateMemberPatterns } from '../../hooks/setup/patterns';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { indexById } from '../../utils/collections';

function PatternMembersForm({ patternId, members, patterns }) {
  const { t } = useTranslation();
  const patternsById = indexById(patterns);
  const activeMembers = members.filter((member) => member.active);
  const { form, isSaving, saveRecord } = useRecordForm({
    record: Object.fromEntries(members.map((member) => [member.id, member.patternId])),
    toValues: (patternIdsByMemberId) => patternIdsByMemberId,
    toFields: (values) => Object.fromEntries(activeMembers.map(({ id }) => [id, values[id]])),
    updateMutation: useUpdateMemberPatterns(),
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  const renderMember = ({ item: member, index }) => (
    <ListCardItem index={index} count={activeMembers.length}>
      <PatternMemberRow
        control={form.control}
        member={member}
        patternId={patternId}
        patternsById={patternsById}
      />
    </ListCardItem>
  );

  return (
    <Screen
      title={t('setup.patternMembers.title')}
      scrollable={false}
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      <FlatList
        data={activeMembers}
        renderItem={renderMember}
        ListHeaderComponent={
          <FormIntro
            title={patternsById.get(patternId)?.name}
            message={t('setup.patternMembers.hint')}
          />
        }
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
      />
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Chooses everyone who works the pattern `patternId`, with one tap a person. */
export function PatternMembersScreen({ route }) {
  const { t } = useTranslation();
  const queries = [useMembers(), usePatterns()];
  const [members, patterns] = queries.map((query) => query.data);

  if (!members || !patterns) {
    return <Screen title={t('setup.patternMembers.title')} queries={queries} />;
  }
  return (
    <PatternMembersForm patternId={route.params.patternId} members={members} patterns={patterns} />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { marginBottom: SPACING.md },
});
