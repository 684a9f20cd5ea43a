import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SIZES, SPACING } from '../../../constants/theme';
import { useSelectedTeam } from '../../../hooks/teams/selectedTeam';
import { Icon } from '../display/Icon';
import { Touchable } from '../controls/Touchable';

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

function ButtonGroup({ onWidthChange, children }) {
  return (
    <View
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      style={styles.buttonGroup}
    >
      {children}
    </View>
  );
}

/** A title between icon buttons. Both sides are equally wide, which centres it. */
export function ScreenHeader({ title, leading, actions }) {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  const minWidth = Math.max(leadingWidth, actionsWidth, SIZES.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.leading, { minWidth }]}>
        <ButtonGroup onWidthChange={setLeadingWidth}>{leading}</ButtonGroup>
      </View>
      {title === undefined ? <TeamSwitcher /> : <Title>{title}</Title>}
      <View style={[styles.actions, { minWidth }]}>
        <ButtonGroup onWidthChange={setActionsWidth}>{actions}</ButtonGroup>
      </View>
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
  leading: { flex: 1, flexDirection: 'row' },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  buttonGroup: { flexDirection: 'row' },
  title: { flexShrink: 1 },
  teamSwitcher: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
  },
});
