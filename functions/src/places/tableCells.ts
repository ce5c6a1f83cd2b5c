import * as z from 'zod';
import { isInIndia } from './geometry';

/** No figure in these files reaches a thousand, so a comma can only be a decimal mark. */
export const numberCell = z
  .string()
  .regex(/^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i, 'is not a number')
  .transform(cell => Number(cell.replace(',', '.')));

export const flagCell = z.stringbool({
  truthy: ['1', '1.0', '1,0', 'true', 'yes', 'y'],
  falsy: ['0', '0.0', '0,0', 'false', 'no', 'n'],
  error: 'is not 1, 0, true, false, yes or no',
});

export const listCell = z
  .string()
  .default('')
  .transform(cell => cell.split('|').flatMap(item => item.trim() || []));

/** A code of digits, without what a spreadsheet adds when it takes one for a number. */
export const codeCell = z.string().overwrite(cell => cell.replace(/[.,]0{1,2}$|[\s.,'-]/g, ''));

export const pointCells = { lat: numberCell, lng: numberCell };

export const POINT_HEADINGS = { latitude: 'lat', longitude: 'lng', lon: 'lng', long: 'lng' };

export function checkInIndia(
  { lat, lng }: { lat: number; lng: number },
  context: z.RefinementCtx,
): void {
  if (context.issues.length > 0 || isInIndia(lat, lng)) return;
  context.addIssue(
    isInIndia(lng, lat)
      ? `lat ${lat} and lng ${lng} are swapped`
      : `the point ${lat}, ${lng} is outside India`,
  );
}
