import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Layout } from '@ui-kitten/components';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, size, space } from '../../theme';

const HANDLE_HEIGHT = 20;
const PEEK_HEIGHT = 104;

interface MapSheetLayoutProps {
  /** Draws the map, given how much of it the buttons and the sheet cover. */
  map: (padding: { top: number; bottom: number }) => ReactNode;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Floats at the sheet's top right corner. */
  aboveSheet?: ReactNode;
  /** Stays in view under the sheet, however far that is scrolled or lowered. */
  footer?: ReactNode;
  children: ReactNode;
}

const Handle = (): ReactElement => (
  <View style={styles.handle}>
    <Layout level="3" style={styles.grip} />
  </View>
);

const Surface = ({ style }: Pick<ViewProps, 'style'>): ReactElement => (
  <Layout style={[style, styles.surface]} />
);

/** A full-bleed map under floating buttons and a sheet that is as tall as its content. */
export const MapSheetLayout = ({
  map,
  topLeft,
  topRight,
  aboveSheet,
  footer,
  children,
}: MapSheetLayoutProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const [stageHeight, setStageHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [lowered, setLowered] = useState(false);
  const [hidden, setHidden] = useState(false);

  // A hidden screen measures zero, where a sheet's snap points coincide and it comes back lowered.
  const measureStage = (height: number): void => {
    setHidden(height === 0);
    if (height === 0) setLowered(false);
    else setStageHeight(height);
  };

  const top = insets.top + space.md + size.touch + space.md;
  const bottomInset = footer ? 0 : insets.bottom;
  const peek = PEEK_HEIGHT + bottomInset;
  const full = Math.max(peek + 1, Math.min(contentHeight + HANDLE_HEIGHT, stageHeight - top));
  const snapPoints = useMemo(() => [peek, full], [peek, full]);
  const covered = lowered ? peek : full;
  // A map cannot fit anything into no room, so on a small phone part of it lies under the sheet.
  const bottom = Math.max(0, Math.min(covered, stageHeight - top - 2 * size.touch));

  return (
    <Layout style={styles.fill}>
      <View style={styles.stage} onLayout={event => measureStage(event.nativeEvent.layout.height)}>
        <View style={StyleSheet.absoluteFill}>{map({ top, bottom })}</View>
        <View style={[styles.left, { top: insets.top + space.md }]}>{topLeft}</View>
        <View style={[styles.right, { top: insets.top + space.md }]}>{topRight}</View>
        <View style={[styles.right, { bottom: covered + space.md }]}>{aboveSheet}</View>
        {!hidden && (
          <BottomSheet
            index={1}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            animateOnMount={false}
            onChange={index => setLowered(index === 0)}
            handleComponent={Handle}
            backgroundComponent={Surface}
            // By default a screen reader meets the sheet as one slider and none of its controls.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
          >
            <BottomSheetScrollView>
              <View
                style={[styles.content, { paddingBottom: bottomInset + space.md }]}
                onLayout={event =>
                  setContentHeight(event.nativeEvent.layout.height || contentHeight)
                }
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      ) : null}
    </Layout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  left: { position: 'absolute', left: space.lg },
  right: { position: 'absolute', right: space.lg },
  surface: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: floatingShadow,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.round },
  content: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.edge, paddingTop: space.xs },
});
