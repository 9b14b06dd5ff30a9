import type { Route } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { TapGuardLayer } from '@/components/overlays/TapGuardLayer';
import { ToastViewport, type ToastPosition } from '@/components/overlays/ToastViewport';
import { useTapGuard } from '@/contexts/TapGuardProvider';
import { sizes, spacing } from '@/theme/metrics';

interface RouteLayoutProps {
  route: Route<string>;
  /** The focused tab. A prop, because `route` keeps its identity when the tab changes. */
  tabName: string | undefined;
  options: NativeStackNavigationOptions;
  children: ReactNode;
}

function getToastPosition({ route, options }: RouteLayoutProps, insets: EdgeInsets): ToastPosition {
  if (options.presentation) {
    // In a form the bottom belongs to the keyboard and Save, so the toast goes under the header.
    const isPageSheet = options.presentation === 'modal' && Platform.OS === 'ios';
    return { top: (isPageSheet ? 0 : insets.top) + sizes.header };
  }
  const bottom = insets.bottom + spacing.md;
  return { bottom: route.name === 'Tabs' ? bottom + sizes.tabBar : bottom };
}

/** Wraps every route, so that dialogs and toasts are drawn inside the topmost native screen. */
export function RouteLayout(props: RouteLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Home draws the toast itself, in its dock.
  const isHome = props.route.name === 'Tabs' && (props.tabName ?? 'Log') === 'Log';
  useTapGuard(props.tabName);
  return (
    <TapGuardLayer>
      <OverlayHost>
        {props.children}
        {!isHome && <ToastViewport position={getToastPosition(props, insets)} />}
      </OverlayHost>
    </TapGuardLayer>
  );
}
