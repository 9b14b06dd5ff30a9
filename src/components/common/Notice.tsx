import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeProvider';
import { radius, spacing } from '@/theme/metrics';
import { TONE_COLORS, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface NoticeProps {
  children: ReactNode;
  /** Without an icon, the text is centered. */
  icon?: IconName;
  tone?: Tone;
}

export function Notice({ children, icon, tone = 'neutral' }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, accent } = TONE_COLORS[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} color={accent} />}
      <AppText variant="label" isCentered={!icon} style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.field },
  text: { flex: 1 },
});
