import { mapsLink, metresBetween, pointSchema, type Point } from '@kitna/core';
import { getDigiPin } from 'digitalpin';
import fc from 'fast-check';
import OpenLocationCode from 'open-location-code-typescript';
import { describe, expect, it } from 'vitest';
import { HINTS, parsePastedText } from '../../../functions/src/places/pasted/pastedText';

const MAX_ERROR_METRES = 12;

const createDegrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5);
const pointInIndia = fc.record({ lat: createDegrees(7, 37), lng: createDegrees(69, 97) });

const formatPair = ({ lat, lng }: Point, separator = ',') =>
  [lat.toFixed(5), lng.toFixed(5)].join(separator);

function formatDms(degrees: number): string {
  const tenths = Math.round(degrees * 36_000);
  return `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}'${((tenths % 600) / 10).toFixed(1)}"`;
}

const FORMATTERS: Record<string, (point: Point) => string> = {
  'decimal degrees': point => formatPair(point, ', '),
  'longitude first': ({ lat, lng }) => formatPair({ lat: lng, lng: lat }, ' '),
  'degrees with directions': point => `${formatPair(point, '° N, ')}° E`,
  'labelled degrees': point => `Lat: ${formatPair(point, ' Long: ')}`,
  'minutes and seconds': ({ lat, lng }) => `${formatDms(lat)}N ${formatDms(lng)}E`,
  'a geo: link': point => `geo:${formatPair(point)};u=35`,
  'an Android geo: link': point => `geo:0,0?q=${formatPair(point)}(Home)`,
  'a WhatsApp location': point => `https://maps.google.com/maps?q=${formatPair(point, '%2C')}&z=17`,
  'a link with a space in it': point => `https://maps.google.com/?q=${formatPair(point, ', ')}`,
  'a Google view': point => `google.co.in/maps/@${formatPair(point)},17z`,
  'a Google place': point =>
    `https://www.google.com/maps/place/Cafe/@20.5,78.9,15z/data=!8m2!3d${formatPair(point, '!4d')}`,
  'Google directions': point =>
    `https://www.google.com/maps/dir/20.59371,78.96291/${formatPair(point)}/@20.5,78.9,9z`,
  'an Apple link': point =>
    `https://maps.apple.com/?address=MG%20Road&ll=${formatPair(point)}&q=Cafe`,
  'an Apple place': point =>
    `https://maps.apple.com/place?name=Cafe&coordinate=${formatPair(point)}`,
  'an OpenStreetMap marker': point =>
    `https://www.openstreetmap.org/?mlat=${formatPair(point, '&mlon=')}#map=5/20.5/78.9`,
  'an OpenStreetMap view': point =>
    `https://www.openstreetmap.org/#map=18/${formatPair(point, '/')}`,
  'a plus code': ({ lat, lng }) => OpenLocationCode.encode(lat, lng),
  'a plus code link': ({ lat, lng }) =>
    `https://plus.codes/${OpenLocationCode.encode(lat, lng, 11)}`,
  'a DIGIPIN': ({ lat, lng }) => `DIGIPIN: ${getDigiPin(lat, lng)}`,
};

describe('a pasted location', () => {
  it.each(Object.entries(FORMATTERS))(
    'gives the exact point of %s inside a message',
    (_, format) => {
      const prefix = fc.constantFrom('', 'I am here: ');
      const suffix = fc.constantFrom('', ' come soon', '.');
      fc.assert(
        fc.property(pointInIndia, prefix, suffix, (point, before, after) => {
          const { pastedPoint } = parsePastedText(before + format(point) + after);
          expect(pastedPoint?.approx).toBe(false);
          expect(metresBetween(pastedPoint!.point, point)).toBeLessThanOrEqual(MAX_ERROR_METRES);
        }),
      );
    },
  );

  it('reads the links that Kitna itself shares', () => {
    const point = { lat: 12.97417, lng: 77.59341 };
    expect(parsePastedText(mapsLink(point)).pastedPoint?.point).toEqual(point);
  });

  it.each(['12.97, 77.59', 'https://www.google.com/maps/@12.97417,77.59341,11z'])(
    'is approximate when it is as coarse as %s',
    text => {
      expect(parsePastedText(text).pastedPoint?.approx).toBe(true);
    },
  );

  it('ignores a marker that the length limit cut short', () => {
    const link =
      'https://www.google.com/maps/place/Cafe/@12.9741,77.5934,17z/data=!3d12.97417!4d77.5';
    expect(parsePastedText(link).pastedPoint?.point).toEqual({ lat: 12.9741, lng: 77.5934 });
  });
});

describe('a link without coordinates', () => {
  it.each([
    'https://maps.app.goo.gl/abc123',
    'goo.gl/maps/abc123',
    'https://share.google/abc123',
    'https://maps.apple/p/abc123',
    'https://osm.org/go/yy4b1',
  ])('says what to paste instead of the short link %s', link => {
    expect(parsePastedText(link)).toEqual({ searchText: '', hint: HINTS.shortLink });
  });

  it('says what to paste instead of a link to an unnamed place', () => {
    expect(parsePastedText('https://maps.google.com/?cid=123').hint).toBe(HINTS.linkWithoutPlace);
  });

  it.each([
    'Cubbon Park https://maps.app.goo.gl/abc123',
    'geo:0,0?q=Cubbon+Park',
    'https://www.google.com/maps/search/Cubbon+Park/@12.9,77.5,17z',
    'https://www.google.com/maps/dir/?api=1&origin=12.91234,77.51234&destination=Cubbon%20Park',
  ])('searches for the name in %s', text => {
    expect(parsePastedText(text).searchText).toBe('Cubbon Park');
  });
});

it.each([
  'Call 9876543232',
  '4234567898',
  'Plot 4.5, 2.5 acres',
  'H.No 8-2-293/82/A',
  '12, 77 Feet Road',
])('finds no location in "%s"', text => {
  expect(parsePastedText(text)).toEqual({ searchText: text });
});

it('gives a valid point or none, whatever the text', () => {
  const fragment = fc.constantFrom(
    ...[
      'https://',
      'geo:',
      'google.com/maps/',
      'place/',
      '?q=',
      '/@',
      '!3d',
      '!4d',
      '#map=',
      '%',
      '%E0',
    ],
    ...[
      '12.97417',
      '-977.5',
      '99',
      ',',
      ' ',
      '/',
      '°',
      "'",
      '"',
      'N',
      'E',
      '+',
      'XHFV',
      'XXXX',
      'M9',
    ],
  );
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' })), text => {
      const { pastedPoint } = parsePastedText(text);
      expect(pointSchema.optional().safeParse(pastedPoint?.point).success).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
