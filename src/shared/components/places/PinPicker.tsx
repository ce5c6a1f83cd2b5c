import { stopDetail, stopTitle, type Point, type Stop } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INDIA_BOUNDS } from '../../../infrastructure/mapView';
import { usePinnedStop, type PinnedStop } from '../../../modules/places';
import { Button, IconButton, ListRow, Screen, Text, useBackButton } from '../ui';
import { floatingShadow, radius, space, useTheme } from '../../theme';
import { CentrePin } from './CentrePin';
import { ThemedMap } from '../map/ThemedMap';

interface PinPickerProps {
  title: string;
  /** A stop keeps its name while the pin stays close. Read once: give each start its own `key`. */
  start?: Stop | Point;
  confirmLabel: string;
  /** The stop is exactly where the pin is, and no longer approximate. */
  onConfirm: (stop: Stop) => void;
  onCancel: () => void;
}

const getPinRowText = (pinned: PinnedStop | undefined): { title: string; subtitle?: string } => {
  if (!pinned) return { title: 'Finding the address…' };
  const { stop, named } = pinned;
  return {
    title: stopTitle(stop),
    subtitle: named ? stopDetail(stop) : 'We couldn’t get its address. The pin still works.',
  };
};

/** A whole screen, shown in place of its caller's: the rider moves the map under a fixed pin. */
export const PinPicker = ({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  ...props
}: PinPickerProps): ReactElement => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [start] = useState(props.start);
  const [movedTo, setMovedTo] = useState<Point>();
  const [dragging, setDragging] = useState(false);
  const [resetCount, setResetCount] = useState(0);
  const pin = movedTo ?? start;
  const pinned = usePinnedStop(pin, start && 'address' in start ? start : undefined);

  useBackButton(onCancel);
  // A swipe from the edge would close the caller's screen instead of moving the map.
  useEffect(() => {
    navigation.setOptions({ gestureResponseDistance: 0 });
    return () => navigation.setOptions({ gestureResponseDistance: undefined });
  }, [navigation]);

  const placePin = (point?: Point): void => {
    setDragging(false);
    setMovedTo(point);
  };
  const reset = (): void => {
    placePin(undefined);
    setResetCount(resetCount + 1);
  };

  return (
    <Screen
      title={title}
      leading={<IconButton icon="arrow-left" label="Back" onPress={onCancel} />}
      footer={
        <>
          <ListRow
            icon="location-dot"
            aria-live="polite"
            {...(pin ? getPinRowText(pinned) : { title: 'Zoom in to your spot' })}
          />
          <Button
            label={confirmLabel}
            disabled={dragging || !pinned}
            onPress={() => pinned && onConfirm(pinned.stop)}
          />
        </>
      }
    >
      <View style={StyleSheet.absoluteFill}>
        <ThemedMap
          focus={start ? [start] : INDIA_BOUNDS}
          focusKey={resetCount}
          onDragStart={() => setDragging(true)}
          onDragEnd={placePin}
        />
      </View>
      <View style={[styles.hint, { backgroundColor: colors.background }]}>
        <Text variant="small" centred maxFontSizeMultiplier={1.3}>
          Move the map to put the pin on the spot
        </Text>
      </View>
      <CentrePin lifted={dragging} />
      {start && movedTo ? (
        <View style={styles.reset}>
          <IconButton floating icon="rotate-left" label="Put the pin back" onPress={reset} />
        </View>
      ) : null}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    margin: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  reset: { position: 'absolute', right: space.lg, bottom: space.xl },
});
