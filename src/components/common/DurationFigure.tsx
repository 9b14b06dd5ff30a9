import type { ReactElement, ReactNode } from 'react';

import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { formatDuration, splitDuration } from '@/utils/format/formatNumber';

import { AppText, Caption } from './AppText';
import { CardHeading } from './Card';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';

interface DurationFigureProps {
  label: string;
  minutes: number;
  caption?: ReactNode;
  icon?: IconName;
}

/** The headline of a card: a small label over one large duration. */
export function DurationFigure(props: DurationFigureProps): ReactElement {
  const { label, minutes, caption, icon = 'hourglass-outline' } = props;
  const { isStacked } = useLayoutMode();
  return (
    <Column gap="xxs">
      <CardHeading icon={icon} label={label} />
      <Row
        wrap
        accessible
        role="img"
        aria-label={`${label}: ${formatDuration(minutes)}`}
        justify="center"
      >
        {splitDuration(minutes).map(({ value, unit }) => (
          <Row key={unit} gap="xs" align="baseline">
            <AppText variant="figure">{value}</AppText>
            <Caption variant={isStacked ? 'caption' : 'body'}>{unit}</Caption>
          </Row>
        ))}
      </Row>
      {caption ? <Caption isCentered>{caption}</Caption> : null}
    </Column>
  );
}
