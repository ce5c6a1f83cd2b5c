import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  hasOverflow: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether a `ScrollView` clips its content, not counting `bottomPadding`. */
export const useScrollOverflow = (bottomPadding = 0): ScrollOverflow => {
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);
  const updateHeight = (name: 'viewport' | 'content', height: number): void => {
    heightsRef.current[name] = Math.round(height);
    const { viewport, content } = heightsRef.current;
    setHasOverflow(content - bottomPadding > viewport);
  };
  return {
    hasOverflow,
    scrollViewProps: {
      onLayout: event => updateHeight('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => updateHeight('content', height),
    },
  };
};
