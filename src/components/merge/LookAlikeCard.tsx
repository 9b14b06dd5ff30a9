import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useLookAlikes } from '@/hooks/problems/useLookAlikes';
import { radius, spacing } from '@/theme/metrics';
import { formatCount } from '@/utils/format/formatNumber';
import { isolateText } from '@/utils/format/formatText';

function describeTitles(titles: string[]): string {
  const [first, second] = titles.map(isolateText);
  return titles.length === 2
    ? `${first} and ${second}`
    : `${first}, ${second} and ${titles.length - 2} more`;
}

export function LookAlikeCard(): ReactElement | null {
  const styles = useStyles();
  const { navigate } = useRootNavigation();
  const { isStacked } = useLayoutMode();
  const group = useLookAlikes();
  if (!group) return null;

  const problems = [...group.closeMatches, ...group.looseMatches];
  const heading = `${formatCount(problems.length, 'problem')} look alike`;
  const caption = describeTitles(problems.map(({ title }) => title));
  const params = {
    lookAlikeIds: problems.map(({ id }) => id),
    selectedIds: group.closeMatches.map(({ id }) => id),
  };
  const action = (
    <AppText variant="labelStrong" color="primary">
      Review
    </AppText>
  );
  return (
    <Touchable
      aria-label={`Review: ${heading}. ${caption}`}
      onPress={() => navigate('Merge', params)}
      style={styles.card}
    >
      {!isStacked && <Icon name="git-merge-outline" color="primary" />}
      <Column fill>
        <AppText variant="labelStrong">{heading}</AppText>
        <Caption numberOfLines={2}>{caption}</Caption>
        {isStacked && action}
      </Column>
      {!isStacked && action}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primarySubtle,
  },
}));
