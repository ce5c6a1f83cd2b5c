import * as z from 'zod';
import { metresBetween, pointSchema, type Point } from './geo';
import { idSchema, lineSchema } from './text';

export const RIDE_TYPES = ['cab', 'auto', 'rental', 'outstation', 'bus'] as const;
export type RideType = (typeof RIDE_TYPES)[number];

export const citySchema = z.object({
  id: idSchema,
  name: lineSchema(60),
  center: pointSchema,
  radiusKm: z.number().positive(),
  /** The dialling code with its zero, such as 080. */
  stdCode: z.string().optional(),
  enabledPartnerIds: z.array(z.string()).default([]),
  busEnabled: z.boolean().default(false),
});
export type City = z.infer<typeof citySchema>;

export const partnerSupportSchema = z.object({
  /** Digits with an optional leading plus, as a `tel:` URL takes them. */
  phone: z
    .string()
    .regex(/^\+?\d{3,15}$/)
    .optional(),
  email: z.email().max(254).optional(),
  url: z
    .url({ protocol: /^https$/ })
    .max(2000)
    .optional(),
});
export type PartnerSupport = z.infer<typeof partnerSupportSchema>;

/** Riders can read a partner, so it holds no secret or private address. */
export const partnerSchema = z.object({
  id: idSchema,
  name: lineSchema(60),
  rideTypes: z.array(z.enum(RIDE_TYPES)).min(1),
  /** Labels as riders read them: Cash, UPI, Paytm. */
  paymentMethods: z.array(lineSchema(40)).min(1),
  needsLink: z.boolean(),
  active: z.boolean(),
  adapter: idSchema,
  /** What the adapter's protocol calls this partner. */
  externalId: lineSchema(200).optional(),
  /** It takes cab, auto and rental trips that have a `scheduledAt`. */
  takesScheduledRides: z.boolean().optional(),
  support: partnerSupportSchema.optional(),
});
export type Partner = z.infer<typeof partnerSchema>;

/** Skips each document that `schema` rejects, so that one bad edit does not empty the catalog. */
export const parseCatalogDocuments = <Item>(
  schema: z.ZodType<Item>,
  documents: readonly { id: string }[],
  onMalformed?: (id: string, error: z.ZodError) => void,
): Item[] =>
  documents.flatMap(document => {
    const result = schema.safeParse(document);
    if (result.success) return [result.data];
    onMalformed?.(document.id, result.error);
    return [];
  });

/** The cities whose circles hold the point, the one it lies deepest in first. */
export const citiesAround = <Area extends Pick<City, 'id' | 'center' | 'radiusKm'>>(
  point: Point,
  cities: readonly Area[],
): Area[] =>
  cities
    .map(city => ({ city, depth: metresBetween(point, city.center) / (city.radiusKm * 1000) }))
    .filter(({ depth }) => depth <= 1)
    .sort((a, b) => a.depth - b.depth || (a.city.id < b.city.id ? -1 : 1))
    .map(({ city }) => city);

export const cityAt = <Area extends Pick<City, 'id' | 'center' | 'radiusKm'>>(
  point: Point,
  cities: readonly Area[],
): Area | undefined => citiesAround(point, cities)[0];

export const partnersIn = (city: City, partners: readonly Partner[]): Partner[] => {
  const enabled = new Set(city.enabledPartnerIds);
  return partners.filter(partner => partner.active && enabled.has(partner.id));
};
