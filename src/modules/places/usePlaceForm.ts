import { zodResolver } from '@hookform/resolvers/zod';
import { savedPlaceSchema, type SavedPlace, type Stop } from '@kitna/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormWrite } from '../../infrastructure/useWrite';
import { useSavedPlaces } from './hooks';
import {
  getKindNamedBy,
  getUnsavedKinds,
  PLACE_KINDS,
  PLACE_KIND_NAMES,
  type PlaceFields,
  type PlaceKind,
} from './placeRules';
import { createSavePlaceWrite } from './savedPlaces';

interface PlaceForm {
  form: UseFormReturn<PlaceFields>;
  /** The name of each kind, except a Home or Work that another place already has. */
  kinds: Partial<Record<PlaceKind, string>>;
  setKind: (kind: PlaceKind) => void;
  setLocation: (stop: Stop) => void;
  save: () => Promise<void>;
}

const getDefaultLabel = (kind: PlaceKind): string =>
  kind === 'custom' ? '' : PLACE_KIND_NAMES[kind];

/** A custom place labelled "Home" or "Work" takes that kind if it is free, and is refused if not. */
const createFormSchema = (
  unsavedKinds: PlaceKind[],
  original?: SavedPlace,
): typeof savedPlaceSchema =>
  savedPlaceSchema
    .overwrite(fields => {
      const namedKind = unsavedKinds.find(kind => kind === getKindNamedBy(fields.label));
      return fields.kind === 'custom' && namedKind ? { ...fields, kind: namedKind } : fields;
    })
    .superRefine(({ label, kind }, context) => {
      const namedKind = getKindNamedBy(label);
      const isUnchanged = label === original?.label && kind === original.kind;
      if (!namedKind || namedKind === kind || isUnchanged) return;
      const message = `Only your ${PLACE_KIND_NAMES[namedKind]} can have this label. Choose another.`;
      context.addIssue({ code: 'custom', path: ['label'], message });
    });

export const usePlaceForm = (
  original?: SavedPlace,
  initialKind: PlaceKind = 'custom',
): PlaceForm => {
  const places = useSavedPlaces();
  // Keeps the first loaded list, so that a retry after a lost response writes the same document.
  const [knownPlaces, setKnownPlaces] = useState(places);
  if (places && !knownPlaces) setKnownPlaces(places);
  const unsavedKinds = knownPlaces ? getUnsavedKinds(knownPlaces) : [];
  const form = useForm<PlaceFields>({
    resolver: zodResolver(createFormSchema(unsavedKinds, original)),
    defaultValues: original ?? { kind: initialKind, label: getDefaultLabel(initialKind) },
  });
  const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  const setKind = (kind: PlaceKind): void => {
    const current = form.getValues();
    const hasDefaultLabel = !current.label || current.label === getDefaultLabel(current.kind);
    form.setValue('kind', kind, setOptions);
    if (hasDefaultLabel) form.setValue('label', getDefaultLabel(kind), setOptions);
  };
  const setLocation = (stop: Stop): void => {
    for (const field of ['lat', 'lng', 'address'] as const)
      form.setValue(field, stop[field], setOptions);
  };
  const save = useFormWrite(form, fields =>
    createSavePlaceWrite({ fields, original, knownPlaces: knownPlaces ?? [] }),
  );

  const availableKinds = PLACE_KINDS.filter(kind =>
    ['custom', original?.kind, ...unsavedKinds].includes(kind),
  );
  const kinds = Object.fromEntries(availableKinds.map(kind => [kind, PLACE_KIND_NAMES[kind]]));
  return { form, kinds, setKind, setLocation, save };
};
