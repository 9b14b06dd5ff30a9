import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { createStylesHook } from '@/hooks/common/createStylesHook';
import { radius, sizes } from '@/theme/metrics';
import { formatCount } from '@/utils/format/formatNumber';

interface LogAgainButtonProps {
  problemTitle: string;
  /** How many events it has just logged. */
  loggedCount: number;
  onPress: () => void;
}

/** Keeps its size when it shows what it has logged, so that its row does not move. */
export function LogAgainButton(props: LogAgainButtonProps): ReactElement {
  const { problemTitle, loggedCount, onPress } = props;
  const styles = useStyles();
  const status = loggedCount > 0 ? `, ${formatCount(loggedCount, 'event')} logged` : '';
  return (
    <Touchable
      aria-label={`Log again: ${problemTitle}${status}`}
      onPress={onPress}
      style={styles.button}
    >
      {loggedCount === 0 ? (
        <IconTile icon="repeat" isRound />
      ) : (
        <View style={styles.mark}>
          {loggedCount === 1 ? (
            <Icon name="checkmark" color="onPrimary" />
          ) : (
            <AppText variant="microStrong" color="onPrimary">
              +{loggedCount}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center' },
  mark: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
