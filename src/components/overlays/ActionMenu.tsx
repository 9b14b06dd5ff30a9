import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/theme/metrics';

import { OverlaySheet } from './OverlaySheet';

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

export function ActionMenu({ label, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <OverlaySheet label={label} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'textPrimary'}
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? 'negative' : 'positive'} />
            }
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </ScrollView>
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
