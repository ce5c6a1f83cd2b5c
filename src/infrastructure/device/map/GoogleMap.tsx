import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../../mapView';
import { cameraFor, type Size } from './camera';
import { getFocusSignature } from './focusSignature';
import { googleStyle } from './googleStyle';
import { ImageMarker } from './ImageMarker';
import { mapColors, NO_PADDING } from './mapLook';
import { RouteLine } from './RouteLine';
import { useMarkerSlots } from './useMarkerSlots';

/** New padding stops a camera move on Android, so the move waits until the padding is in place. */
const PADDING_SETTLES_MS = 50;

const SizedMap = ({ size, ...props }: MapViewProps & { size: Size }): ReactElement => {
  const { markers, route, routeColor, dark, still, padding = NO_PADDING } = props;
  const map = useRef<MapView>(null);
  const dragging = useRef(false);
  const aimedBefore = useRef(false);
  const signature = getFocusSignature(props);
  // The focus that the rider has dragged away from. A change of padding does not return to it.
  const dismissedSignature = useRef<string>(undefined);
  // Android recreates its map, with the old camera, whenever the view is reattached to the window.
  const [timesBuilt, setTimesBuilt] = useState(0);
  const slots = useMarkerSlots(markers);
  const [initialCamera] = useState(() => cameraFor(props, size));
  const reducedMotion = useReducedMotion();

  const aim = useEffectEvent(() => {
    if (dragging.current || signature === dismissedSignature.current) return;
    dismissedSignature.current = undefined;
    const camera = cameraFor(props, size);
    if (aimedBefore.current && !still && !reducedMotion) map.current?.animateCamera(camera);
    else map.current?.setCamera(camera);
    aimedBefore.current = true;
  });

  useEffect(() => {
    if (timesBuilt === 0) return;
    const wait = setTimeout(() => aim(), PADDING_SETTLES_MS);
    return () => clearTimeout(wait);
  }, [timesBuilt, signature, padding.top, padding.bottom]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      // The style alone makes it dark: Android reads this prop once, and the theme can change.
      userInterfaceStyle="light"
      customMapStyle={googleStyle(mapColors(dark))}
      // Android crashes on padding that arrives before its map exists.
      mapPadding={timesBuilt > 0 ? { ...padding, left: 0, right: 0 } : undefined}
      onMapReady={() => {
        dismissedSignature.current = undefined;
        setTimesBuilt(times => times + 1);
      }}
      onRegionChangeStart={(_, { isGesture }) => {
        if (!isGesture || dragging.current) return;
        dragging.current = true;
        props.onDragStart?.();
      }}
      onRegionChangeComplete={({ latitude, longitude }) => {
        if (!dragging.current) return;
        dragging.current = false;
        dismissedSignature.current = signature;
        props.onDragEnd?.({ lat: latitude, lng: longitude });
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      zoomControlEnabled={false}
    >
      <RouteLine route={route} dashed color={routeColor} />
      <RouteLine route={route} dashed={false} color={routeColor} />
      {slots.map((slot, index) => (
        <ImageMarker key={index} {...slot} slotIndex={index} dark={dark} />
      ))}
    </MapView>
  );
};

export const GoogleMap = (props: MapViewProps): ReactElement => {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: mapColors(props.dark).land,
          pointerEvents: props.still ? 'none' : 'auto',
        },
      ]}
      aria-hidden={props.still}
      // Otherwise a change of `still` flattens this view, and Android recreates the reparented map.
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <SizedMap size={size} {...props} />}
    </View>
  );
};
