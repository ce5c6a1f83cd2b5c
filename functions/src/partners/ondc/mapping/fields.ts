import { pointSchema, normalizeLine, type Fare } from '@kitna/core';
import * as z from 'zod';
import { normalizeErrorCode } from '../protocol';

// Many real messages break the official schema, so a bad field costs only that field.

const MAX_NESTING = 4;

export const maybe = <Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> => schema.optional().catch(undefined).optional();

/** The readable entries of a list, which may come as a lone entry, nested, or with nulls in it. */
export const listOf = <Entry>(schema: z.ZodType<Entry>): z.ZodType<Entry[]> =>
  z
    .unknown()
    .transform(value =>
      [value]
        .flat(MAX_NESTING)
        .map(entry => schema.safeParse(entry).data)
        .filter(entry => entry !== undefined),
    )
    .prefault([]);

const scalar = z.union([z.string(), z.number().transform(String)]);

/** Kept exactly as sent, since it is echoed back. */
export const id = scalar.pipe(z.string().min(1).max(300));

export const text = id.transform(normalizeLine).pipe(z.string().min(1));

/** An enum value however it is spelt: `auto-rickshaw` is `AUTO_RICKSHAW`. */
export const code = text.transform(value => value.toUpperCase().replace(/[ -]/g, '_'));

export const described = z
  .object({ descriptor: z.object({ code }) })
  .transform(({ descriptor }) => descriptor.code);

/** Older sellers put a state's code beside its descriptor. */
export const stateCode = z.union([described, z.object({ code }).transform(state => state.code)]);

export const errorCode = z.object({ code }).transform(error => normalizeErrorCode(error.code));

export const decimal = text.pipe(z.string().regex(/^-?\d+(\.\d+)?$/)).transform(Number);

export const rupees = decimal.transform(Math.round);

/** Not rounded, so that a sum or a percentage is rounded only once. */
export const amount = z.object({ value: decimal }).transform(({ value }) => value);

export const gps = z
  .string()
  .transform(value => value.split(',').map(parseFloat))
  .pipe(z.tuple([z.number(), z.number()]))
  .transform(([lat, lng]) => ({ lat, lng }))
  .pipe(pointSchema);

/** An unreadable price becomes ₹0, which Kitna refuses like any other bad fare. */
export const fare = z
  .object({ value: maybe(rupees), minimum_value: maybe(rupees), maximum_value: maybe(rupees) })
  .transform(({ value = 0, minimum_value, maximum_value }): Fare => ({
    fareMin: minimum_value ?? value,
    fareMax: maximum_value ?? value,
  }));

const tagEntries = listOf(
  z
    .object({ descriptor: z.object({ code }), value: scalar })
    .transform(({ descriptor, value }) => [descriptor.code, value] as const),
);

/** Values by code. Sellers disagree on the groups' names, so those are ignored. */
export const tags = listOf(z.object({ list: tagEntries })).transform(
  groups => new Map(groups.flatMap(({ list }) => list)),
);
export type Tags = z.infer<typeof tags>;

/** Returns undefined if the tag is absent, negative or not a number. */
export const getTagNumber = (values: Tags, tagCode: string): number | undefined => {
  const value = values.get(tagCode)?.trim() ?? '';
  return /^\d{1,9}(\.\d+)?$/.test(value) ? Number(value) : undefined;
};

/** Each group's values, by the group's code. */
export const tagGroups = listOf(
  z.object({ descriptor: z.object({ code }), list: tagEntries }),
).transform(
  groups =>
    new Map(groups.map(({ descriptor, list }) => [descriptor.code, Object.fromEntries(list)])),
);

export const parseJson = (json: string): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
};
