import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listLinkableMembers, scoreNameMatch } from '../../utils/nameMatching';
import { Avatar, ListRow, Pill, Sheet } from '../common';
import { LinkDialog } from './LinkDialog';

/** Matching names come first, then the most recent joiners. */
function compareCandidates(candidate, otherCandidate) {
  return (
    otherCandidate.score - candidate.score ||
    otherCandidate.joinedOn.localeCompare(candidate.joinedOn)
  );
}

function AccountSheet({ member, members, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const candidates = listLinkableMembers(members)
    .map((joiner) => ({ ...joiner, score: scoreNameMatch(joiner.displayName, member.displayName) }))
    .sort(compareCandidates);

  return (
    <Sheet
      title={t('staff.link.title')}
      subtitle={t('staff.link.chooseHint', { name: member.displayName })}
      onDismiss={onDismiss}
    >
      <View>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            leading={<Avatar name={candidate.displayName} />}
            title={candidate.displayName}
            subtitle={candidate.email}
            trailing={candidate.score > 0 && <Pill tone="success" label={t('staff.link.match')} />}
            onPress={() => onSelect(candidate)}
            style={styles.candidate}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Links the name-only `member` to the account of one of `members`. */
export function LinkRow({ member, members }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [joinedMember, setJoinedMember] = useState(null);

  function handleSelect(candidate) {
    setIsOpen(false);
    setJoinedMember(candidate);
  }

  return (
    <>
      <ListRow
        requiresConnection
        icon="link-variant"
        title={t('staff.link.title')}
        subtitle={t('staff.noAccount')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccountSheet
          member={member}
          members={members}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {joinedMember && (
        <LinkDialog
          nameOnlyMember={member}
          joinedMember={joinedMember}
          onDismiss={() => setJoinedMember(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  candidate: { paddingHorizontal: 0 },
});
