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
const HEIGHT = 260;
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

const CAR = html`<rect
    x="-8.5"
    y="-16"
    width="17"
    height="32"
    rx="6.5"
    fill="#FFFFFF"
    stroke="#43566A"
    stroke-width="1.5"
  />
  <path d="M-6-7q6-3 12 0l-1.2 5h-9.6zM-4.8 7h9.6l.8 4q-5.6 2-11.2 0z" fill="#22384A" />`;

const AUTO = html`<path
    d="M-9 12V-3q2-13 9-13T9-3v15q0 3-3 3H-6q-3 0-3-3z"
    fill="#12975E"
    stroke="#FFFFFF"
    stroke-width="1.5"
  />
  <path d="M-5.5-6q5.5-6 11 0z" fill="#22384A" />
  <rect x="-7" y="-5" width="14" height="17.5" rx="3" fill="#FFC933" />`;

const placed = (shape: Markup, at: string): Markup =>
  html`<g transform="translate(${at})">${shape}</g>`;

const vehicleShape = (kind: VehicleKind, heading: number): Markup =>
  html`<circle class="glow pulse" r="26" />
    <g class="vehicle" transform="rotate(${heading})">${kind === 'auto' ? AUTO : CAR}</g>`;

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
