import { useMemo, useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

interface Held<Value> {
  shown: Value;
  /** For the view around the list. */
  touchHandlers: ViewProps;
  scrollHandlers: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>;
}

/** Keeps `latest` as it was for as long as a finger is down, so no row slides from under it. */
export const useHeldWhileTouched = <Value>(latest: Value): Held<Value> => {
  // Android cancels the touch when it turns into a scroll, so the drag is tracked apart.
  const [gestures, setGestures] = useState({ touch: false, pointer: false, drag: false });
  const [shown, setShown] = useState(latest);
  if (shown !== latest && !Object.values(gestures).includes(true)) setShown(latest);

  const handlers = useMemo(() => {
    const set = (change: Partial<typeof gestures>) => (): void =>
      setGestures(old => ({ ...old, ...change }));
    return {
      touchHandlers: {
        onTouchStart: set({ touch: true }),
        onTouchEnd: set({ touch: false, drag: false }),
        onTouchCancel: set({ touch: false }),
        onPointerDown: set({ pointer: true }),
        onPointerUp: set({ pointer: false }),
        onPointerLeave: set({ pointer: false }),
      },
      scrollHandlers: {
        onScrollBeginDrag: set({ drag: true }),
        onScrollEndDrag: set({ touch: false, drag: false }),
      },
    };
  }, []);
  return { shown, ...handlers };
};
