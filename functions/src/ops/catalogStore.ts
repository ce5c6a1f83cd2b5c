import { citySchema, parseCatalogDocuments, partnerSchema, type Partner } from '@kitna/core';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

/** Aliases are stored only so that staff can name a city by one. */
export const storedCitySchema = citySchema.extend({ aliases: z.array(z.string()).catch([]) });
export type StoredCity = z.infer<typeof storedCitySchema>;

export interface StoredCatalog {
  cities: StoredCity[];
  partners: Partner[];
  /** The documents that the functions skip, by path, with the fields at fault. */
  malformed: Map<string, string>;
}

export interface Change {
  path: string;
  /** `create` fails if the document is there, and `merge` keeps the fields that it does not name. */
  write: 'create' | 'merge' | 'replace';
  fields: DocumentData;
}

export interface PlannedChange extends Change {
  /** What staff read. */
  words: string;
}

/** Works out a command's changes without making them, or throws why it cannot. */
export type Plan = (catalog: StoredCatalog) => PlannedChange[];

export const readCatalog = async (db: Firestore): Promise<StoredCatalog> => {
  const malformed = new Map<string, string>();
  const read = async <Item>(path: string, schema: z.ZodType<Item>): Promise<Item[]> => {
    const { docs } = await db.collection(path).get();
    const documents = docs.map(doc => ({ ...doc.data(), id: doc.id }));
    return parseCatalogDocuments(schema, documents, (id, { issues }) =>
      malformed.set(`${path}/${id}`, issues.map(issue => issue.path[0]).join(', ')),
    );
  };
  const [cities, partners] = await Promise.all([
    read('cities', storedCitySchema),
    read('partners', partnerSchema),
  ]);
  return { cities, partners, malformed };
};

/** All of them or none. */
export const applyChanges = async (db: Firestore, changes: Change[]): Promise<void> => {
  const batch = db.batch();
  for (const { path, write, fields } of changes) {
    if (write === 'create') batch.create(db.doc(path), fields);
    else batch.set(db.doc(path), fields, { merge: write === 'merge' });
  }
  await batch.commit();
};
