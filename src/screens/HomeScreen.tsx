import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CardList } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Dock } from '@/components/home/Dock';
import { FirstRun } from '@/components/home/FirstRun';
import { LatestOccurrenceRow } from '@/components/home/LatestOccurrenceRow';
import { NoPresets } from '@/components/home/NoPresets';
import { PresetGrid } from '@/components/home/PresetGrid';
import { TodayCard } from '@/components/home/TodayCard';
import { QueryContent } from '@/components/states/QueryContent';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useHome } from '@/hooks/home/useHome';
import type { HomeData } from '@/services/queries/home';
import { spacing } from '@/theme/metrics';
import { formatDayHeading } from '@/utils/format/formatDate';

export function HomeScreen(): ReactElement {
  const { navigate } = useRootNavigation();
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
          <Section title="Latest" action={{ label: 'History', onPress: () => navigate('History') }}>
            <CardList>
              {latestOccurrences.map((occurrence) => (
                <LatestOccurrenceRow
                  key={occurrence.id}
                  occurrence={occurrence}
                  loggedCount={loggedRowIds.filter((id) => id === occurrence.id).length}
                  onLogAgain={logAgain}
                />
              ))}
            </CardList>
          </Section>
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
