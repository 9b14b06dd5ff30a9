import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import type { ColorName } from '@/theme/colors';
import { iconSizes } from '@/theme/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Small icons stand beside text, so they follow its size this far. */
const MAX_SMALL_ICON_SCALE = 1.4;

export function Icon(props: IconProps): ReactElement {
  const { name, size = 'md', color = 'textSecondary' } = props;
  const { colors } = useTheme();
  const { fontScale } = useLayoutMode();
  const scale = size === 'sm' ? Math.min(fontScale, MAX_SMALL_ICON_SCALE) : 1;
  return <Ionicons name={name} size={scale * iconSizes[size]} color={colors[color]} aria-hidden />;
}
