import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { showToast } from '../../services/toast';
import { Button, Card, SectionHeader, TextField } from '../common';

const FIELD_HEIGHT = 108;

/** The `nameList` field of `form`, with a button that appends the clipboard's text. */
export function NameListField({ form }) {
  const { t } = useTranslation();

  async function handlePaste() {
    const pastedText = await Clipboard.getStringAsync().catch(() => '');
    if (!pastedText.trim()) {
      showToast({ type: 'info', message: t('addStaff.nothingToPaste') });
      return;
    }
    const typedText = form.getValues('nameList');
    Keyboard.dismiss();
    if (typedText.endsWith(pastedText)) return;
    form.setValue('nameList', typedText ? `${typedText}\n${pastedText}` : pastedText, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <SectionHeader
        title={t('addStaff.people')}
        action={
          <Button compact mode="text" icon="content-paste" onPress={handlePaste}>
            {t('addStaff.paste')}
          </Button>
        }
      />
      <Card>
        <TextField
          control={form.control}
          name="nameList"
          label={t('addStaff.names')}
          hint={t('addStaff.namesHint')}
          multiline
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          inputStyle={styles.field}
          contentStyle={styles.text}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  field: { height: FIELD_HEIGHT },
  // A margin, unlike padding, keeps scrolled text clear of the label and the outline.
  text: {
    height: FIELD_HEIGHT - 2 * SPACING.md,
    marginVertical: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 0,
  },
});
