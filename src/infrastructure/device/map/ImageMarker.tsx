import type { ReactElement } from 'react';
import { Platform, type ImageRequireSource } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MarkerKind } from '../../mapView';
import { toLatLng } from './camera';
import { MARKER_LAYERS } from './mapLook';
import { useGlide } from './useGlide';
import type { MarkerSlot } from './useMarkerSlots';

const LIGHT: Record<MarkerKind, ImageRequireSource> = {
  pickup: require('../../../../assets/markers/pickup.png'),
  drop: require('../../../../assets/markers/drop.png'),
  car: require('../../../../assets/markers/car.png'),
  auto: require('../../../../assets/markers/auto.png'),
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  pickup: require('../../../../assets/markers/pickup-dark.png'),
  drop: require('../../../../assets/markers/drop-dark.png'),
};

const CENTRE = { x: 0.5, y: 0.5 };

/** Android reads only `image`. On iOS that makes a view of the picture, and `icon` a plain bitmap. */
const PICTURE_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

/**
 * Fabric mounts children in `zIndex` order, and Android's map overwrites the child at an insertion
 * index. So on Android `zIndex` follows `slotIndex`, and a new marker is always appended.
 */
const getZIndex = (kind: MarkerKind, slotIndex: number): number =>
  Platform.OS === 'android' ? slotIndex : MARKER_LAYERS[kind];

interface ImageMarkerProps extends MarkerSlot {
  slotIndex: number;
  dark: boolean;
}

/** A picture, since markers made of views flicker on Android. */
export const ImageMarker = ({
  marker,
  vacant,
  slotIndex,
  dark,
}: ImageMarkerProps): ReactElement => {
  const pose = useGlide(marker);
  return (
    <Marker
      {...{ [PICTURE_PROP]: (dark ? DARK : LIGHT)[marker.kind] }}
      identifier={marker.id}
      coordinate={toLatLng(pose)}
      rotation={pose.heading}
      opacity={vacant ? 0 : 1}
      anchor={CENTRE}
      zIndex={getZIndex(marker.kind, slotIndex)}
      flat
      tappable={false}
      tracksViewChanges={false}
    />
  );
};
