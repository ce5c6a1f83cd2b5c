import {
  citySchema,
  parseCatalogDocuments,
  partnerSchema,
  type City,
  type Partner,
} from '@kitna/core';
import { collection, doc } from 'firebase/firestore';
import type * as z from 'zod';
import { readQueryOnce, subscribeToDocument } from '../../infrastructure/liveQuery';
import { getServices } from '../../infrastructure/services';
import type { Unsubscribe } from '../../infrastructure/subscriptions';

/** Reads the valid cities once. */
export const fetchCities = (onCities: (cities: City[]) => void): Unsubscribe =>
  readQueryOnce<{ id: string }>(collection(getServices().firestore, 'cities'), documents =>
    onCities(parseCatalogDocuments(citySchema, documents)),
  );

/** `onItem` receives undefined if the document is deleted or invalid. */
const createItemSubscriber =
  <Item>(collectionName: string, schema: z.ZodType<Item>) =>
  (id: string, onItem: (item: Item | undefined) => void): Unsubscribe =>
    subscribeToDocument(doc(getServices().firestore, collectionName, id), {
      onResult: ({ status, data }) => {
        if (status === 'live') onItem(parseCatalogDocuments(schema, [{ ...data, id }])[0]);
      },
    });

export const subscribeToCity = createItemSubscriber<City>('cities', citySchema);

export const subscribeToPartner = createItemSubscriber<Partner>('partners', partnerSchema);
