import * as z from 'zod';
import type { Point } from './geo';
import { lineSchema } from './text';
import { stopSchema, type Stop } from './trip';

export const MIN_SEARCH_LENGTH = 3;
export const MAX_SEARCH_LENGTH = 500;

export interface FoundPlace extends Point {
  /** "Koramangala" */
  name: string;
  /** The line under the name: "Bengaluru 560034". */
  address: string;
  /** As the place files have it: city, locality, airport… */
  kind: string;
  approx: boolean;
}

export const stopAt = ({ lat, lng, name, address, approx }: FoundPlace): Stop => ({
  lat,
  lng,
  name,
  address: [name, address].filter(Boolean).join(', '),
  approx,
});

/** How many terminals of one airport the results begin with, or 0 if there is no such choice. */
export const countTerminalChoices = (places: FoundPlace[]): number => {
  const otherIndex = places.findIndex(
    ({ kind, address }) => kind !== 'airport_terminal' || address !== places[0]?.address,
  );
  const count = otherIndex < 0 ? places.length : otherIndex;
  return count > 1 ? count : 0;
};

export const MAX_LABEL_LENGTH = 30;

export const MAX_SAVED_PLACES = 50;

/** With `home` and `work`, the only ids that the security rules let a rider create. */
export const CUSTOM_PLACE_IDS = Array.from({ length: MAX_SAVED_PLACES - 2 }, (_, index) =>
  String(index + 1),
);

/** `users/{uid}/places/{id}`. Home and Work have their kind as their id, so there is one of each. */
export const savedPlaceSchema = stopSchema.pick({ lat: true, lng: true, address: true }).extend({
  label: lineSchema(MAX_LABEL_LENGTH, 'a label'),
  kind: z.enum(['home', 'work', 'custom']),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema> & { id: string };
