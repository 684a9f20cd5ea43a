import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { Card, SectionHeader, SegmentedControl, ToneText } from '../common';

const THEMES = ['system', 'light', 'dark'];
const CLOCK_FORMATS = ['24h', '12h'];

function Setting(controlProps) {
  return (
    <View style={styles.setting}>
      <ToneText>{controlProps.label}</ToneText>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

export function AppearanceSettings() {
  const { t } = useTranslation();
  const { theme, setTheme, clockFormat, setClockFormat } = usePreferencesStore();

  return (
    <>
      <SectionHeader title={t('account.appearance')} />
      <Card>
        <Setting
          label={t('account.theme')}
          options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
          value={theme}
          onValueChange={setTheme}
        />
        <Setting
          label={t('account.clock')}
          options={CLOCK_FORMATS.map((value) => ({
            value,
            label: t(`account.clockFormats.${value}`),
          }))}
          value={clockFormat}
          onValueChange={setClockFormat}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  setting: { gap: SPACING.xs },
});
