import { citySchema } from '@kitna/core';
import * as z from 'zod';
import { readTable } from './csvTable';
import {
  checkInIndia,
  codeCell,
  listCell,
  numberCell,
  POINT_HEADINGS,
  pointCells,
} from './tableCells';

export interface CityRow {
  id: string;
  name: string;
  aliases: string[];
  state: string;
  center: { lat: number; lng: number };
  radiusKm: number;
  /** With its leading zero, such as "080". Empty where the file gives none. */
  stdCode: string;
}

/** A town whose dialling code is not that of its service area. */
export type StdArea = Pick<CityRow, 'name' | 'center' | 'stdCode'>;

// Spreadsheets drop the zero that every dialling code starts with.
const stdCodeCell = codeCell
  .regex(/^0?[1-9]\d{1,3}$/, 'is not a dialling code such as 080')
  .transform(code => code.replace(/^0?/, '0'));

/** A cell with the length limit of `field`. */
const createTextCell = (field: z.ZodString): z.ZodString =>
  z.string().refine(cell => field.safeParse(cell).success, 'is too long');

const cityRow = z
  .object({
    id: z
      .string()
      .toLowerCase()
      .regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'may hold only letters, digits and hyphens')
      .pipe(createTextCell(citySchema.shape.id)),
    name: createTextCell(citySchema.shape.name),
    aliases: listCell,
    state: z.string().default(''),
    ...pointCells,
    radiusKm: numberCell.pipe(z.number().positive('is not above 0').max(200, 'is over 200 km')),
    stdCode: stdCodeCell.default(''),
  })
  .superRefine(checkInIndia);

const stdAreaRow = z
  .object({ name: z.string(), ...pointCells, stdCode: stdCodeCell })
  .superRefine(checkInIndia);

export function readCityFile(path: string): CityRow[] {
  const otherHeadings = { ...POINT_HEADINGS, alias: 'aliases', std: 'stdCode' };
  return readTable(path, { row: cityRow, otherHeadings, unique: 'id' }).map(nestCenter);
}

export function readStdAreaFile(path: string): StdArea[] {
  return readTable(path, { row: stdAreaRow, otherHeadings: POINT_HEADINGS }).map(nestCenter);
}

function nestCenter<Row extends CityRow['center']>({
  lat,
  lng,
  ...rest
}: Row): Omit<Row, 'lat' | 'lng'> & Pick<CityRow, 'center'> {
  return { ...rest, center: { lat, lng } };
}
