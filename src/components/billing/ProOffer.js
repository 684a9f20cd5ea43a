import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { Icon, Note, OptionCard, Skeleton, SkeletonBlock } from '../common';
import { ProCard } from './ProCard';

const BENEFITS = ['publishing', 'corrections', 'staff'];

function Price({ offerQuery }) {
  const { t } = useTranslation();

  if (offerQuery.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={SIZES.row} style={styles.priceSkeleton} />
      </Skeleton>
    );
  }

  if (!offerQuery.data) {
    return (
      <Note
        tone="neutral"
        title={t('billing.unavailableTitle')}
        message={t('billing.unavailableMessage')}
      />
    );
  }

  return (
    <OptionCard
      accessible
      selected
      title={t('billing.monthly')}
      subtitle={t('billing.renewal')}
      trailing={<Text variant="titleMedium">{offerQuery.data.price}</Text>}
    />
  );
}

/** What Pro gives a team, and the store's price for it. */
export function ProOffer({ teamName, offerQuery }) {
  const { t } = useTranslation();

  return (
    <>
      <ProCard subtitle={t('billing.subtitle', { name: teamName })} />
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="check-circle" tone="success" />
          <Text variant="bodyMedium" style={styles.text}>
            {t(`billing.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
      <Price offerQuery={offerQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  priceSkeleton: { borderRadius: RADIUS.md },
});
