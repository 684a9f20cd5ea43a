import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common';

/** A secondary write action that shares a row with others. */
export function ActionButton(props) {
  return (
    <Button compact mode="contained-tonal" requiresConnection style={styles.button} {...props} />
  );
}

/** The Roster tab's footer: its `ActionButton` children, then Check. */
export function ActionBar({ rosterId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {children}
      <Button
        compact
        icon="check"
        onPress={() => navigation.navigate('Review', { rosterId })}
        style={styles.button}
      >
        {t('roster.actions.check')}
      </Button>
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
