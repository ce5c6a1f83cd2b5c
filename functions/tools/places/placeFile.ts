import * as z from 'zod';
import { readTable } from '../../src/places/csvTable';
import {
  checkInIndia,
  codeCell,
  flagCell,
  listCell,
  numberCell,
  POINT_HEADINGS,
  pointCells,
} from '../../src/places/tableCells';

export const PIN_CODE_PATTERN = /^[1-9]\d{5}$/;

const NOT_AN_IMPORTANCE = 'is not from 1 to 100';

const placeRow = z
  .object({
    name: z.string(),
    aliases: listCell,
    kind: z
      .string()
      .overwrite(kind =>
        kind
          .toLowerCase()
          .split(/[^\p{L}\p{M}\d]+/u)
          .filter(Boolean)
          .join('_'),
      )
      .default('landmark'),
    ...pointCells,
    state: z.string().default(''),
    pincode: codeCell.regex(PIN_CODE_PATTERN, 'is not a six-digit PIN code').default(''),
    importance: numberCell
      .pipe(z.number().min(1, NOT_AN_IMPORTANCE).max(100, NOT_AN_IMPORTANCE))
      .default(50),
    source: z.string().default(''),
    approx: flagCell.default(false),
  })
  .superRefine(checkInIndia);

export type PlaceRow = z.output<typeof placeRow>;

export const PLACE_COLUMNS = Object.keys(placeRow.shape);

export function readPlaceFile(path: string): PlaceRow[] {
  return readTable(path, {
    row: placeRow,
    otherHeadings: {
      ...POINT_HEADINGS,
      alias: 'aliases',
      pin: 'pincode',
      postcode: 'pincode',
      approximate: 'approx',
    },
  });
}

/** A PIN code's row is named by its digits, but riders know it by its post office, the first alias. */
export function getDisplayName({ kind, name, aliases }: PlaceRow): string {
  return kind === 'pincode' ? (aliases[0] ?? name) : name;
}

/** Most important first. */
export function sortByImportance<Row extends PlaceRow>(rows: Row[]): Row[] {
  return rows.toSorted((a, b) => b.importance - a.importance);
}
