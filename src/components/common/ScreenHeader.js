import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/useSelectedTeam';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function Title({ children }) {
  return (
    <Text role="heading" variant="titleLarge" numberOfLines={1} style={styles.title}>
      {children}
    </Text>
  );
}

function TeamSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useSelectedTeam()?.name;
  return (
    <Touchable
      aria-label={t('common.switchTeam', { name })}
      onPress={() => navigation.navigate('TeamPicker')}
      style={styles.teamSwitcher}
    >
      <Title>{name}</Title>
      <Icon name="menu-down" tone="neutral" />
    </Touchable>
  );
}

/** A centred title with room for two icon buttons on each side. */
export function ScreenHeader({ title, leading, actions }) {
  const { fontScale } = useWindowDimensions();
  // Enlarged text takes the room of an absent button, at the cost of being off centre.
  const sideStyle = [styles.side, { minWidth: SIZES.touchTarget * (fontScale > 1 ? 1 : 2) }];

  return (
    <View style={styles.header}>
      <View style={sideStyle}>{leading}</View>
      {title === undefined ? <TeamSwitcher /> : <Title>{title}</Title>}
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  teamSwitcher: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
  },
});
