import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listLinkCandidates } from '../../utils/names/nameMatching';
import { Avatar, CollapsibleList, ListRow, Pill, Sheet } from '../common';
import { LinkDialog } from './LinkDialog';

/** Chooses an account for a name-only `member`, or a name-only entry for one with an account. */
export function LinkSheet({ member, members, onLinked, onDismiss }) {
  const { t } = useTranslation();
  const [chosenMember, setChosenMember] = useState(null);
  const isNameOnly = member.userId === null;
  const target = isNameOnly ? 'toAccount' : 'toName';

  if (chosenMember) {
    return (
      <LinkDialog
        nameOnlyMember={isNameOnly ? member : chosenMember}
        joinedMember={isNameOnly ? chosenMember : member}
        onLinked={onLinked}
        onDismiss={onDismiss}
      />
    );
  }

  const renderCandidate = ({ member: candidate, isMatch }) => (
    <ListRow
      leading={<Avatar name={candidate.displayName} />}
      title={candidate.displayName}
      subtitle={candidate.email}
      trailing={isMatch && <Pill tone="success" label={t('staff.link.match')} />}
      onPress={() => setChosenMember(candidate)}
      style={styles.candidate}
    />
  );

  return (
    <Sheet
      title={t(`staff.link.${target}.title`)}
      subtitle={t(`staff.link.${target}.hint`, { name: member.displayName })}
      onDismiss={onDismiss}
    >
      <View>
        <CollapsibleList
          items={listLinkCandidates(member, members)}
          getKey={(candidate) => candidate.member.id}
          renderItem={renderCandidate}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  candidate: { paddingHorizontal: 0 },
});
