import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { CardList } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { sizes } from '@/theme/metrics';
import type { LabeledPreset } from '@/types/aggregates';
import { formatDuration } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';

interface PresetRowProps {
  preset: LabeledPreset;
  /** `offset` is −1 to move up and 1 to move down. */
  onMove: (preset: LabeledPreset, offset: number) => void;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function PresetRow({ preset, onMove }: PresetRowProps): ReactElement {
  const navigation = useRootNavigation();
  const caption = joinCaption(
    formatDuration(preset.minutes),
    preset.problemTitle !== preset.label && preset.problemTitle,
    preset.context,
  );
  return (
    <CardList>
      <ListRow
        aria-label={`Edit preset: ${preset.label}, ${caption}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(preset, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        leading={<ColorDot color={preset.categoryColor} />}
        title={preset.label}
        caption={caption}
        onPress={() => navigation.navigate('PresetForm', { presetId: preset.id })}
        action={
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon name="reorder-three-outline" size="lg" />
            </View>
          </Sortable.Handle>
        }
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.row,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
