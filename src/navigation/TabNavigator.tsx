import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { useTheme } from '@/contexts/ThemeProvider';
import { AnalyticsScreen } from '@/screens/AnalyticsScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ProblemsScreen } from '@/screens/ProblemsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { sizes } from '@/theme/metrics';
import type { TabParamList } from '@/types/navigation';

import { TabButton } from './TabButton';

const Tab = createBottomTabNavigator<TabParamList>();

/** With no custom label, the navigator adds the position for VoiceOver: "Log, tab, 1 of 4". */
function createTabOptions(icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size="lg"
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors, textStyles } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ navigation }) => ({
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height. iOS shows a tab enlarged on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles[navigation.isFocused() ? 'tabStrong' : 'tab'],
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: sizes.tabBar + insets.bottom, borderTopColor: colors.border },
      })}
    >
      <Tab.Screen
        name="Log"
        component={HomeScreen}
        options={createTabOptions('add-circle-outline', 'add-circle')}
      />
      <Tab.Screen
        name="Problems"
        component={ProblemsScreen}
        options={createTabOptions('podium-outline', 'podium')}
      />
      <Tab.Screen
        name="Analytics"
        component={AnalyticsScreen}
        options={createTabOptions('analytics-outline', 'analytics')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('settings-outline', 'settings')}
      />
    </Tab.Navigator>
  );
}
