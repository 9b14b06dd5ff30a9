import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeProvider';
import type { ColorName } from '@/theme/colors';
import { iconSizes } from '@/theme/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

export function Icon(props: IconProps): ReactElement {
  const { name, size = 'md', color = 'textSecondary' } = props;
  const { colors } = useTheme();
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}
