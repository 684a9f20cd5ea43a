import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { GradientCard, Icon } from '../common';

export function ProCard({ subtitle, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <GradientCard>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text role="heading" variant="headlineSmall">
            {t('billing.title')}
          </Text>
          <Text variant="bodyMedium">{subtitle}</Text>
        </View>
        <Icon name="star-four-points" size={SIZES.iconLarge} color={colors.onHero} />
      </View>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
