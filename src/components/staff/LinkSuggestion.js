import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLinkSuggestions } from '../../hooks/staff/useLinkSuggestions';
import { AnswerArea, Button, ButtonRow, Note } from '../common';
import { LinkDialog } from './LinkDialog';

function SuggestionNote({ suggestion, isDismissed, onDismiss, onAccept }) {
  const { t } = useTranslation();
  const answer = isDismissed && {
    tone: 'neutral',
    icon: 'link-variant-off',
    label: t('staff.link.dismissed'),
  };
  return (
    <Note
      icon="link-variant"
      title={t('staff.link.suggestionTitle', { name: suggestion.joinedMember.displayName })}
      message={t('staff.link.suggestionMessage', {
        entryName: suggestion.nameOnlyMember.displayName,
      })}
    >
      <View style={styles.actions}>
        <AnswerArea answer={answer}>
          <ButtonRow>
            <Button compact mode="outlined" onPress={onDismiss}>
              {t('staff.link.dismiss')}
            </Button>
            <Button compact requiresConnection onPress={onAccept}>
              {t('staff.link.accept')}
            </Button>
          </ButtonRow>
        </AnswerArea>
      </View>
    </Note>
  );
}

/**
 * Offers to link one pair of `members` at a time: a joiner and the entry with a matching name. A
 * dismissed pair stays until the screen loses focus, so that a second tap cannot dismiss the next.
 */
export function LinkSuggestion({ members }) {
  const { suggestions, dismissSuggestion } = useLinkSuggestions(members);
  const [retainedSuggestions, setRetainedSuggestions] = useState([]);
  const [confirmingSuggestion, setConfirmingSuggestion] = useState(null);
  const [nextSuggestion] = suggestions;
  if (!useIsFocused() && retainedSuggestions.length > 0) setRetainedSuggestions([]);

  function handleDismiss(suggestion) {
    dismissSuggestion(suggestion.id);
    setRetainedSuggestions([...retainedSuggestions, suggestion]);
  }

  return (
    <>
      {[...retainedSuggestions, nextSuggestion].filter(Boolean).map((suggestion) => (
        <SuggestionNote
          key={suggestion.id}
          suggestion={suggestion}
          isDismissed={suggestion !== nextSuggestion}
          onDismiss={() => handleDismiss(suggestion)}
          onAccept={() => setConfirmingSuggestion(suggestion)}
        />
      ))}
      {confirmingSuggestion && (
        <LinkDialog {...confirmingSuggestion} onDismiss={() => setConfirmingSuggestion(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.sm },
});
