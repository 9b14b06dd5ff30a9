import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeProvider';
import { radius, sizes } from '@/theme/metrics';
import { TONE_COLORS, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'positive', isRound }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, accent } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, isRound && styles.round, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.round },
});
