import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, ButtonRow, ProgressBar, ToneText } from '../common';

/** Keep holds its place, so that a late tap on Cancel never saves the result. */
export function ProgressFooter({ progress, onCancel }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.status}>
        <ToneText variant="labelMedium" tone="primary" style={styles.label}>
          {t('autoFill.running')}
        </ToneText>
        <ProgressBar label={t('autoFill.running')} progress={progress} />
      </View>
      <ButtonRow>
        <Button mode="outlined" onPress={onCancel}>
          {t('common.cancel')}
        </Button>
        <Button disabled>{t('autoFill.keepPending')}</Button>
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs },
  label: { textAlign: 'center' },
});
