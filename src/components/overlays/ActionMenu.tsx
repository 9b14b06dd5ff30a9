import { Actionsheet, ActionsheetBackdrop, ActionsheetContent } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useBlockingOverlay } from '@/hooks/common/useBlockingOverlay';
import { useMotionDuration } from '@/hooks/common/useMotion';
import { radius, spacing } from '@/theme/metrics';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  label: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** Open while mounted. It is drawn by the `OverlayHost` of the current route. */
export function ActionMenu({ label, actions, onClose }: ActionMenuProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // ActionsheetContent forwards `transition` to its animated view, though its types omit the prop.
  const motionProps = { transition: { type: 'timing', duration: useMotionDuration() } };
  useBlockingOverlay();

  return (
    <Actionsheet isOpen onClose={onClose}>
      <ActionsheetBackdrop style={styles.backdrop} />
      <ActionsheetContent
        aria-label={label}
        {...motionProps}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : 'textPrimary'}
              leading={
                <IconTile
                  icon={action.icon}
                  tone={action.isDestructive ? 'negative' : 'positive'}
                />
              }
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </ScrollView>
      </ActionsheetContent>
    </Actionsheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    pointerEvents: 'auto',
  },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
