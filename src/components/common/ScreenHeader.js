import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

/** A centred title with room for one icon button on its left and two on its right. */
export function ScreenHeader({ title, leading, actions }) {
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.leading]}>{leading}</View>
      {title === undefined ? <TeamSwitcher /> : <Title>{title}</Title>}
      <View style={[styles.side, styles.actions]}>{actions}</View>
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
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
  },
  // Gives up its spare room before a long title is truncated.
  leading: { flexBasis: 2 * SIZES.touchTarget, flexShrink: 1000, minWidth: SIZES.touchTarget },
  actions: { justifyContent: 'flex-end', minWidth: 2 * SIZES.touchTarget },
  title: { flexShrink: 1 },
  teamSwitcher: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
  },
});
