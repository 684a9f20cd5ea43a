import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { Avatar, Card, ListRow, Pill } from '../common';

export function TeamCard({ team, selected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: selected ? colors.primary : colors.surface }]}>
      <ListRow
        aria-selected={selected}
        leading={<Avatar name={team.name} />}
        title={team.name}
        subtitle={t('teams.memberCount', { count: team.memberCount })}
        trailing={
          <Pill
            label={t(`teams.roles.${team.role}`)}
            tone={team.role === 'manager' ? 'primary' : 'neutral'}
          />
        }
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: SIZES.selectedBorder },
  row: {
    paddingHorizontal: SPACING.lg - SIZES.selectedBorder,
    paddingVertical: SPACING.lg - SIZES.selectedBorder,
  },
});
