import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { Button } from '../../common';

/** Three buttons with icons and full labels need this width, at the default text size. */
const FULL_BAR_WIDTH = 360;

/** True when the buttons must do without icons and long labels to stay on one line. */
export function useIsNarrowBar() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < FULL_BAR_WIDTH;
}

/** A write action that shares a row with others. */
export function ActionButton({ icon, ...props }) {
  const isNarrow = useIsNarrowBar();
  return (
    <Button
      compact
      mode="contained-tonal"
      icon={isNarrow ? undefined : icon}
      requiresConnection
      style={styles.button}
      {...props}
    />
  );
}

/** The Roster tab's footer: its `ActionButton` children, then Check. */
export function ActionBar({ rosterId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {children}
      <ActionButton
        mode="contained"
        icon="check"
        requiresConnection={false}
        onPress={() => navigation.navigate('Review', { rosterId })}
      >
        {t('roster.actions.check')}
      </ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
    marginVertical: -SPACING.xxs,
  },
  button: { flexGrow: 1 },
});
