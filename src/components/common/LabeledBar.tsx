import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';

import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { LabelValueRow } from './LabelValueRow';
import { Column, Row } from './Layout';

interface LabeledBarProps {
  label: string;
  value: string;
  /** Precedes the value. */
  detail?: string;
  percent: number;
  color: string;
  hasChevron?: boolean;
}

const BAR_HEIGHT = 8;
/** Keeps the smallest bar a visible dot beside an outlier. */
const MIN_BAR_PERCENT = 3;

/** One bar of a horizontal bar chart, under its label and value. */
export function LabeledBar(props: LabeledBarProps): ReactElement {
  const { label, value, detail, percent, color, hasChevron } = props;
  const { colors } = useTheme();
  const barShape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Column gap="xs">
      <LabelValueRow label={<AppText variant="label">{label}</AppText>}>
        {detail ? <Caption>{detail}</Caption> : null}
        <Row>
          <AppText variant="labelStrong">{value}</AppText>
          {hasChevron && <Icon name="chevron-forward" size="sm" />}
        </Row>
      </LabelValueRow>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...barShape} width="100%" fill={colors.surfaceMuted} />
        <Rect {...barShape} width={`${Math.max(MIN_BAR_PERCENT, percent)}%`} fill={color} />
      </Svg>
    </Column>
  );
}
