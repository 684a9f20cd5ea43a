import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMembers } from '../../hooks/staff/members';
import { useRosters } from '../../hooks/roster/rosters';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { Button, EmptyState, ListCard, ListRow, Screen } from '../common';
import { NotificationBell } from '../notifications/NotificationBell';
import { UnsavedEditsNotice } from './unsavedEdits/UnsavedEditsNotice';

function Step({ isDone, title, hint, onPress }) {
  const { t } = useTranslation();
  if (!isDone) {
    return <ListRow icon="circle-outline" title={title} subtitle={hint} onPress={onPress} />;
  }
  return (
    <ListRow
      accessible
      aria-label={t('roster.first.stepDone', { title })}
      icon="check-circle"
      iconTone="success"
      title={title}
    />
  );
}

/** The Roster tab of a team that has no roster, with the steps that lead to one. */
export function FirstRoster() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = [useShiftTypes(), useMembers(), useRosters()];
  const [shiftTypes = [], members = []] = queries.map((query) => query.data);

  return (
    <Screen queries={queries} actions={<NotificationBell />}>
      <UnsavedEditsNotice />
      <View style={styles.content}>
        <EmptyState
          title={t('roster.first.title')}
          message={t('roster.first.message')}
          style={styles.introduction}
        >
          <Button icon="plus" requiresConnection onPress={() => navigation.navigate('NewRoster')}>
            {t('roster.newRoster')}
          </Button>
        </EmptyState>
        <ListCard>
          <Step isDone title={t('roster.first.createTeam')} />
          <Step
            isDone={shiftTypes.some((shiftType) => !shiftType.archived)}
            title={t('roster.first.addShiftTypes')}
            hint={t('roster.first.addShiftTypesHint')}
            onPress={() => navigation.navigate('ReadyMadeShifts')}
          />
          <Step
            isDone={members.filter((member) => member.active).length > 1}
            title={t('roster.first.addStaff')}
            hint={t('roster.first.addStaffHint')}
            onPress={() => navigation.navigate('AddStaff')}
          />
        </ListCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  introduction: { flexGrow: 0, paddingVertical: 0 },
});
