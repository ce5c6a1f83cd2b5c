import { citySchema, partnerSchema, type City, type Partner } from '@kitna/core';
import { collection, doc } from 'firebase/firestore';
import type * as z from 'zod';
import { subscribeToDocument, subscribeToQuery } from '../../infrastructure/liveQuery';
import { getServices } from '../../infrastructure/services';
import type { Unsubscribe } from '../../infrastructure/subscriptions';

/** Reads the valid documents once. It uses a listener, which waits for a connection. */
const fetchCollection = <Item>(
  name: string,
  schema: z.ZodType<Item>,
  onItems: (items: Item[]) => void,
): Unsubscribe => {
  const unsubscribe = subscribeToQuery(collection(getServices().firestore, name), {
    onResult: ({ status, data }) => {
      if (status !== 'live') return;
      unsubscribe();
      onItems(data.flatMap(document => schema.safeParse(document).data ?? []));
    },
  });
  return unsubscribe;
};

export const fetchCities = (onCities: (cities: City[]) => void): Unsubscribe =>
  fetchCollection('cities', citySchema, onCities);

export const fetchPartners = (onPartners: (partners: Partner[]) => void): Unsubscribe =>
  fetchCollection('partners', partnerSchema, onPartners);

/** `onCity` receives undefined if the document is deleted or invalid. */
export const subscribeToCity = (
  id: string,
  onCity: (city: City | undefined) => void,
): Unsubscribe =>
  subscribeToDocument(doc(getServices().firestore, 'cities', id), {
    onResult: ({ status, data }) => {
      if (status === 'live') onCity(citySchema.safeParse({ ...data, id }).data);
    },
  });
