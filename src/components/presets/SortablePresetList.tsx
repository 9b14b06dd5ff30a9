import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Caption } from '@/components/common/AppText';
import { useContentPadding } from '@/hooks/common/useContentPadding';
import { useReorderPresets } from '@/hooks/presets/usePresets';
import { sizes, spacing } from '@/theme/metrics';
import type { LabeledPreset } from '@/types/aggregates';

import { PresetRow } from './PresetRow';

const DRAGGED_SCALE = 1.03;

export function SortablePresetList({ presets }: { presets: LabeledPreset[] }): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const padding = useContentPadding();
  const savePresetOrder = useReorderPresets();
  // The grid keeps a dropped order by itself, so a failed write remounts it with the stored one.
  const [failureCount, setFailureCount] = useState(0);

  async function saveOrder(orderedPresets: LabeledPreset[]): Promise<boolean> {
    const orderedIds = orderedPresets.map((preset) => preset.id);
    const isSaved = await savePresetOrder(orderedIds);
    if (!isSaved) setFailureCount((count) => count + 1);
    return isSaved;
  }

  async function movePreset(preset: LabeledPreset, offset: number): Promise<void> {
    const targetIndex = presets.findIndex(({ id }) => id === preset.id) + offset;
    if (targetIndex < 0 || targetIndex >= presets.length) return;
    const orderedPresets = presets.filter(({ id }) => id !== preset.id);
    orderedPresets.splice(targetIndex, 0, preset);
    if (!(await saveOrder(orderedPresets))) return;
    AccessibilityInfo.announceForAccessibility(`Moved to ${targetIndex + 1} of ${presets.length}`);
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={[styles.content, padding]}>
      <Sortable.Grid
        key={failureCount}
        columns={1}
        data={presets}
        keyExtractor={(preset) => preset.id}
        renderItem={({ item }) => <PresetRow preset={item} onMove={movePreset} />}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && saveOrder(data)}
        scrollableRef={scrollRef}
        rowGap={spacing.sm}
        customHandle
        dragActivationDelay={0}
        // By default a touch that moves 5 points within the first frame cancels the drag.
        dragActivationFailOffset={sizes.touchTarget}
        activeItemScale={DRAGGED_SCALE}
        inactiveItemOpacity={1}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
      />
      <Caption isCentered>
        Drag a handle to reorder. On the Log tab, press and hold a preset to adjust it before
        logging.
      </Caption>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
