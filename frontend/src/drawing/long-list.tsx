import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

export interface LongListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'keyExtractor'
  | 'renderItem'
  | 'initialNumToRender'
  | 'windowSize'
  | 'onEndReachedThreshold'
  | 'style'
  | 'contentContainerStyle'
  | 'ListFooterComponentStyle'
> {
  data: readonly Item[];
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  onEndReached?: () => void;
  ref?: Ref<FlatList<Item>>;
}

export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={5}
      windowSize={5}
      {...props}
    />
  );
}
