import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { AnimatedCellProps } from '../../../src/infrastructure/services';

/** Keeps a row on its own compositor layer, so that each animation does not repaint the list. */
const LAYER_STYLE = { willChange: 'transform, opacity', contain: 'layout' } as ViewStyle;

const fadeIn = (element: HTMLElement): Animation => element.animate({ opacity: [0.4, 1] }, 120);

const slideFrom = (element: HTMLElement, rowOffset: number): Animation =>
  element.animate(
    { transform: [`translateY(${rowOffset * 100}%)`, 'none'] },
    { duration: 200, easing: 'ease-out' },
  );

/** Uses the Web Animations API, because Reanimated forces a style recalculation for each row. */
export function AnimatedCell({
  index,
  isAnimated,
  style,
  onLayout,
  children,
}: AnimatedCellProps): ReactElement {
  const elementRef = useRef<View & HTMLElement>(null);
  const previousIndexRef = useRef<number>(undefined);
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    const previousIndex = previousIndexRef.current;
    previousIndexRef.current = index;
    const element = elementRef.current;
    if (!element || !isAnimated || isMotionReduced) return;
    const animation =
      previousIndex === undefined ? fadeIn(element) : slideFrom(element, previousIndex - index);
    // Overlapping animations of one element run on the main thread, and not on the compositor.
    return () => animation.cancel();
  }, [index, isAnimated, isMotionReduced]);

  return (
    <View ref={elementRef} style={[style, isAnimated && LAYER_STYLE]} onLayout={onLayout}>
      {children}
    </View>
  );
}
