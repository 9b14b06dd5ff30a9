import type { ReactElement } from 'react';
import {
  FlatList,
  SectionList,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/hooks/common/useContentPadding';
import { spacing } from '@/theme/metrics';

import { CardSegment } from './Card';

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
>;

interface VirtualCardListProps<Item> extends ListProps<Item> {
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

interface VirtualCardSectionsProps<Item, Section> extends ListProps<Item> {
  sections: (Section & { key: string; data: Item[] })[];
  renderHeading: (section: Section) => ReactElement;
  renderRow: (item: Item) => ReactElement;
  onScrollBeginDrag?: () => void;
}

const SHARED_LIST_PROPS = {
  initialNumToRender: 8,
  // Small batches leave the JavaScript thread free for a tap between them.
  maxToRenderPerBatch: 4,
  // In viewport heights, including the visible one.
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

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
      {...SHARED_LIST_PROPS}
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={items.length}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      renderScrollComponent={renderScrollComponent}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

/** A screen's scrolling content when it is any number of cards, each under a heading. */
export function VirtualCardSections<Item extends { id: string }, Section>({
  renderHeading,
  renderRow,
  ...listProps
}: VirtualCardSectionsProps<Item, Section>): ReactElement {
  return (
    <SectionList<Item, Section>
      {...SHARED_LIST_PROPS}
      {...listProps}
      renderSectionHeader={({ section }) => renderHeading(section)}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} count={section.data.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      // Each heading and each section's end also counts as an item.
      initialNumToRender={2 * SHARED_LIST_PROPS.initialNumToRender}
      // In viewport heights. The default is 2 pixels, which stops a scroll at the end of each page.
      onEndReachedThreshold={2}
      // A sticky header reports offset 0, so the list renders the wrong rows
      // (facebook/react-native#43597). iOS enables them by default.
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  sectionGap: { height: spacing.sm },
});
