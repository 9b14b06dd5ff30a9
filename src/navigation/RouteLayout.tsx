import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { TapGuardLayer } from '@/components/overlays/TapGuardLayer';
import { ToastViewport, type ToastPosition } from '@/components/overlays/ToastViewport';
import { useTapGuard } from '@/contexts/TapGuardProvider';
import { FLOATING_BUTTON_CLEARANCE, sizes, spacing } from '@/theme/metrics';

interface RouteLayoutProps {
  route: Route<string>;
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
  if (route.name !== 'Tabs') return { bottom };
  const hasFloatingButton = (getFocusedRouteNameFromRoute(route) ?? 'Log') === 'Log';
  return { bottom: bottom + sizes.tabBar + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0) };
}

/** Wraps every route, so that dialogs and toasts are drawn inside the topmost native screen. */
export function RouteLayout(props: RouteLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  useTapGuard(getFocusedRouteNameFromRoute(props.route));
  return (
    <TapGuardLayer>
      <OverlayHost>
        {props.children}
        <ToastViewport position={getToastPosition(props, insets)} />
      </OverlayHost>
    </TapGuardLayer>
  );
}
