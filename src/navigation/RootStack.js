import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';

import { useUser } from '../hooks/account/user';
import { useSubscriptionSync } from '../hooks/teams/billing';
import { useSelectedTeamOrNull } from '../hooks/teams/selectedTeam';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CreateTeamScreen } from '../screens/teams/CreateTeamScreen';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { EnterNameScreen } from '../screens/auth/EnterNameScreen';
import { JoinTeamScreen } from '../screens/teams/JoinTeamScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TeamPickerScreen } from '../screens/teams/TeamPickerScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { useIsSignedIn } from '../stores/sessionStore';
import { TEAM_ROUTES } from './teamRoutes';
import { ManagerTabs, StaffTabs } from './TeamTabs';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function getMembershipKey(team) {
  return team ? `${team.id} ${team.role}` : 'none';
}

/**
 * Empties a screen as soon as its team or the user's role changes. The screen is still animating
 * out then, and would otherwise render another team's data, or no team at all.
 */
function MembershipBoundary({ children }) {
  const membershipKey = getMembershipKey(useSelectedTeamOrNull());
  const [initialKey] = useState(membershipKey);
  return membershipKey === initialKey && children;
}

function renderTeamScreenLayout({ children }) {
  return <MembershipBoundary>{children}</MembershipBoundary>;
}

function renderRoute(route) {
  return <Stack.Screen key={route.name} {...route} />;
}

function renderScreens({ isSignedIn, user, team }) {
  if (!isSignedIn) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </>
    );
  }

  if (user?.displayName === '')
    return <Stack.Screen name="EnterName" component={EnterNameScreen} />;

  // A new `navigationKey` resets the stack to its first screen: Main, or TeamPicker without a team.
  return (
    <Stack.Group navigationKey={getMembershipKey(team)}>
      {team && (
        <Stack.Group navigationKey={getMembershipKey(team)} screenLayout={renderTeamScreenLayout}>
          <Stack.Screen name="Main" component={team.role === 'manager' ? ManagerTabs : StaffTabs} />
          {TEAM_ROUTES.map(renderRoute)}
        </Stack.Group>
      )}
      <Stack.Screen name="TeamPicker" component={TeamPickerScreen} />
      <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
      <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
    </Stack.Group>
  );
}

export function RootStack() {
  const isSignedIn = useIsSignedIn();
  const { data: user } = useUser();
  const team = useSelectedTeamOrNull();
  useSubscriptionSync();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {renderScreens({ isSignedIn, user, team })}
    </Stack.Navigator>
  );
}
