import { zodResolver } from '@hookform/resolvers/zod';
import {
  commuteSchema,
  toIso,
  usesPlace,
  type Commute,
  type CommuteFields,
  type SavedPlace,
} from '@kitna/core';
import { useState } from 'react';
import { useForm, useWatch, type PathValue, type UseFormReturn } from 'react-hook-form';
import { getServerTime } from '../../infrastructure/clock';
import { useFormWrite } from '../../infrastructure/useWrite';
import { useSavedPlaces } from '../places';
import { getDistanceError, lacksWorkCommute } from './commuteRules';
import { createSaveCommuteWrite } from './commutes';
import { useCommutes } from './hooks';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_LEAVE_MINUTE = 8 * 60 + 30;
const DEFAULT_STAY_MINUTES = 10 * 60;

export type PlaceFieldName = 'fromPlaceId' | 'toPlaceId';

interface CommuteForm {
  form: UseFormReturn<CommuteFields>;
  values: CommuteFields;
  setField: <Name extends keyof CommuteFields>(
    name: Name,
    value: PathValue<CommuteFields, Name>,
  ) => void;
  /** Choosing the place at the other end swaps the two. */
  setPlace: (name: PlaceFieldName, placeId: string) => void;
  setHasReturn: (hasReturn: boolean) => void;
  save: () => Promise<void>;
}

const getDefaultReturnMinute = (leaveMinute: number): number =>
  (leaveMinute + DEFAULT_STAY_MINUTES) % MINUTES_PER_DAY;

const getDefaultFields = (commutes: Commute[], places: SavedPlace[]): CommuteFields => ({
  fromPlaceId: places.some(({ id }) => id === 'home') ? 'home' : '',
  toPlaceId: lacksWorkCommute(commutes, places) ? 'work' : '',
  days: [1, 2, 3, 4, 5],
  leaveMinute: DEFAULT_LEAVE_MINUTE,
  returnMinute: getDefaultReturnMinute(DEFAULT_LEAVE_MINUTE),
  reminderLeadMin: 10,
});

const createFormSchema = (places: SavedPlace[]): typeof commuteSchema =>
  commuteSchema.superRefine((fields, context) => {
    const [first, second] = places.filter(({ id }) => usesPlace(fields, id));
    const message = first && second ? getDistanceError(first, second) : 'Choose two saved places.';
    if (message) context.addIssue({ code: 'custom', path: ['toPlaceId'], message });
  });

export const useCommuteForm = (original?: Commute): CommuteForm => {
  const commutes = useCommutes() ?? [];
  const places = useSavedPlaces() ?? [];
  const [createdAt] = useState(() => original?.createdAt ?? toIso(getServerTime()));
  const form = useForm<CommuteFields>({
    resolver: zodResolver(createFormSchema(places)),
    defaultValues: original ?? getDefaultFields(commutes, places),
  });
  const values = useWatch({ control: form.control }) as CommuteFields;
  const { isSubmitted } = form.formState;

  const setField: CommuteForm['setField'] = (name, value) => {
    form.setValue(name, value, { shouldDirty: true });
    // Validates every field, because some errors depend on two of them.
    if (isSubmitted) void form.trigger();
  };
  const setPlace = (name: PlaceFieldName, placeId: string): void => {
    const otherName = name === 'fromPlaceId' ? 'toPlaceId' : 'fromPlaceId';
    if (values[otherName] === placeId) setField(otherName, values[name]);
    setField(name, placeId);
  };
  const setHasReturn = (hasReturn: boolean): void =>
    setField('returnMinute', hasReturn ? getDefaultReturnMinute(values.leaveMinute) : null);
  const save = useFormWrite(form, fields => {
    const usedPlaces = places.filter(({ id }) => usesPlace(fields, id));
    return createSaveCommuteWrite({ fields, original, createdAt, places: usedPlaces });
  });

  return { form, values, setField, setPlace, setHasReturn, save };
};
