import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/hooks/common/useContentPadding';
import { spacing } from '@/theme/metrics';

import { CardSegment } from './Card';

interface VirtualCardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

const INITIAL_ROW_COUNT = 8;
/** Small batches leave the JavaScript thread free for a tap between them. */
const BATCH_ROW_COUNT = 4;
/** In viewport heights, including the visible one. */
const RENDER_WINDOW_SIZE = 5;

function renderScrollComponent(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} />;
}

/** A screen's scrolling content when it is one card of any number of rows. */
export function VirtualCardList<Item extends { id: string }>({
  items,
  renderRow,
  ...listProps
}: VirtualCardListProps<Item>): ReactElement {
  return (
    <FlatList
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={items.length}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      renderScrollComponent={renderScrollComponent}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponentStyle={styles.header}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
