import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import type { Point } from './projection';

const MAX_TAP_DISTANCE = 4;
export const NO_OFFSET: Point = { x: 0, y: 0 };

interface DragCallbacks {
  onTap?: (point: Point) => void;
  onDragEnd: (offset: Point) => void;
}

/** Returns the offset of the drag in progress, and the responder props of the dragged view. */
export function useDrag({ onTap, onDragEnd }: DragCallbacks): [Point, GestureResponderHandlers] {
  const start = useRef(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);

  function getOffset({ nativeEvent }: GestureResponderEvent): Point {
    return { x: nativeEvent.pageX - start.current.x, y: nativeEvent.pageY - start.current.y };
  }

  function finishGesture(event: GestureResponderEvent): void {
    const finalOffset = getOffset(event);
    setOffset(NO_OFFSET);
    if (Math.hypot(finalOffset.x, finalOffset.y) > MAX_TAP_DISTANCE) onDragEnd(finalOffset);
    else onTap?.({ x: event.nativeEvent.locationX, y: event.nativeEvent.locationY });
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    onResponderMove: (event) => setOffset(getOffset(event)),
    onResponderRelease: finishGesture,
    onResponderTerminate: () => setOffset(NO_OFFSET),
  };
  return [offset, handlers];
}
