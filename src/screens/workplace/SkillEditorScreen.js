import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ListCardItem,
  Screen,
  SectionHeader,
  UnsavedChangesDialog,
} from '../../components/common';
import { DeleteButton } from '../../components/setup/DeleteButton';
import { MemberCheckboxRow } from '../../components/setup/MemberCheckboxRow';
import { NameField } from '../../components/setup/NameField';
import { formatSkillNames } from '../../components/setup/skills/formatSkills';
import { SPACING } from '../../constants/theme';
import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import {
  useCreateSkill,
  useDeleteSkill,
  useSkills,
  useUpdateSkill,
} from '../../hooks/setup/skills';
import { useMembers } from '../../hooks/staff/members';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { countSkillHolders, listShiftTypesUsingSkill } from '../../scheduling/setup/skills';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { formatList } from '../../utils/format/formatNames';

function DeleteSkillButton({ skill, members, shiftTypes, onDeleted }) {
  const { t } = useTranslation();
  const deleteSkill = useDeleteSkill();
  const shiftNames = listShiftTypesUsingSkill(shiftTypes, skill.id).map(({ name }) => name);
  const sentences = [
    t('skills.editor.deleteHolders', { count: countSkillHolders(members, skill.id) }),
    shiftNames.length > 0 && t('skills.editor.deleteNeeds', { shifts: formatList(shiftNames) }),
    t('skills.editor.deleteNote'),
  ];
  return (
    <DeleteButton
      label={t('skills.editor.delete')}
      record={skill}
      message={sentences.filter(Boolean).join(' ')}
      mutation={deleteSkill}
      onDeleted={onDeleted}
    />
  );
}

/** Holds only the ticks that the user changed, so that a save keeps another manager's. */
function useHolderChanges(skillId) {
  const [changesById, setChangesById] = useState({});
  const isHolder = ({ id, skillIds }) => changesById[id] ?? skillIds.includes(skillId);
  const listIds = (value) => Object.keys(changesById).filter((id) => changesById[id] === value);

  function toggleHolder(member) {
    const nextChangesById = { ...changesById, [member.id]: !isHolder(member) };
    if (nextChangesById[member.id] === member.skillIds.includes(skillId)) {
      delete nextChangesById[member.id];
    }
    setChangesById(nextChangesById);
  }

  return { addedIds: listIds(true), removedIds: listIds(false), isHolder, toggleHolder };
}

function SkillForm({ title, skillId, skills, members, shiftTypes }) {
  const { t } = useTranslation();
  const skill = skills.find(({ id }) => id === skillId);
  const { addedIds, removedIds, isHolder, toggleHolder } = useHolderChanges(skillId);
  const hasHolderChanges = addedIds.length + removedIds.length > 0;
  const [isNew] = useState(!skill);
  const holderFields = isNew
    ? { membershipIds: addedIds }
    : { addedMembershipIds: addedIds, removedMembershipIds: removedIds };
  const { form, isSaving, saveRecord } = useRecordForm({
    record: skill,
    defaultValues: { name: '' },
    toValues: ({ name }) => ({ name }),
    toFields: ({ name }) => ({ name: name.trim(), ...(hasHolderChanges && holderFields) }),
    createMutation: useCreateSkill(),
    updateMutation: useUpdateSkill(),
  });
  const guard = useUnsavedChangesGuard(form.formState.isDirty || hasHolderChanges);
  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  const renderMember = ({ item: member, index }) => (
    <ListCardItem index={index} count={members.length}>
      <MemberCheckboxRow
        member={member}
        subtitle={formatSkillNames(
          skills.filter(({ id }) => id !== skillId && member.skillIds.includes(id)),
        )}
        isChecked={isHolder(member)}
        onPress={() => toggleHolder(member)}
      />
    </ListCardItem>
  );

  return (
    <Screen
      title={title}
      scrollable={false}
      actions={
        skill && (
          <DeleteSkillButton
            skill={skill}
            members={members}
            shiftTypes={shiftTypes}
            onDeleted={guard.leaveScreen}
          />
        )
      }
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('skills.editor.save')}
        </Button>
      }
    >
      <FlatList
        data={members}
        renderItem={renderMember}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            <Card>
              <NameField control={form.control} />
            </Card>
            <SectionHeader
              title={t('skills.editor.holders')}
              detail={t('skills.holders', { count: members.filter(isHolder).length })}
            />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
      />
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}

/** Edits the skill `skillId` and who has it. Without that route parameter it creates one. */
export function SkillEditorScreen({ route }) {
  const { t } = useTranslation();
  const { skillId } = route.params ?? {};
  const queries = [useSkills(), useMembers(), useShiftTypes()];
  const [skills, members, shiftTypes] = queries.map((query) => query.data);
  const title = skillId ? t('skills.editor.editTitle') : t('skills.editor.newTitle');

  if (!skills || !members || !shiftTypes) return <Screen title={title} queries={queries} />;
  return (
    <SkillForm
      title={title}
      skillId={skillId}
      skills={skills}
      members={members.filter(({ active }) => active)}
      shiftTypes={listActiveShiftTypes(shiftTypes)}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
