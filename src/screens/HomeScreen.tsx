import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { DurationFigure } from '@/components/common/DurationFigure';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { LatestOccurrences } from '@/components/home/LatestOccurrences';
import { LogButton } from '@/components/home/LogButton';
import { NoPresets } from '@/components/home/NoPresets';
import { PresetGrid } from '@/components/home/PresetGrid';
import { QueryContent } from '@/components/states/QueryContent';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useHome } from '@/hooks/home/useHome';
import { useQuickLog } from '@/hooks/occurrences/useQuickLog';
import { FLOATING_BUTTON_CLEARANCE } from '@/theme/metrics';
import { formatDayHeading } from '@/utils/format/formatDate';
import { formatCount } from '@/utils/format/formatNumber';

export function HomeScreen(): ReactElement {
  const { now } = useClock();
  const query = useHome();
  const logFromTemplate = useQuickLog();
  const { isNarrow, isStacked } = useLayoutMode();
  // On a small screen the floating button would cover the empty state, which has the same action.
  const isFirstRun = query.data?.presets.length === 0 && query.data.latestOccurrences.length === 0;

  return (
    <Screen kind="tab" title={formatDayHeading(now, isStacked)}>
      <QueryContent query={query}>
        {({ today, presets, latestOccurrences }) => (
          <ScrollContent extraBottomPadding={FLOATING_BUTTON_CLEARANCE}>
            <Card>
              <DurationFigure
                label="Lost today"
                minutes={today.minutes}
                caption={today.count > 0 ? formatCount(today.count, 'event') : 'No events yet'}
              />
            </Card>
            {presets.length > 0 ? (
              <PresetGrid presets={presets} onLog={logFromTemplate} />
            ) : (
              <NoPresets isCompact={latestOccurrences.length > 0} />
            )}
            {latestOccurrences.length > 0 && (
              <LatestOccurrences occurrences={latestOccurrences} onLogAgain={logFromTemplate} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      {!(isFirstRun && isNarrow) && <LogButton />}
    </Screen>
  );
}
