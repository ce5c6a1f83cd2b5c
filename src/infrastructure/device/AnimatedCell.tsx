import type { ReactElement } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import type { AnimatedCellProps } from '../services';

// Reanimated runs both on the UI thread, and skips them when reduce motion is enabled.
const ENTERING_ANIMATION = FadeIn.duration(120);
const LAYOUT_TRANSITION = LinearTransition.duration(200);

export const AnimatedCell = ({
  isAnimated,
  style,
  onLayout,
  children,
}: AnimatedCellProps): ReactElement => (
  <Animated.View
    entering={isAnimated ? ENTERING_ANIMATION : undefined}
    layout={isAnimated ? LAYOUT_TRANSITION : undefined}
    style={style}
    onLayout={onLayout}
  >
    {children}
  </Animated.View>
);
