import { polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, type ReactNode } from 'react';
import { ROUTE_WIDTH } from '../../../src/infrastructure/device/map/mapLook';
import type { MapViewProps } from '../../../src/infrastructure/mapView';
import { PreviewMarker } from './PreviewMarker';
import { runAfterPaint } from './runAfterPaint';
import { showLabels } from './showLabels';
import { StreetLayer } from './StreetLayer';
import { useCamera } from './useCamera';

export function MapContents({ map, ...props }: MapViewProps & { map: LeafletMap }): ReactNode {
  const { markers = [], route, routeColor, dark } = props;
  useCamera(map, props);

  useEffect(() => {
    const streets = new StreetLayer(dark);
    const cancelDrawing = runAfterPaint(() => streets.addTo(map));
    return () => {
      cancelDrawing();
      streets.remove();
    };
  }, [map, dark]);

  // As text, so that the names are laid out again only when a stop has really moved.
  const stops = JSON.stringify(markers.filter(({ kind }) => kind === 'pickup' || kind === 'drop'));
  useEffect(() => showLabels(map, JSON.parse(stops)), [map, stops]);

  useEffect(() => {
    if (!route) return;
    const line = polyline(route.points, {
      className: 'map-route',
      color: routeColor,
      weight: ROUTE_WIDTH,
      dashArray: route.dashed ? '6 12' : undefined,
      interactive: false,
    }).addTo(map);
    return () => void line.remove();
  }, [map, route, routeColor]);

  return markers.map(marker => (
    <PreviewMarker key={marker.id} map={map} marker={marker} dark={dark} />
  ));
}
