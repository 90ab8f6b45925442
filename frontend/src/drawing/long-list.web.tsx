import {
  memo,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  type FlatList,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';
import { Box } from './elements';
import type { LongListProps } from './long-list';

/** How many rows to add: few while the screen is being filled, and more once it scrolls. */
const STEP = { filling: 3, scrolling: 20 };
const AHEAD = { filling: '60px', scrolling: '150%' };
const END = { position: 'absolute', bottom: 0, height: 1, width: 1 } as const;

interface CellProps {
  item: unknown;
  index: number;
  renderItem?: ListRenderItem<never> | null;
}

const Cell = memo(function Cell({ renderItem, ...row }: CellProps): ReactNode {
  return <Box>{renderItem?.(row as ListRenderItemInfo<never>)}</Box>;
});

/** Grows as its end comes into view. FlatList measures every row and redraws them all several times as it opens. */
export function LongList<Item>({
  data,
  keyExtractor = (_item, index) => String(index),
  renderItem,
  initialNumToRender = 10,
  ListHeaderComponent,
  ListFooterComponent,
  ListFooterComponentStyle,
  ListEmptyComponent,
  onEndReached,
  style,
  contentContainerStyle,
  ref,
}: LongListProps<Item>): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const end = useRef<HTMLDivElement>(null);
  const [count, setCount] = useState(initialNumToRender);
  const [pace, setPace] = useState<keyof typeof STEP>('filling');
  const isWhole = count >= data.length;
  useImperativeHandle(
    ref,
    () =>
      ({
        scrollToOffset({ offset }) {
          // Asking a browser to scroll lays the page out, even if nothing moves.
          if (offset === 0 && pace === 'filling') return;
          scroll.current?.scrollTo({ y: offset });
        },
      }) as FlatList<Item>,
  );

  const reachEnd = useEffectEvent(() =>
    isWhole ? onEndReached?.() : setCount(count + STEP[pace]),
  );
  useEffect(() => {
    // A new observer reports at once, so an end that stays in view is reached again.
    const observer = new IntersectionObserver(
      (sightings) => sightings.at(-1)?.isIntersecting && reachEnd(),
      { root: scroll.current?.getScrollableNode(), rootMargin: AHEAD[pace] },
    );
    if (end.current) observer.observe(end.current);
    return () => observer.disconnect();
  }, [count, pace, data.length]);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={() => setPace('scrolling')}
      style={style}
      contentContainerStyle={contentContainerStyle}
    >
      {ListHeaderComponent && <Box>{ListHeaderComponent}</Box>}
      {data.length === 0 && ListEmptyComponent}
      {data.slice(0, count).map((item, index) => (
        <Cell
          key={keyExtractor(item, index)}
          {...{ item, index, renderItem }}
        />
      ))}
      {isWhole && ListFooterComponent && (
        <Box style={ListFooterComponentStyle}>{ListFooterComponent}</Box>
      )}
      <div ref={end} style={END} />
    </ScrollView>
  );
}
