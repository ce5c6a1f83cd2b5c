import { latLngBounds, Map as LeafletMap } from 'leaflet';
import { useCallback, useState, type ReactNode } from 'react';
import { mapColors, NO_PADDING } from '../../../src/infrastructure/device/map/mapLook';
import { INDIA_BOUNDS, type MapViewProps } from '../../../src/infrastructure/mapView';
import './map.css';
import { MapContents } from './MapContents';

const createMap = (container: HTMLElement): LeafletMap =>
  new LeafletMap(container, {
    center: latLngBounds(INDIA_BOUNDS).getCenter(),
    zoom: 4,
    minZoom: 3,
    maxZoom: 18,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    fadeAnimation: false,
    // Leaflet drops a camera move that arrives during a zoom animation.
    zoomAnimation: false,
  });

export function PreviewMap(props: MapViewProps): ReactNode {
  const [map, setMap] = useState<LeafletMap>();

  const attach = useCallback((container: HTMLDivElement) => {
    const created = createMap(container);
    // A screen under another has no size, and keeps its view for when it is back.
    const resizes = new ResizeObserver(
      () => container.clientHeight > 0 && created.invalidateSize(),
    );
    resizes.observe(container);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  const { land, label } = mapColors(props.dark);
  return (
    <div
      className="map"
      inert={props.still}
      style={{ background: land, color: label, WebkitTextStrokeColor: land }}
    >
      <div ref={attach} className="map-surface" role="group" aria-label="Map" />
      <span className="map-notice" style={{ bottom: (props.padding ?? NO_PADDING).bottom }}>
        Preview map
      </span>
      {map && <MapContents map={map} {...props} />}
    </div>
  );
}
