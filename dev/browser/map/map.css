.map,
.map-surface {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
  outline-offset: -2px;
  touch-action: none;
  user-select: none;
}

/* The few rules needed of leaflet.css, whose url() pictures Metro cannot bundle. */
.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
  pointer-events: none;
}

.leaflet-tile-pane {
  z-index: 1;
}

.leaflet-overlay-pane {
  z-index: 2;
}

.leaflet-shadow-pane {
  z-index: 3;
}

.leaflet-marker-pane {
  z-index: 4;
}

.leaflet-grab {
  cursor: grab;
}

.map-marker img {
  display: block;
}

.map-notice,
.map-label span {
  position: absolute;
  font:
    11px Inter_500Medium,
    sans-serif;
  white-space: nowrap;
  -webkit-text-stroke-width: 3px;
  paint-order: stroke;
  pointer-events: none;
}

.map-notice {
  left: 0;
  margin: 6px 12px;
}

.map-label span {
  translate: -50% -50%;
}

.map-label span::before {
  content: attr(data-label);
}

.map-city span {
  font:
    13px Inter_700Bold,
    sans-serif;
}
