import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonProps } from '@/components/common/Button';
import { ColorDot } from '@/components/common/ColorDot';
import { Column } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import type { DialogRequest } from '@/contexts/OverlayContext';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, spacing } from '@/theme/metrics';

import { Dialog } from './Dialog';

interface ChoiceDialogProps<Value> {
  request: DialogRequest<Value>;
  onAnswer: (value: Value | null) => void;
}

export function ChoiceDialog<Value>({ request, onAnswer }: ChoiceDialogProps<Value>): ReactElement {
  const { title, message, options, choices, cancelLabel = 'Cancel' } = request;
  const styles = useStyles();
  const buttons: ButtonProps[] = choices.map(({ value, label, variant }) => ({
    label,
    variant,
    onPress: () => onAnswer(value),
  }));
  if (cancelLabel !== null)
    buttons.push({ label: cancelLabel, variant: 'plain', onPress: () => onAnswer(null) });

  return (
    <Dialog title={title} message={message} buttons={buttons} onDismiss={() => onAnswer(null)}>
      {options && (
        <Column gap="sm">
          {options.map(({ value, label, caption, dotColor }) => (
            <View key={String(value)} style={styles.option}>
              <ListRow
                aria-label={`Same as ${label}, ${caption}`}
                leading={<ColorDot color={dotColor} />}
                title={label}
                titleVariant="bodyStrong"
                caption={caption}
                hasChevron
                onPress={() => onAnswer(value)}
              />
            </View>
          ))}
        </Column>
      )}
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.primarySubtle,
  },
}));
