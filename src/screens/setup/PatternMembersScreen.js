import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Button,
  FormIntro,
  ListCardItem,
  Screen,
  UnsavedChangesDialog,
} from '../../components/common';
import { PatternMemberRow } from '../../components/setup/PatternMemberRow';
import { SPACING } from '../../constants/theme';
import { useMembers } from '../../hooks/staff/members';
import { useUpdateMemberPatterns } from '../../hooks/setup/useUpdateMemberPatterns';
import { usePatterns } from '../../hooks/setup/patterns';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { indexById } from '../../utils/collections';

/** Chooses everyone who works the pattern `patternId`, with one tap a person. */
export function PatternMembersScreen({ route }) {
  const { patternId } = route.params;
  const { t } = useTranslation();
  const queries = [useMembers(), usePatterns()];
  const [members = [], patterns = []] = queries.map((query) => query.data);
  const patternsById = indexById(patterns);
  const activeMembers = members.filter((member) => member.active);
  const updatePatterns = useUpdateMemberPatterns();

  const [choicesByMemberId, setChoicesByMemberId] = useState({});
  const hasPattern = (member) => member.patternId === patternId;
  const isChecked = (member) => choicesByMemberId[member.id] ?? hasPattern(member);
  const changedMembers = activeMembers.filter((member) => isChecked(member) !== hasPattern(member));
  const guard = useUnsavedChangesGuard(changedMembers.length > 0);

  function handleSave() {
    const entries = changedMembers.map((member) => [
      member.id,
      isChecked(member) ? patternId : null,
    ]);
    updatePatterns.mutate(Object.fromEntries(entries), { onSuccess: guard.leaveScreen });
  }

  const renderMember = ({ item: member, index }) => (
    <ListCardItem index={index} count={activeMembers.length}>
      <PatternMemberRow
        member={member}
        otherPattern={hasPattern(member) ? undefined : patternsById.get(member.patternId)}
        isChecked={isChecked(member)}
        onPress={() =>
          setChoicesByMemberId({ ...choicesByMemberId, [member.id]: !isChecked(member) })
        }
      />
    </ListCardItem>
  );

  return (
    <Screen
      title={t('setup.patternMembers.title')}
      queries={queries}
      scrollable={false}
      footer={
        <Button requiresConnection loading={updatePatterns.isPending} onPress={handleSave}>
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

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { marginBottom: SPACING.md },
});
