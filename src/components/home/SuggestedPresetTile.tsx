import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import type { SuggestedProblem } from '@/services/queries/home';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createPresetLabel } from '@/utils/presets/presetLabel';

export function SuggestedPresetTile({ problem }: { problem: SuggestedProblem }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`Make it one tap: ${problem.title}`}
      onPress={() => navigation.navigate('PresetForm', { problemId: problem.id })}
      style={styles.tile}
    >
      <AppText variant="label">{createPresetLabel(problem.title)}</AppText>
      <Caption variant="captionStrong" color="primary">
        Make it one tap
      </Caption>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.md - sizes.border,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.neutral,
    borderRadius: radius.card,
  },
}));
