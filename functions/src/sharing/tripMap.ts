import {
  routeOf,
  type Point,
  type Ride,
  type RidePosition,
  type Route,
  type Stop,
  type VehicleKind,
} from '@kitna/core';
import { html } from 'hono/html';
import type { Markup } from '../platform/page';

const WIDTH = 390;
const HEIGHT = 290;
const MARGIN = 44;
/** About 500 m, so that a few metres do not fill the picture. */
const MIN_SPAN_DEGREES = 0.005;
/** With its prefix, a label of this length fits two thirds of `WIDTH`. */
const MAX_LABEL_LENGTH = 22;
/** The offsets of a label's baseline from its stop. They clear a vehicle that is at the stop. */
const LABEL_OFFSET_Y = { above: -26, below: 36 };
const LABEL_OFFSET_X = { start: -16, middle: 0, end: 16 };

interface Pixel {
  x: number;
  y: number;
}

type Projection = (point: Point) => Pixel;

const formatPixel = ({ x, y }: Pixel): string => `${x.toFixed(1)},${y.toFixed(1)}`;

const extentOf = (degrees: number[]): { middle: number; span: number } => {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return { middle: (low + high) / 2, span: Math.max(high - low, MIN_SPAN_DEGREES) };
};

const projectionFitting = (points: Point[]): Projection => {
  const lats = extentOf(points.map(({ lat }) => lat));
  const lngs = extentOf(points.map(({ lng }) => lng));
  const narrowing = Math.cos((lats.middle * Math.PI) / 180);
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / (lngs.span * narrowing),
    (HEIGHT - 2 * MARGIN) / lats.span,
  );
  return ({ lat, lng }) => ({
    x: WIDTH / 2 + (lng - lngs.middle) * narrowing * scale,
    y: HEIGHT / 2 - (lat - lats.middle) * scale,
  });
};

const PICKUP = html`<circle class="glow" r="18" /><circle class="pickup" r="8" />`;
const DROP = html`<rect class="drop" x="-8" y="-8" width="16" height="16" rx="4" />`;

// The app's markers, drawn in a square of 40.
const CAR = html`<rect
    x="13"
    y="6.5"
    width="14"
    height="27"
    rx="5"
    fill="#FFF"
    stroke="#43566A"
    stroke-width="1.2"
  />
  <path d="M15 13.5q5-2 10 0l-1 4h-8zM16 26h8l.7 3q-4.7 1.4-9.4 0z" fill="#22384A" />`;
const AUTO = html`<rect x="18.8" y="6.5" width="2.4" height="5" rx="1.2" fill="#1E2730" />
  <path
    d="M20 8.5c4.5 0 7.5 5 7.5 11V29a3 3 0 0 1-3 3h-9a3 3 0 0 1-3-3v-9.5c0-6 3-11 7.5-11z"
    fill="#12975E"
    stroke="#0B5D3A"
  />
  <path d="M16.3 12.5q3.7-1.6 7.4 0l1.3 3H15z" fill="#22384A" />
  <path d="M14.8 16h10.4l.8 4v8.5a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2V20z" fill="#FFC933" />
  <path d="M15.5 21h9M15.5 26h9" stroke="#DDA514" stroke-linecap="round" />`;

const translateShape = (shape: Markup, at: Pixel): Markup =>
  html`<g transform="translate(${formatPixel(at)})">${shape}</g>`;

const vehicleShape = (kind: VehicleKind, heading: number): Markup =>
  html`<circle class="glow pulse" r="26" />
    <g class="vehicle" transform="rotate(${heading}) scale(1.25) translate(-20,-20)"
      >${kind === 'auto' ? AUTO : CAR}</g
    >`;

const routeLine = ({ points, dashed }: Route, project: Projection): Markup =>
  html`<polyline
    class="${dashed ? 'route dashed' : 'route'}"
    points="${points.map(project).map(formatPixel).join(' ')}"
  />`;

/** Returns the address up to its first comma. The stop's `name` can be a private label. */
const formatShortAddress = ({ address }: Stop): string => {
  const characters = [...address.replace(/,.*/, '')];
  if (characters.length <= MAX_LABEL_LENGTH) return characters.join('');
  return `${characters
    .slice(0, MAX_LABEL_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
};

/** A label near an edge extends towards the centre. */
const getTextAnchor = ({ x }: Pixel): keyof typeof LABEL_OFFSET_X => {
  if (x < WIDTH / 3) return 'start';
  return x > (2 * WIDTH) / 3 ? 'end' : 'middle';
};

/** The northern stop's label is above it and the other's is below, so the two never overlap. */
const renderStopLabels = ({ pickup, drop }: Ride['trip'], project: Projection): Markup => {
  const northernStop = drop && drop.lat > pickup.lat ? drop : pickup;
  const renderLabel = (prefix: string, stop: Stop): Markup => {
    const pixel = project(stop);
    const anchor = getTextAnchor(pixel);
    const offsetY = LABEL_OFFSET_Y[stop === northernStop ? 'above' : 'below'];
    const label = html`<text x="${LABEL_OFFSET_X[anchor]}" y="${offsetY}" text-anchor="${anchor}">
      <tspan>${prefix}</tspan> · ${formatShortAddress(stop)}
    </text>`;
    return translateShape(label, pixel);
  };
  return html`${renderLabel('Pickup', pickup)} ${drop && renderLabel('Drop', drop)}`;
};

/** The route, stops and vehicle to scale, with north up. No tiles, so no outside server is asked. */
export const tripMap = (ride: Ride, position: RidePosition | undefined): Markup => {
  const { pickup, drop } = ride.trip;
  const route = routeOf(ride);
  const marked = [pickup, drop, position].filter(point => point !== undefined);
  const project = projectionFitting([...marked, ...(route?.points ?? [])]);
  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Sketch of the trip">
    ${route && routeLine(route, project)} ${translateShape(PICKUP, project(pickup))}
    ${drop && translateShape(DROP, project(drop))}
    ${position && translateShape(vehicleShape(ride.vehicleKind, position.heading), project(position))}
    ${renderStopLabels(ride.trip, project)}
  </svg>`;
};
