import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLinkSuggestionStore } from '../../stores/linkSuggestionStore';
import { findLinkSuggestions } from '../../utils/names/nameMatching';
import { Button, ButtonRow, Note } from '../common';
import { LinkDialog } from './LinkDialog';

function getSuggestionKey({ nameOnlyMember, joinedMember }) {
  return `${nameOnlyMember.id} ${joinedMember.id}`;
}

/** Offers to link one pair of `members` at a time: a joiner and the entry with a matching name. */
export function LinkSuggestion({ members }) {
  const { t } = useTranslation();
  const { dismissedKeys, dismissSuggestion } = useLinkSuggestionStore();
  const [confirmingSuggestion, setConfirmingSuggestion] = useState(null);
  const suggestions = useMemo(() => findLinkSuggestions(members), [members]);
  const suggestion = suggestions.find((pair) => !dismissedKeys.includes(getSuggestionKey(pair)));

  return (
    <>
      {suggestion && (
        <Note
          icon="link-variant"
          title={t('staff.link.suggestionTitle', { name: suggestion.joinedMember.displayName })}
          message={t('staff.link.suggestionMessage', {
            entryName: suggestion.nameOnlyMember.displayName,
          })}
        >
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                compact
                mode="outlined"
                onPress={() => dismissSuggestion(getSuggestionKey(suggestion))}
              >
                {t('staff.link.dismiss')}
              </Button>
              <Button
                compact
                requiresConnection
                onPress={() => setConfirmingSuggestion(suggestion)}
              >
                {t('staff.link.accept')}
              </Button>
            </ButtonRow>
          </View>
        </Note>
      )}
      {confirmingSuggestion && (
        <LinkDialog {...confirmingSuggestion} onDismiss={() => setConfirmingSuggestion(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.sm },
});
