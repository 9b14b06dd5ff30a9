import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { useTheme } from '../contexts/ThemeProvider';
import { AnalyticsScreen } from '../screens/AnalyticsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProblemsScreen } from '../screens/ProblemsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { sizes } from '../theme/metrics';
import type { TabParamList } from '../types/navigation';
import { TabButton } from './TabButton';

/** The other tabs mount this long after Home, so that they delay neither start-up nor their first visit. */
const PRELOAD_DELAY_MS = 600;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size="lg"
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant={focused ? 'microStrong' : 'micro'}
        color={focused ? 'primary' : 'textSecondary'}
      >
        {label}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isLazy, setIsLazy] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsLazy(false)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        lazy: isLazy,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: sizes.tabBar + insets.bottom, borderTopColor: colors.border },
      }}
    >
      <Tab.Screen
        name="Log"
        component={HomeScreen}
        options={createTabOptions('Log', 'add-circle-outline', 'add-circle')}
      />
      <Tab.Screen
        name="Problems"
        component={ProblemsScreen}
        options={createTabOptions('Problems', 'podium-outline', 'podium')}
      />
      <Tab.Screen
        name="Analytics"
        component={AnalyticsScreen}
        options={createTabOptions('Analytics', 'analytics-outline', 'analytics')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings-outline', 'settings')}
      />
    </Tab.Navigator>
  );
}
