import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {Stack} from '../basics/Stack';
import {Card} from './Card';
import {Divider} from './Divider';
import {ErrorState} from './ErrorState';
import type {LoadState} from './loadState';
import {ScreenFrame, type FrameProps} from './ScreenFrame';
import {SectionTitle} from './SectionTitle';
import {Skeleton} from './Skeleton';

/** What react-query's `useQuery` and `useInfiniteQuery` both satisfy. */
interface ListQuery extends LoadState {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> extends FrameProps {
  /** Undefined until the first page arrives. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** A title is drawn wherever this changes from one item to the next. */
  sectionOf?: (item: Item) => string;
  query: ListQuery;
  empty: ReactNode;
  /** Cards before and after the list. */
  above?: ReactNode;
  below?: ReactNode;
  /** A `RingHero`, overlapping the list's card. */
  hero?: ReactNode;
  /** The top of the list's card, such as a title or a search field. */
  listHeader?: ReactNode;
  /** For a feed, whose items are cards themselves. */
  separateCards?: boolean;
}

/** A screen around one long list, of which only the visible part is drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  sectionOf,
  query,
  empty,
  above,
  below,
  hero,
  listHeader,
  separateCards,
  ...frame
}: Props<Item>): ReactElement {
  const styles = useStyles();
  // The list reports its end only once, and a re-read may delay or cancel the next page.
  const [countAtEnd, setCountAtEnd] = useState<number>();
  // Read here and not in the effect: react-query redraws only for what a render has read.
  const canLoadMore =
    query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const atEnd = !!items?.length && items.length === countAtEnd;
  useEffect(() => {
    if (canLoadMore && atEnd) query.fetchNextPage?.();
  }, [canLoadMore, atEnd, query]);

  const status = (): ReactNode => {
    if (query.isFetchingNextPage) return <Skeleton rows={1} />;
    if (query.isFetchNextPageError) {
      return (
        <ErrorState
          error={query.error}
          onRetry={() => query.fetchNextPage?.()}
        />
      );
    }
    if (items) return items.length === 0 && empty;
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    );
  };

  const row = (item: Item, previous: Item | undefined): ReactElement => {
    if (separateCards) {
      return <View style={styles.spaced}>{renderItem(item)}</View>;
    }
    const section = sectionOf?.(item);
    const first = previous === undefined;
    return (
      <View style={styles.row}>
        {!first && <Divider />}
        {!!section && (first || sectionOf?.(previous) !== section) && (
          <View style={!first && styles.section}>
            <SectionTitle title={section} />
          </View>
        )}
        {renderItem(item)}
      </View>
    );
  };

  const notice = status();
  const header = (
    <Stack style={separateCards && !!above && styles.spaced}>
      {above}
      {hero}
      {!separateCards && (
        <Card
          underRing={!!hero}
          style={[styles.top, !hero && !listHeader && styles.bareTop]}>
          {listHeader}
        </Card>
      )}
    </Stack>
  );
  const footer = (
    <Stack>
      {separateCards ? (
        notice && <Card>{notice}</Card>
      ) : (
        <View style={[styles.row, styles.bottom]}>{notice}</View>
      )}
      {below}
    </Stack>
  );

  return (
    <ScreenFrame {...frame}>
      {scrolling => (
        <FlatList
          {...scrolling}
          automaticallyAdjustKeyboardInsets
          data={items}
          keyExtractor={keyOf}
          renderItem={({item, index}) => row(item, items?.[index - 1])}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          onEndReached={() => setCountAtEnd(items?.length)}
          onEndReachedThreshold={1}
          initialNumToRender={8}
          maxToRenderPerBatch={6}
          windowSize={5}
        />
      )}
    </ScreenFrame>
  );
}

// The card is drawn in slices, and a rounded slice must be as tall as its corner.
const useStyles = themedStyles(colors => ({
  top: {
    paddingBottom: space.xs,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  bareTop: {height: radius.card, paddingVertical: 0},
  row: {
    // Overlapping hides seams where a slice ends between two pixels.
    marginTop: -1,
    paddingTop: 1,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
  },
  section: {paddingTop: space.md},
  bottom: {
    minHeight: radius.card,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  spaced: {paddingBottom: space.md},
}));
