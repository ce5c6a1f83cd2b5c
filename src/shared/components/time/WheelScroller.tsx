import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShortScreen } from '../../hooks/useShortScreen';
import { size } from '../../theme';

export const WHEEL_ROW_HEIGHT = size.touch;

/** A drag that ends without momentum has no `onMomentumScrollEnd`, so scrolling is debounced. */
const SCROLL_DEBOUNCE_MS = 100;

interface WheelScrollerProps extends PropsWithChildren {
  selectedIndex: number;
  minIndex: number;
  maxIndex: number;
  onSelect: (index: number) => void;
}

/** Keeps the row at `selectedIndex` centred, and selects the row on which scrolling stops. */
export const WheelScroller = ({
  selectedIndex,
  minIndex,
  maxIndex,
  onSelect,
  children,
}: WheelScrollerProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  // Offsets on the way to a `scrollTo` target are not selections.
  const isAutoScrollingRef = useRef(true);
  const [offset, setOffset] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const isAnimated = !useReducedMotion();
  const paddingVertical = (useShortScreen() ? 1 : 2) * WHEEL_ROW_HEIGHT;

  const scrollToSelection = (animated: boolean): void => {
    const y = selectedIndex * WHEEL_ROW_HEIGHT;
    isAutoScrollingRef.current = Math.abs(y - offset) >= 1;
    if (isAutoScrollingRef.current) scrollViewRef.current?.scrollTo({ y, animated });
  };

  const handleSelectionChange = useEffectEvent(() => scrollToSelection(isAnimated));
  // The debounce timer can fire before a passive effect, and would select the previous row again.
  useLayoutEffect(() => handleSelectionChange(), [selectedIndex]);

  const handleScrollEnd = useEffectEvent(() => {
    const index = Math.min(maxIndex, Math.max(minIndex, Math.round(offset / WHEEL_ROW_HEIGHT)));
    if (isAutoScrollingRef.current || index === selectedIndex) scrollToSelection(isAnimated);
    else onSelect(index);
  });
  useEffect(() => {
    if (isDragging) return;
    const timer = setTimeout(handleScrollEnd, SCROLL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [offset, isDragging]);

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      scrollsToTop={false}
      snapToInterval={WHEEL_ROW_HEIGHT}
      decelerationRate="fast"
      scrollEventThrottle={32}
      onContentSizeChange={() => scrollToSelection(false)}
      onScroll={event => setOffset(event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => {
        isAutoScrollingRef.current = false;
        setIsDragging(true);
      }}
      onScrollEndDrag={() => setIsDragging(false)}
      style={{ height: WHEEL_ROW_HEIGHT + 2 * paddingVertical }}
      contentContainerStyle={{ paddingVertical }}
    >
      {children}
    </ScrollView>
  );
};
