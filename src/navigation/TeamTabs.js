import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common';
import { COMPACT_FONT_SCALE_LIMIT, SIZES, SPACING } from '../constants/theme';
import { useRequestCount } from '../hooks/requests/useRequestCount';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { MyShiftsScreen } from '../screens/myShifts/MyShiftsScreen';
import { PublishedRosterScreen } from '../screens/roster/PublishedRosterScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { TeamScreen } from '../screens/teams/TeamScreen';

const Tab = createBottomTabNavigator();

const BADGE_SIZE = 18;

const MANAGER_TABS = [
  { name: 'RosterTab', component: RosterScreen, titleKey: 'roster', icon: 'calendar-month' },
  { name: 'StaffTab', component: StaffScreen, titleKey: 'staff', icon: 'account-group' },
  { name: 'SetupTab', component: SetupScreen, titleKey: 'setup', icon: 'cog' },
  { name: 'TeamTab', component: TeamScreen, titleKey: 'team', icon: 'briefcase' },
];

const STAFF_TABS = [
  { name: 'MyShiftsTab', component: MyShiftsScreen, titleKey: 'myShifts', icon: 'clock' },
  {
    name: 'PublishedRosterTab',
    component: PublishedRosterScreen,
    titleKey: 'roster',
    icon: 'calendar-month',
  },
  {
    name: 'AvailabilityTab',
    component: AvailabilityScreen,
    titleKey: 'availability',
    icon: 'calendar-check',
  },
];

/** `icon` names the filled icon of the active tab; the others show its outline variant. */
function getTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} />
    ),
  };
}

/** A screen hides the bar by setting its `isTabBarHidden` option. */
function renderTabBar(props) {
  const { descriptors, state } = props;
  const { isTabBarHidden } = descriptors[state.routes[state.index].key].options;
  return !isTabBarHidden && <BottomTabBar {...props} />;
}

function TabNavigator({ tabs, optionsByName = {} }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // The bar has no `maxFontSizeMultiplier`, and unlimited scaling would clip its labels and badge.
  const labelFontSize = fonts.labelMedium.fontSize * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...fonts.labelMedium, fontSize: labelFontSize },
        tabBarBadgeStyle: {
          color: colors.onError,
          ...fonts.labelSmall,
          lineHeight: BADGE_SIZE,
          end: -SPACING.sm,
        },
        tabBarStyle: {
          height: SIZES.row + insets.bottom,
          paddingTop: SPACING.xs,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {tabs.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...getTabOptions(t(`common.tabs.${titleKey}`), icon), ...optionsByName[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}

/** Memoised, because its parent renders again as each query behind the count completes. */
const ManagerTabNavigator = memo(function ManagerTabNavigator({ requestCount: count }) {
  const { t } = useTranslation();
  const badgeOptions = count > 0 && {
    tabBarBadge: count,
    tabBarAccessibilityLabel: t('common.tabs.staffWithRequests', { count }),
  };

  return <TabNavigator tabs={MANAGER_TABS} optionsByName={{ StaffTab: badgeOptions }} />;
});

export function ManagerTabs() {
  return <ManagerTabNavigator requestCount={useRequestCount()} />;
}

export function StaffTabs() {
  return <TabNavigator tabs={STAFF_TABS} />;
}
