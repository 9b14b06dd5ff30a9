import { OverlayProvider } from '@gluestack-ui/overlay';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext, type OverlayActions } from '@/contexts/OverlayContext';

import { ChoiceDialog } from './ChoiceDialog';

/**
 * Gives one route its own layer for dialogs and menus. gluestack's root layer lies behind a native
 * modal on iOS, and React Native's Modal cannot be presented while another is being dismissed, as
 * when one prompt follows another or "Discard" closes its screen. Plain views have neither limit.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [overlayCount, setOverlayCount] = useState(0);
  const dismissDialogRef = useRef<(() => void) | null>(null);

  const actions: OverlayActions = {
    showDialog: (request) =>
      new Promise((resolve) => {
        dismissDialogRef.current?.();
        dismissDialogRef.current = () => resolve(null);
        setDialog(
          <ChoiceDialog
            key={request.title}
            request={request}
            onAnswer={(value) => {
              setDialog(null);
              resolve(value);
            }}
          />,
        );
      }),
    registerOverlay() {
      setOverlayCount((count) => count + 1);
      return () => setOverlayCount((count) => count - 1);
    },
  };

  // Without `collapsable`, toggling `aria-hidden` would flatten the view and remount native children.
  return (
    <OverlayContext value={actions}>
      <OverlayProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        {dialog}
      </OverlayProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
