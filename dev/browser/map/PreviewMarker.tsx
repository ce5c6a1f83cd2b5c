import { Asset } from 'expo-asset';
import { divIcon, marker as leafletMarker, type Map as LeafletMap, type Point } from 'leaflet';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useReducedMotion } from 'react-native-reanimated';
import auto from '../../../assets/art/markers/auto.svg';
import car from '../../../assets/art/markers/car.svg';
import dropDark from '../../../assets/art/markers/drop-dark.svg';
import drop from '../../../assets/art/markers/drop.svg';
import pickupDark from '../../../assets/art/markers/pickup-dark.svg';
import pickup from '../../../assets/art/markers/pickup.svg';
import type { MapMarker } from '../../../src/infrastructure/mapView';
import { MARKER_LAYERS } from '../../../src/infrastructure/device/map/mapLook';
import { nearestTurn, TURN_MS } from '../../../src/infrastructure/device/map/turning';

const SIZE = 40;
const LIGHT = { auto, car, drop, pickup };
const DARK = { ...LIGHT, drop: dropDark, pickup: pickupDark };

// A phone bundles its marker images. The browser has to fetch both sets before it goes offline.
for (const markerImage of new Set([...Object.values(LIGHT), ...Object.values(DARK)])) {
  const preloadedImage = new Image();
  preloadedImage.src = Asset.fromModule(markerImage).uri;
  preloadedImage.hidden = true;
  document.body.append(preloadedImage);
}

/** Slides a picture from where it was seen to where its marker now is, off the main thread. */
const glide = (picture: HTMLElement, jump: Point, duration: number): void => {
  const [x = 0, y = 0] = getComputedStyle(picture)
    .translate.split(' ')
    .map(part => parseFloat(part) || 0);
  picture.animate({ translate: [`${x - jump.x}px ${y - jump.y}px`, '0px 0px'] }, { duration });
};

const turn = (picture: HTMLElement, heading: number): void => {
  const from = parseFloat(picture.style.rotate) || 0;
  picture.style.rotate = `${nearestTurn(from, heading)}deg`;
};

interface Props {
  map: LeafletMap;
  marker: MapMarker;
  dark: boolean;
}

export function PreviewMarker({ map, marker, dark }: Props): ReactNode {
  const { kind, lat, lng, heading = 0 } = marker;
  const glideMs = useReducedMotion() ? undefined : marker.glideMs;
  const picture = useRef<HTMLImageElement>(null);
  const [holder] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    leafletMarker([lat, lng], {
      icon: divIcon({ html: holder, className: 'map-marker', iconSize: [SIZE, SIZE] }),
      zIndexOffset: MARKER_LAYERS[kind] * 1000,
      interactive: false,
      keyboard: false,
    }),
  );

  useLayoutEffect(() => {
    if (picture.current) turn(picture.current, heading);
  }, [heading]);

  useLayoutEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);

  useLayoutEffect(() => {
    const jump = map.project([lat, lng]).subtract(map.project(layer.getLatLng()));
    layer.setLatLng([lat, lng]);
    if (glideMs && picture.current) glide(picture.current, jump, glideMs);
  }, [map, layer, lat, lng, glideMs]);

  const { uri } = Asset.fromModule((dark ? DARK : LIGHT)[kind]);
  return createPortal(
    <img
      ref={picture}
      src={uri}
      alt=""
      width={SIZE}
      height={SIZE}
      data-marker={kind}
      data-lat={lat}
      data-lng={lng}
      style={{ transition: glideMs ? `rotate ${TURN_MS}ms` : undefined }}
    />,
    holder,
  );
}
