import type { Point } from '@kitna/core';
import { getLatLngFromDigiPin } from 'digitalpin';
import OpenLocationCode from 'open-location-code-typescript';
import { isInIndia } from '../geometry';

const PLUS_CODE = /(?<![\w+])([2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2,7}(?![\w+])/i;
const DIGIPIN = /(?<!\w)[2-9CFJKLMPT]([ –-]?[2-9CFJKLMPT]){9}(?!\w)/gi;
const DIGIPIN_GROUPS = /^(\w{10}|\w{3}\W\w{3}\W\w{4}|\w{3}\W\w{4}\W\w{3})$/;

export function findDigipin(text: string): Point | undefined {
  const isLabelled = /digi ?pin/i.test(text);
  // Ten digits with no letter are a phone number, unless the text says otherwise.
  const code = text
    .match(DIGIPIN)
    ?.find(match => DIGIPIN_GROUPS.test(match) && (isLabelled || /[a-z]/i.test(match)));
  if (!code) return undefined;
  const { latitude, longitude } = getLatLngFromDigiPin(code.replace(/\W/g, '').toUpperCase());
  const point = { lat: Number(latitude), lng: Number(longitude) };
  return isInIndia(point.lat, point.lng) ? point : undefined;
}

export function findPlusCode(text: string): string | undefined {
  const code = PLUS_CODE.exec(text)?.[0];
  return code && (OpenLocationCode.isFull(code) || OpenLocationCode.isShort(code))
    ? code
    : undefined;
}

export function isShortPlusCode(code: string): boolean {
  return OpenLocationCode.isShort(code);
}

/** A short code repeats about every 100 km, and means the occurrence nearest to `reference`. */
export function decodePlusCode(code: string, reference?: Point): Point {
  const fullCode = reference
    ? OpenLocationCode.recoverNearest(code, reference.lat, reference.lng)
    : code;
  const { latitudeCenter, longitudeCenter } = OpenLocationCode.decode(fullCode);
  return { lat: latitudeCenter, lng: longitudeCenter };
}
