import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

export interface DragRow {
  id: string;
  place: number;
  isLifted: boolean;
  /** Wraps the part of the row that drags it, which must lie at the row's left. */
  asHandle: (grip: ReactNode) => ReactNode;
}

export interface DragListProps {
  ids: string[];
  handleWidth: number;
  renderRow: (row: DragRow) => ReactNode;
  onMove: (id: string, place: number) => void;
}

// The new order counts only once the row has settled, so it settles at once.
const QUICK_SPRING = { stiffness: 2_000, damping: 40, overshootClamping: true };

/** Only the handles drag, so that the screen still scrolls from anywhere else on the list. */
export function DragList({
  ids,
  handleWidth,
  renderRow,
  onMove,
}: DragListProps): ReactNode {
  return (
    <DraggableFlatList
      data={ids}
      keyExtractor={(id) => id}
      scrollEnabled={false}
      initialNumToRender={ids.length}
      animationConfig={QUICK_SPRING}
      dragHitSlop={{ left: 0, width: handleWidth }}
      onDragEnd={({ from, to }) => {
        const id = ids[from];
        if (id !== undefined && from !== to) onMove(id, to);
      }}
      renderItem={({ item: id, drag, isActive }) =>
        renderRow({
          id,
          place: ids.indexOf(id),
          isLifted: isActive,
          asHandle: (grip) => (
            <Pressable aria-hidden onPressIn={drag}>
              {grip}
            </Pressable>
          ),
        })
      }
    />
  );
}
