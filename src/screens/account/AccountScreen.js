import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppearanceSettings } from '../../components/account/AppearanceSettings';
import { DeleteAccountRow, SignOutRow } from '../../components/account/SessionExitRows';
import { LegalLinks } from '../../components/billing/LegalLinks';
import {
  Avatar,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  ToneText,
} from '../../components/common';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { LeaveTeamRow } from '../../components/teams/TeamExitRows';
import { SIZES, SPACING } from '../../constants/theme';
import { useUser } from '../../hooks/account/user';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';

function ProfileCard({ user, onPress }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={user.displayName} size={SIZES.header} />}
        title={user.displayName}
        subtitle={user.email}
        accessibilityHint={t('account.editName')}
        onPress={onPress}
        style={styles.profile}
      />
    </ListCard>
  );
}

/** Only the profile waits for the server, so that the user can always sign out. */
export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const userQuery = useUser();
  const team = useSelectedTeam();

  return (
    <Screen title={t('account.title')}>
      <QueryState inline queries={[userQuery]} skeleton={<Skeleton rowCount={1} />}>
        <ProfileCard user={userQuery.data} onPress={() => navigation.navigate('EditName')} />
        <NotificationSettings />
      </QueryState>
      <AppearanceSettings />
      <ListCard>
        <SignOutRow />
        {team && <LeaveTeamRow team={team} />}
        <DeleteAccountRow />
      </ListCard>
      <View style={styles.about}>
        <ToneText>{t('account.version', { version: Constants.expoConfig.version })}</ToneText>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: SPACING.lg },
  about: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
