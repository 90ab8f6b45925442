import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import type { DragListProps } from './drag-list';

interface Drag {
  from: number;
  startY: number;
  distance: number;
  /** Where each row lay when the drag began. */
  boxes: DOMRect[];
}

const HANDLE = { display: 'flex', touchAction: 'none', cursor: 'grab' };

/** The place whose row lies under the middle of the dragged one. */
function targetOf({ from, distance, boxes }: Drag): number {
  const { top = 0, height = 0 } = boxes[from] ?? {};
  const middle = top + height / 2 + distance;
  return Math.max(boxes.filter((box) => box.top <= middle).length - 1, 0);
}

function shiftOf(place: number, drag: Drag): number {
  const { from, distance, boxes } = drag;
  if (place === from) return distance;
  const to = targetOf(drag);
  const isPassed = place >= Math.min(from, to) && place <= Math.max(from, to);
  return isPassed ? Math.sign(from - to) * (boxes[from]?.height ?? 0) : 0;
}

/** On pointer events: the phones' drag list would bring a megabyte of Reanimated and gesture-handler. */
export function DragList({ ids, renderRow, onMove }: DragListProps): ReactNode {
  const list = useRef<HTMLDivElement>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  function lift(event: PointerEvent, from: number): void {
    event.preventDefault();
    event.currentTarget.setPointerCapture(event.pointerId);
    const boxes = [...(list.current?.children ?? [])].map((row) =>
      row.getBoundingClientRect(),
    );
    setDrag({ from, startY: event.clientY, distance: 0, boxes });
  }

  const movedTo = ({ clientY }: PointerEvent): Drag | null =>
    drag && { ...drag, distance: clientY - drag.startY };

  function drop(event: PointerEvent, id: string): void {
    const last = movedTo(event);
    setDrag(null);
    if (last && targetOf(last) !== last.from) onMove(id, targetOf(last));
  }

  return (
    <div ref={list}>
      {ids.map((id, place) => (
        <div
          key={id}
          style={
            drag
              ? {
                  position: 'relative',
                  zIndex: Number(place === drag.from),
                  transform: `translateY(${shiftOf(place, drag)}px)`,
                }
              : undefined
          }
        >
          {renderRow({
            id,
            place,
            isLifted: place === drag?.from,
            asHandle: (grip) => (
              <div
                aria-hidden
                style={HANDLE}
                onPointerDown={(event) => lift(event, place)}
                onPointerMove={(event) => setDrag(movedTo(event))}
                onPointerUp={(event) => drop(event, id)}
                onPointerCancel={() => setDrag(null)}
              >
                {grip}
              </div>
            ),
          })}
        </div>
      ))}
    </div>
  );
}
