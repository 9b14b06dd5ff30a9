import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DurationFigure } from '@/components/common/DurationFigure';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { sumTotals } from '@/utils/common/totals';
import { describeMerge, type MergeNote } from '@/utils/format/describeMerge';
import { formatCount } from '@/utils/format/formatNumber';
import { joinCaption } from '@/utils/format/formatText';
import type { MergePlan } from '@/utils/problems/mergePlan';

const NOTE_ICONS: Record<MergeNote['topic'], IconName> = {
  fix: 'construct-outline',
  preset: 'flash-outline',
  category: 'pricetags-outline',
  distinction: 'git-branch-outline',
};

export function MergePreview({ plan }: { plan: MergePlan }): ReactElement {
  const { count, minutes } = sumTotals([plan.target, ...plan.sources]);
  const status = plan.target.status === 'solved' ? 'Solved' : 'Open';
  const notes = describeMerge(plan);
  return (
    <Card>
      <DurationFigure
        icon="git-merge-outline"
        label="Together"
        minutes={minutes}
        caption={joinCaption(formatCount(count, 'event'), status)}
      />
      {notes.length > 0 && (
        <Column gap="md">
          {notes.map(({ topic, text }, index) => (
            <Row key={index} gap="md" align="flex-start">
              <Icon name={NOTE_ICONS[topic]} />
              <AppText variant="label" color="textSecondary">
                {text}
              </AppText>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}
