import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/common/Touchable';

/** The navigator's own button gives no feedback on iOS while it is pressed. */
export function TabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}
