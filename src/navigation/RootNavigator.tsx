import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeProvider';
import { useMotionDuration } from '@/hooks/common/useMotion';
import { CategoriesScreen } from '@/screens/CategoriesScreen';
import { CategoryFormScreen } from '@/screens/CategoryFormScreen';
import { ChangeCategoryScreen } from '@/screens/ChangeCategoryScreen';
import { DeleteAllDataScreen } from '@/screens/DeleteAllDataScreen';
import { DeleteCategoryScreen } from '@/screens/DeleteCategoryScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { MergeScreen } from '@/screens/MergeScreen';
import { OccurrenceFormScreen } from '@/screens/OccurrenceFormScreen';
import { PresetFormScreen } from '@/screens/PresetFormScreen';
import { PresetsScreen } from '@/screens/PresetsScreen';
import { ProblemDetailScreen } from '@/screens/ProblemDetailScreen';
import { RenameProblemScreen } from '@/screens/RenameProblemScreen';
import { SolveScreen } from '@/screens/SolveScreen';
import type { Theme } from '@/theme/colors';
import type { RootStackParamList } from '@/types/navigation';

import { RouteLayout } from './RouteLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const animationDuration = useMotionDuration();

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => (
          <RouteLayout {...props} tabName={getFocusedRouteNameFromRoute(props.route)} />
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProblemDetail" component={ProblemDetailScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Presets" component={PresetsScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="OccurrenceForm" component={OccurrenceFormScreen} />
          <Stack.Screen name="PresetForm" component={PresetFormScreen} />
          <Stack.Screen name="Merge" component={MergeScreen} />
        </Stack.Group>
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: animationDuration > 0 ? 'fade' : 'none',
            animationDuration,
          }}
        >
          <Stack.Screen name="Solve" component={SolveScreen} />
          <Stack.Screen name="RenameProblem" component={RenameProblemScreen} />
          <Stack.Screen name="ChangeCategory" component={ChangeCategoryScreen} />
          <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
          <Stack.Screen name="DeleteCategory" component={DeleteCategoryScreen} />
          <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
