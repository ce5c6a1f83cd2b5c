import { stopSchema, usesPlace } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  formatPlaceInUse,
  useResolvedCommutes,
  useShouldOfferCommute,
} from '../../../modules/commutes';
import { createDeletePlaceWrite, usePlaceForm } from '../../../modules/places';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import {
  Button,
  FieldError,
  FormField,
  Screen,
  SegmentedControl,
} from '../../../shared/components/ui';
import { DeleteButton } from '../../../shared/components/writes/DeleteButton';
import { DiscardGuard } from '../../../shared/navigation/DiscardGuard';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { CommuteOffer } from './CommuteOffer';
import { LocationChooser } from './LocationChooser';
import { LocationField } from './LocationField';

export const SavedPlaceScreen = ({
  navigation,
  route,
}: RootScreenProps<'SavedPlace'>): ReactElement => {
  const { place } = route.params;
  const { form, kinds, setKind, setLocation, save } = usePlaceForm(place, route.params.kind);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const values = useWatch({ control: form.control });
  // A new Home or Work already has its kind and label, so only its location is missing.
  const startsWithSearch = route.params.kind === 'home' || route.params.kind === 'work';
  const [choosing, setChoosing] = useState(startsWithSearch);
  const [deleted, setDeleted] = useState(false);
  const location = stopSchema.safeParse(values).data;
  const commutes = useResolvedCommutes();
  const offersCommute = useShouldOfferCommute() && isSubmitSuccessful && !route.params.isForCommute;

  const deleteButton = place && (
    <DeleteButton
      itemName="place"
      title={`Delete ${place.label}?`}
      message={place.address}
      warning={formatPlaceInUse(commutes.filter(commute => usesPlace(commute, place.id)))}
      write={createDeletePlaceWrite(place)}
      onDeleted={() => setDeleted(true)}
    />
  );
  const page = choosing ? (
    <LocationChooser
      current={location}
      onChoose={stop => {
        setLocation(stop);
        setChoosing(false);
      }}
      onCancel={startsWithSearch && !location ? navigation.goBack : () => setChoosing(false)}
    />
  ) : (
    <Screen
      scrolls
      title={place ? 'Edit place' : 'Add a place'}
      leading={<BackButton />}
      trailing={deleteButton}
      footer={
        <>
          <FieldError>{errors.root?.message}</FieldError>
          <Button label="Save place" busy={isSubmitting} onPress={() => void save()} />
        </>
      }
    >
      <OfflineBanner consequence="Places can’t be saved until you reconnect." />
      {Object.keys(kinds).length > 1 && (
        <SegmentedControl
          label="Kind of place"
          options={kinds}
          value={values.kind ?? 'custom'}
          onChange={setKind}
        />
      )}
      <FormField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Gym, Mum’s place…"
        enterKeyHint="done"
      />
      <LocationField
        location={location}
        missing={Boolean(errors.address)}
        onPress={() => setChoosing(true)}
      />
    </Screen>
  );

  return (
    <>
      {page}
      {offersCommute ? (
        <CommuteOffer />
      ) : (
        <DiscardGuard
          isDirty={isDirty && !isSubmitting}
          isFinished={isSubmitSuccessful || deleted}
        />
      )}
    </>
  );
};
