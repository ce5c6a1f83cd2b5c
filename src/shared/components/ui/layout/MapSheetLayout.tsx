import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Layout } from '@ui-kitten/components';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, size, space } from '../../../theme';
import { Footer } from './Footer';

const HANDLE_HEIGHT = 20;
const PEEK_HEIGHT = 104;
/** Minimum map height, between the top buttons and the sheet, that can show a route. */
const MIN_MAP_HEIGHT = 96;

interface MapSheetLayoutProps {
  /** Draws the map, given how much of it the buttons and the sheet cover. */
  map: (padding: { top: number; bottom: number }) => ReactNode;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Floats at the sheet's top right corner. */
  aboveSheet?: ReactNode;
  /** Stays in view under the sheet, however far that is scrolled or lowered. */
  footer?: ReactNode;
  /** Fixed content cannot be dragged, and shows in the first frame, before the sheet is measured. */
  isFixed?: boolean;
  children: ReactNode;
}

const Handle = (): ReactElement => (
  <View style={styles.handle}>
    <Layout level="3" style={styles.grip} />
  </View>
);

const Surface = ({ style }: Pick<ViewProps, 'style'>): ReactElement => (
  <Layout style={[style, styles.roundedTop, styles.surface]} />
);

/** A full-bleed map under floating buttons and a sheet that is as tall as its content. */
export const MapSheetLayout = ({
  map,
  topLeft,
  topRight,
  aboveSheet,
  footer,
  isFixed,
  children,
}: MapSheetLayoutProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [collapsed, setCollapsed] = useState(false);
  const [hidden, setHidden] = useState(false);

  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    if (isFixed && collapsed) sheetRef.current?.expand();
  }, [isFixed, collapsed]);

  // An inactive screen reports height 0, at which the snap points coincide and the sheet collapses.
  const updateContainerHeight = (height: number): void => {
    setHidden(height === 0);
    if (height === 0) return;
    setContainerHeight(height);
    // The sheet remounts expanded, and does not call `onChange` for that.
    if (hidden) setCollapsed(false);
  };

  const topBarHeight = insets.top + space.md + size.touch + space.md;
  const availableHeight = containerHeight - topBarHeight;
  const bottomInset = footer ? 0 : insets.bottom;
  const contentPadding = footer ? space.sm : insets.bottom + space.md;
  const collapsedHeight = PEEK_HEIGHT + bottomInset;
  const fittedHeight = Math.min(contentHeight + HANDLE_HEIGHT, availableHeight);
  const expandedHeight = Math.max(collapsedHeight + 1, fittedHeight);
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );
  const sheetHeight = collapsed ? collapsedHeight : expandedHeight;
  const isContentClipped = HANDLE_HEIGHT + contentHeight - contentPadding > sheetHeight;

  // Under MIN_MAP_HEIGHT the camera also uses the area between the top buttons.
  const isMapShort = availableHeight - sheetHeight < MIN_MAP_HEIGHT;
  const mapPadding = { top: isMapShort ? insets.top : topBarHeight, bottom: sheetHeight };
  // On a short map `aboveSheet` would overlap `topRight`, so it moves into the same row.
  const sharesTopRow = isMapShort && Boolean(topRight);

  const content = (
    <View
      style={[styles.content, { paddingBottom: contentPadding }]}
      onLayout={event => setContentHeight(event.nativeEvent.layout.height || contentHeight)}
    >
      {children}
    </View>
  );

  return (
    <Layout style={styles.fill}>
      <View
        style={styles.container}
        onLayout={event => updateContainerHeight(event.nativeEvent.layout.height)}
      >
        <View style={StyleSheet.absoluteFill}>{map(mapPadding)}</View>
        <View style={[styles.left, { top: insets.top + space.md }]}>{topLeft}</View>
        <View style={[styles.right, { top: insets.top + space.md }]}>
          {sharesTopRow && aboveSheet}
          {topRight}
        </View>
        {!sharesTopRow && (
          <View style={[styles.right, { bottom: sheetHeight + space.md }]}>{aboveSheet}</View>
        )}
        {!hidden && (
          <BottomSheet
            ref={sheetRef}
            index={1}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            animateOnMount={false}
            onChange={index => setCollapsed(index === 0)}
            handleComponent={Handle}
            backgroundComponent={Surface}
            // By default a screen reader meets the sheet as one slider and none of its controls.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
          >
            <BottomSheetScrollView>{!isFixed && content}</BottomSheetScrollView>
          </BottomSheet>
        )}
        {/* Covers the empty sheet, which is then already in position when `isFixed` ends. */}
        {isFixed && (
          <View style={[styles.fixedArea, { top: topBarHeight }]}>
            <Layout style={[styles.roundedTop, styles.fixedPanel]}>
              <ScrollView alwaysBounceVertical={false}>{content}</ScrollView>
            </Layout>
          </View>
        )}
      </View>
      {footer ? (
        <Footer hasDivider={isContentClipped} style={{ paddingBottom: insets.bottom + space.md }}>
          {footer}
        </Footer>
      ) : null}
    </Layout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, overflow: 'hidden' },
  left: { position: 'absolute', left: space.lg, flexDirection: 'row', gap: space.sm },
  right: { position: 'absolute', right: space.lg, flexDirection: 'row', gap: space.sm },
  roundedTop: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  surface: { boxShadow: floatingShadow },
  fixedArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  fixedPanel: { flexShrink: 1, paddingTop: HANDLE_HEIGHT },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.round },
  content: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.xs },
});
