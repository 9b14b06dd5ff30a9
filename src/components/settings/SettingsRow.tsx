import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Caption } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useTheme } from '@/contexts/ThemeProvider';
import { formatNumber } from '@/utils/format/formatNumber';

export interface SettingsRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  caption?: string;
  count?: number;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function SettingsRow(props: SettingsRowProps): ReactElement {
  const { icon, title, caption, onPress, count, isDestructive, isBusy } = props;
  const { colors } = useTheme();
  const countLabel = count !== undefined && (
    <Caption variant="label">{formatNumber(count)}</Caption>
  );
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isDestructive ? 'negative' : 'positive'} />}
      title={title}
      caption={caption}
      aria-label={caption ? title : undefined}
      titleColor={isDestructive ? 'danger' : 'textPrimary'}
      trailing={isBusy ? <ActivityIndicator color={colors.primary} /> : countLabel}
      hasChevron={!isBusy}
      onPress={onPress}
    />
  );
}
