import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Column } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { VirtualCardSections } from '@/components/common/VirtualCardList';
import { TextField } from '@/components/forms/TextField';
import { DayPicker } from '@/components/history/DayPicker';
import { HistoryDayHeading } from '@/components/history/HistoryDayHeading';
import { HistoryEmptyState } from '@/components/history/HistoryEmptyState';
import { HistoryListHeader } from '@/components/history/HistoryListHeader';
import { OccurrenceRow } from '@/components/occurrences/OccurrenceRow';
import { QueryContent } from '@/components/states/QueryContent';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { useHistory } from '@/hooks/occurrences/useHistory';
import { spacing } from '@/theme/metrics';
import type { History } from '@/types/history';
import type { Timestamp } from '@/types/model';
import type { RootScreenProps } from '@/types/navigation';

function NextPageError({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Column gap="sm" style={styles.nextPageError}>
      <Notice>Couldn’t load older events.</Notice>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Column>
  );
}

export function HistoryScreen({ route, navigation }: RootScreenProps<'History'>): ReactElement {
  const { problemId, day } = route.params ?? {};
  const [searchText, setSearchText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [jumpCount, setJumpCount] = useState(0);
  const { query, hasNextPageFailed, loadNextPage } = useHistory({ searchText, problemId, day });
  const startTapGuard = useStartTapGuard();
  const hasNoOccurrences = query.data?.days.length === 0 && !query.data.isSearch;
  const hasControls = !hasNoOccurrences || searchText !== '';

  function selectDay(nextDay?: Timestamp): void {
    navigation.setParams({ day: nextDay });
    setJumpCount(jumpCount + 1);
  }

  /** A search starts at the newest match, whatever day the list had jumped to. */
  function changeSearchText(text: string): void {
    setSearchText(text);
    if (day) selectDay();
  }

  /** For a button that rows are about to replace. */
  function runWithTapGuard(action: () => void): void {
    startTapGuard();
    action();
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function renderList({ days, ...summary }: History): ReactElement {
    return (
      <VirtualCardSections
        // A search or a jump, even to the same day, starts at the top. A refetch keeps the position.
        key={JSON.stringify([summary.request, jumpCount])}
        sections={days.map((entry) => ({ key: entry.start, data: entry.occurrences, entry }))}
        renderHeading={({ entry }) => <HistoryDayHeading day={entry} />}
        renderRow={(occurrence) => (
          <OccurrenceRow
            occurrence={occurrence}
            label={problemId ? undefined : occurrence}
            isDateHidden
          />
        )}
        onEndReached={loadNextPage}
        onScrollBeginDrag={closePicker}
        ListHeaderComponent={
          days.length > 0 ? (
            <HistoryListHeader
              summary={summary}
              onSelectDay={(nextDay) => runWithTapGuard(() => selectDay(nextDay))}
            />
          ) : null
        }
        ListEmptyComponent={
          <HistoryEmptyState
            summary={summary}
            onClearSearch={() => runWithTapGuard(() => changeSearchText(''))}
          />
        }
        ListFooterComponent={
          hasNextPageFailed ? <NextPageError onRetry={() => runWithTapGuard(loadNextPage)} /> : null
        }
      />
    );
  }

  const pickerButton = (
    <IconButton
      icon={isPickerOpen ? 'close' : 'calendar-outline'}
      label={isPickerOpen ? 'Close the calendar' : 'Jump to a day'}
      onPress={togglePicker}
    />
  );

  return (
    <Screen kind="pushed" title="History" headerAction={hasControls && pickerButton}>
      {hasControls && (
        <View style={styles.search}>
          <TextField
            label="Search events"
            placeholder="Search events and notes"
            shortPlaceholder="Search"
            isSearch
            autoCapitalize="none"
            autoCorrect={false}
            value={searchText}
            onChange={changeSearchText}
            onFocus={closePicker}
          />
        </View>
      )}
      {hasControls && isPickerOpen && (
        <DayPicker day={day} onChange={selectDay} onClose={closePicker} />
      )}
      <QueryContent query={query}>{renderList}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  nextPageError: { marginTop: spacing.sm },
});
