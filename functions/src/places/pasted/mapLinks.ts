import { unescape } from 'node:querystring';
import { pointSchema } from '@kitna/core';
import { findCoordinates, type PastedPoint } from './coordinates';

/** A link ends at a space, unless the space is between its latitude and its longitude. */
const LINK =
  /\b(?:https?:\/\/|geo:|(?:[\w-]+\.)*(?:google\.[a-z.]+|goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?|openstreetmap\.org|osm\.org|plus\.codes)[/?])(?:\S|(?<=\d,) (?=\d+\.\d))*/i;
const SHORT_LINK =
  /^(?:(?:[\w-]+\.)*goo\.gl|g\.co|g\.page|share\.google|maps\.apple|bit\.ly|tinyurl\.com|(?:www\.)?(?:osm|openstreetmap)\.org\/go)\//;

/** The query parameters that hold the place itself, the most specific first. */
const PLACE_PARAMETERS = ['destination', 'daddr', 'coordinate', 'q', 'query', 'address', 'name'];
const VIEW_PARAMETERS = ['center', 'sll', 'viewpoint'];

/** Below this zoom level, the centre of the view is not a particular spot. */
const MIN_EXACT_ZOOM = 15;

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
/** The search field cuts a long link off, possibly in the middle of its last number. */
const UNCUT_NUMBER = String.raw`-?\d+\.\d{4,}|${NUMBER}(?=[!?&/])`;
const GOOGLE_MARKER = new RegExp(`!3d(?<lat>${NUMBER})!4d(?<lng>${UNCUT_NUMBER})`, 'g');
const GOOGLE_WAYPOINT = new RegExp(`!1d(?<lng>${NUMBER})!2d(?<lat>${UNCUT_NUMBER})`, 'g');
const GOOGLE_VIEW = new RegExp(
  `/@(?<lat>${NUMBER}),(?<lng>${NUMBER})(?:,(?<zoom>${NUMBER})z)?`,
  'g',
);
const OSM_VIEW = new RegExp(`map=(?<zoom>${NUMBER})/(?<lat>${NUMBER})/(?<lng>${NUMBER})`, 'g');
const GEO_PATH = new RegExp(`^(?<lat>${NUMBER}),(?<lng>${NUMBER})`, 'g');

interface MapLink {
  pastedPoint?: PastedPoint;
  /** The name, address or plus code in a link that has no coordinates. */
  placeText?: string;
  /** Only its server knows where it leads. */
  isShort: boolean;
}

export function findLink(text: string): string | undefined {
  return LINK.exec(text)?.[0];
}

function findLastPoint(text: string, pattern: RegExp): PastedPoint | undefined {
  const { lat, lng, zoom } = [...text.matchAll(pattern)].at(-1)?.groups ?? {};
  const { data: point } = pointSchema.safeParse({ lat: Number(lat), lng: Number(lng) });
  // Android writes `geo:0,0?q=…` for a place that it knows only by name.
  if (!point || (point.lat === 0 && point.lng === 0)) return undefined;
  return { point, approx: Number(zoom) < MIN_EXACT_ZOOM };
}

/** The place in `/maps/place/…`, `/maps/search/…` or `plus.codes/…`, or the end of `/maps/dir/…`. */
function getPathPlace({ hostname, pathname }: URL): string | undefined {
  if (hostname === 'plus.codes') return unescape(pathname.slice(1));
  const segments = /\/maps\/(?:place|search|dir)\/(.*)/.exec(pathname)?.[1]?.split('/') ?? [];
  const segment = segments.findLast(value => value !== '' && !/^(@|data=|am=)/.test(value));
  return segment && unescape(segment.replaceAll('+', ' '));
}

function readUrl(url: URL): Omit<MapLink, 'isShort'> {
  const { searchParams, pathname } = url;
  const getValues = (names: string[]): string[] =>
    names.flatMap(name => searchParams.get(name) || []);
  const findInValues = (values: string[]): PastedPoint | undefined =>
    values.map(findCoordinates).find(Boolean);
  const placeTexts = [...getValues(PLACE_PARAMETERS), getPathPlace(url) ?? []].flat();
  const decodedUrl = unescape(url.href);
  const marker =
    findInValues([
      ...placeTexts,
      getValues(['mlat', 'mlon']).join(','),
      searchParams.get('route')?.split(';').at(-1) ?? '',
    ]) ??
    findLastPoint(decodedUrl, pathname.includes('/dir/') ? GOOGLE_WAYPOINT : GOOGLE_MARKER) ??
    findLastPoint(pathname, GEO_PATH) ??
    findInValues(getValues(['ll']));
  if (marker) return { pastedPoint: marker };

  const [placeText] = placeTexts;
  // The view of a search or a route is centred on neither its result nor its destination.
  if (placeText && !pathname.includes('/maps/place/')) return { placeText };
  const view =
    findLastPoint(decodedUrl, GOOGLE_VIEW) ??
    findLastPoint(url.hash, OSM_VIEW) ??
    findInValues(getValues(VIEW_PARAMETERS));
  return view ? { pastedPoint: view } : { placeText };
}

/** Reads a Google Maps, Apple Maps, OpenStreetMap or `geo:` link. It never fetches the link. */
export function parseMapLink(link: string): MapLink {
  const href = /^(https?|geo):/i.test(link) ? link : `https://${link}`;
  if (!URL.canParse(href)) return { isShort: false };
  const url = new URL(href);
  if (SHORT_LINK.test(url.hostname + url.pathname)) return { isShort: true };
  return { ...readUrl(url), isShort: false };
}
