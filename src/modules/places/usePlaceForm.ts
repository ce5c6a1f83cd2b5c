import { zodResolver } from '@hookform/resolvers/zod';
import { savedPlaceSchema, type SavedPlace, type Stop } from '@kitna/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../infrastructure/failures';
import {
  newPlaceId,
  savePlace,
  unsavedKinds,
  useSavedPlaces,
  PLACE_KINDS,
  PLACE_KIND_NAMES,
  type PlaceFields,
  type PlaceKind,
} from './savedPlaces';

interface PlaceForm {
  form: UseFormReturn<PlaceFields>;
  /** Each kind's name, less a Home or Work that is already another place. */
  kinds: Partial<Record<PlaceKind, string>>;
  setKind: (kind: PlaceKind) => void;
  setLocation: (stop: Stop) => void;
  /** A failure becomes the form's root error. */
  save: () => Promise<void>;
}

const labelFor = (kind: PlaceKind): string => (kind === 'custom' ? '' : PLACE_KIND_NAMES[kind]);

export const usePlaceForm = (edited?: SavedPlace, startKind: PlaceKind = 'custom'): PlaceForm => {
  const places = useSavedPlaces();
  const [spareId] = useState(newPlaceId);
  // The list as first known, so that saving again after a lost reply writes the same document.
  const [firstKnown, setFirstKnown] = useState(places);
  if (places && !firstKnown) setFirstKnown(places);
  const unsaved = firstKnown ? unsavedKinds(firstKnown) : [];
  const form = useForm<PlaceFields>({
    resolver: zodResolver(savedPlaceSchema),
    defaultValues: edited ?? { kind: startKind, label: labelFor(startKind) },
  });
  const asEdit = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  const setKind = (kind: PlaceKind): void => {
    const before = form.getValues();
    const untouched = !before.label || before.label === labelFor(before.kind);
    if (untouched) form.setValue('label', labelFor(kind), asEdit);
    form.setValue('kind', kind, asEdit);
  };
  const setLocation = (stop: Stop): void => {
    for (const field of ['lat', 'lng', 'address'] as const)
      form.setValue(field, stop[field], asEdit);
  };
  const save = form.handleSubmit(async fields => {
    // A rider who types "work" as the label means their Work.
    const meant =
      fields.kind === 'custom' && unsaved.find(kind => kind === fields.label.toLowerCase());
    await savePlace({ ...fields, kind: meant || fields.kind }, { edited, spareId }).catch(
      (error: unknown) => form.setError('root', { message: getErrorMessage(error) }),
    );
  });

  const open = PLACE_KINDS.filter(kind => ['custom', edited?.kind, ...unsaved].includes(kind));
  const kinds = Object.fromEntries(open.map(kind => [kind, PLACE_KIND_NAMES[kind]]));
  return { form, kinds, setKind, setLocation, save };
};
