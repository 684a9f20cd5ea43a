import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerableCard, Avatar, Button, ButtonRow, ListRow } from '../common';
import { LinkDialog } from '../staff/LinkDialog';

function getAnswer(t, { isLinked, isDismissed, isDeleted }) {
  if (isLinked) return { tone: 'success', icon: 'link-variant', label: t('inbox.linked') };
  if (isDismissed) {
    return { tone: 'muted', icon: 'link-variant-off', label: t('staff.link.dismissed') };
  }
  if (!isDeleted) return null;
  return { tone: 'muted', icon: 'minus-circle', label: t('availability.leave.statuses.closed') };
}

/** Offers to link a `suggestion` of `useLinkSuggestions`, listed with `useRetainedItems`. */
export function JoinerCard({ suggestion, isDismissed, onDismiss }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isLinked, setIsLinked] = useState(false);
  const { joinedMember, nameOnlyMember, isDeleted } = suggestion;

  return (
    <>
      <AnswerableCard
        answer={getAnswer(t, { isLinked, isDismissed, isDeleted })}
        actions={
          <ButtonRow>
            <Button compact mode="outlined" onPress={onDismiss}>
              {t('staff.link.dismiss')}
            </Button>
            <Button compact requiresConnection onPress={() => setIsConfirming(true)}>
              {t('staff.link.accept')}
            </Button>
          </ButtonRow>
        }
      >
        <ListRow
          leading={<Avatar name={joinedMember.displayName} />}
          title={t('staff.link.suggestionTitle', { name: joinedMember.displayName })}
          subtitle={t('staff.link.suggestionMessage', { entryName: nameOnlyMember.displayName })}
          style={styles.summary}
        />
      </AnswerableCard>
      {isConfirming && (
        <LinkDialog
          joinedMember={joinedMember}
          nameOnlyMember={nameOnlyMember}
          onLinked={() => setIsLinked(true)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
