import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Dock } from '@/components/home/Dock';
import { FirstRun } from '@/components/home/FirstRun';
import { LatestOccurrences } from '@/components/home/LatestOccurrences';
import { NoPresets } from '@/components/home/NoPresets';
import { PresetGrid } from '@/components/home/PresetGrid';
import { TodayCard } from '@/components/home/TodayCard';
import { QueryContent } from '@/components/states/QueryContent';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useHome } from '@/hooks/home/useHome';
import type { HomeData } from '@/services/queries/home';
import { spacing } from '@/theme/metrics';
import { formatDayHeading } from '@/utils/format/formatDate';

export function HomeScreen(): ReactElement {
  const { now } = useClock();
  const { isStacked } = useLayoutMode();
  const { query, loggedRowIds, logPreset, logAgain } = useHome();

  function renderContent(data: HomeData): ReactElement {
    const { days, presets, suggestedProblem, latestOccurrences } = data;
    if (presets.length === 0 && latestOccurrences.length === 0) return <FirstRun />;
    return (
      <>
        <TodayCard days={days} />
        {presets.length > 0 ? (
          <PresetGrid presets={presets} suggestedProblem={suggestedProblem} onLog={logPreset} />
        ) : (
          <NoPresets suggestedProblem={suggestedProblem} />
        )}
        {latestOccurrences.length > 0 && (
          <LatestOccurrences
            occurrences={latestOccurrences}
            loggedRowIds={loggedRowIds}
            onLogAgain={logAgain}
          />
        )}
      </>
    );
  }

  return (
    <Screen kind="tab" title={formatDayHeading(now, isStacked)}>
      <View style={styles.body}>
        <QueryContent query={query}>
          {(data) => (
            <ScrollView contentContainerStyle={styles.content}>{renderContent(data)}</ScrollView>
          )}
        </QueryContent>
      </View>
      <Dock />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
