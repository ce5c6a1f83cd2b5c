import { latLngBounds, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getFocusSignature } from '../../../src/infrastructure/device/map/focusSignature';
import {
  FIT_MARGIN,
  NO_PADDING,
  STREET_ZOOM,
} from '../../../src/infrastructure/device/map/mapLook';
import type { MapViewProps } from '../../../src/infrastructure/mapView';
import { runAfterPaint } from './runAfterPaint';

const RIDER_INPUT = ['pointerdown', 'wheel', 'keydown'];

const aim = (
  map: LeafletMap,
  { focus, padding = NO_PADDING }: MapViewProps,
  animate: boolean,
): void => {
  if (focus.length === 0) return;
  // Leaflet cannot fit into less than nothing.
  const { x: width, y: height } = map.getSize();
  const room = Math.min(width, height - padding.top - padding.bottom);
  if (room <= 0) return;
  const margin = Math.min(FIT_MARGIN, room / 4);
  map.fitBounds(latLngBounds(focus.map(({ lat, lng }) => [lat, lng])), {
    paddingTopLeft: [margin, margin + padding.top],
    paddingBottomRight: [margin, margin + padding.bottom],
    maxZoom: STREET_ZOOM,
    // Left undefined, Leaflet animates short moves and jumps long ones.
    animate: animate ? undefined : false,
  });
};

/** Follows `focus`, and reports the moves that are the rider's. */
export function useCamera(map: LeafletMap, props: MapViewProps): void {
  const mover = useRef<'app' | 'rider'>('app');
  const dragging = useRef(false);
  const reducedMotion = useReducedMotion();
  const { top, bottom } = props.padding ?? NO_PADDING;
  const signature = getFocusSignature(props);
  const dismissedSignature = useRef<string>(undefined);

  const refocus = useEffectEvent((animate: boolean) => {
    if (dragging.current || signature === dismissedSignature.current) return;
    dismissedSignature.current = undefined;
    mover.current = 'app';
    aim(map, props, animate && !props.still && !reducedMotion);
  });

  const onMoveStart = useEffectEvent(() => {
    if (mover.current === 'app' || dragging.current) return;
    dragging.current = true;
    props.onDragStart?.();
  });

  const onMoveEnd = useEffectEvent(() => {
    if (!dragging.current) return;
    dragging.current = false;
    dismissedSignature.current = signature;
    const middle = map
      .getSize()
      .add([0, top - bottom])
      .divideBy(2);
    const { lat, lng } = map.containerPointToLatLng(middle).wrap();
    props.onDragEnd?.({ lat, lng });
  });

  useEffect(() => refocus(false), []);
  useEffect(() => runAfterPaint(() => refocus(true)), [signature, top, bottom]);

  useEffect(() => {
    const listening = new AbortController();
    const byRider = (): void => {
      mover.current = 'rider';
    };
    for (const input of RIDER_INPUT) {
      map.getContainer().addEventListener(input, byRider, {
        capture: true,
        passive: true,
        signal: listening.signal,
      });
    }
    const handlers = {
      movestart: () => onMoveStart(),
      moveend: () => onMoveEnd(),
      resize: () => mover.current === 'app' && refocus(false),
    };
    map.on(handlers);
    return () => {
      listening.abort();
      map.off(handlers);
    };
  }, [map]);
}
