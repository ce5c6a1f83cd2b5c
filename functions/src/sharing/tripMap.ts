import {
  routeOf,
  type Point,
  type Ride,
  type RidePosition,
  type Route,
  type VehicleKind,
} from '@kitna/core';
import { html } from 'hono/html';
import type { Markup } from '../platform/page';

const WIDTH = 390;
const HEIGHT = 290;
const MARGIN = 44;
/** About 500 m, so that a few metres do not fill the picture. */
const MIN_SPAN_DEGREES = 0.005;

/** Gives a point's "x,y" in the picture. */
type Projection = (point: Point) => string;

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
  return ({ lat, lng }) => {
    const x = WIDTH / 2 + (lng - lngs.middle) * narrowing * scale;
    const y = HEIGHT / 2 - (lat - lats.middle) * scale;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  };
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

const placed = (shape: Markup, at: string): Markup =>
  html`<g transform="translate(${at})">${shape}</g>`;

const vehicleShape = (kind: VehicleKind, heading: number): Markup =>
  html`<circle class="glow pulse" r="26" />
    <g class="vehicle" transform="rotate(${heading}) scale(1.25) translate(-20,-20)"
      >${kind === 'auto' ? AUTO : CAR}</g
    >`;

const routeLine = ({ points, dashed }: Route, project: Projection): Markup =>
  html`<polyline
    class="${dashed ? 'route dashed' : 'route'}"
    points="${points.map(project).join(' ')}"
  />`;

/** The route, stops and vehicle to scale, with north up. No tiles, so no outside server is asked. */
export const tripMap = (ride: Ride, position: RidePosition | undefined): Markup => {
  const { pickup, drop } = ride.trip;
  const route = routeOf(ride);
  const marked = [pickup, drop, position].filter(point => point !== undefined);
  const project = projectionFitting([...marked, ...(route?.points ?? [])]);
  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Sketch of the trip">
    ${route && routeLine(route, project)} ${placed(PICKUP, project(pickup))}
    ${drop && placed(DROP, project(drop))}
    ${position && placed(vehicleShape(ride.vehicleKind, position.heading), project(position))}
  </svg>`;
};
