import { stopSchema } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PLACE_KIND_NAMES, usePlaceForm } from '../../../modules/places';
import {
  Button,
  Chip,
  FieldError,
  FormField,
  Icon,
  Screen,
  SectionLabel,
  StopLine,
  StopsCard,
} from '../../../shared/components';
import { space } from '../../../shared/theme';
import { DiscardGuard } from '../../parts/DiscardGuard';
import { OfflineBanner } from '../../parts/OfflineBanner';
import { SAVED_ICONS } from '../../parts/placeIcons';
import { BackButton } from '../../routes/HeaderButtons';
import type { RootScreenProps } from '../../routes/params';
import { DeletePlaceButton } from './DeletePlaceButton';
import { LocationChooser } from './LocationChooser';

export const SavedPlaceScreen = ({ route }: RootScreenProps<'SavedPlace'>): ReactElement => {
  const { place } = route.params;
  const { form, kinds, setKind, setLocation, save } = usePlaceForm(place, route.params.kind);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const values = useWatch({ control: form.control });
  const [choosing, setChoosing] = useState(false);
  const [deleted, setDeleted] = useState(false);
  const location = values.address ?? 'Choose a location';

  const page = choosing ? (
    <LocationChooser
      current={stopSchema.safeParse(values).data}
      onChoose={stop => {
        setLocation(stop);
        setChoosing(false);
      }}
      onCancel={() => setChoosing(false)}
    />
  ) : (
    <Screen
      scrolls
      title={place ? 'Edit place' : 'Add a place'}
      leading={<BackButton />}
      trailing={place && <DeletePlaceButton place={place} onDeleted={() => setDeleted(true)} />}
      footer={
        <>
          <FieldError>{errors.root?.message}</FieldError>
          <Button label="Save place" busy={isSubmitting} onPress={() => void save()} />
        </>
      }
    >
      <OfflineBanner consequence="Places can’t be saved until you reconnect." />
      {kinds.length > 1 && (
        <View role="radiogroup" aria-label="Kind of place" style={styles.kinds}>
          {kinds.map(kind => (
            <Chip
              key={kind}
              icon={SAVED_ICONS[kind]}
              label={PLACE_KIND_NAMES[kind]}
              selected={kind === values.kind}
              onPress={() => setKind(kind)}
            />
          ))}
        </View>
      )}
      <FormField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Gym, Mum’s place…"
        enterKeyHint="done"
      />
      <View style={styles.field}>
        <SectionLabel>Location</SectionLabel>
        <StopsCard
          pickup={
            <StopLine
              end="pickup"
              text={location}
              aria-label={`Location: ${location}`}
              trailing={<Icon name="chevron-right" size={13} color="secondary" />}
              onPress={() => setChoosing(true)}
            />
          }
        />
        <FieldError>{errors.address && 'Choose where this place is.'}</FieldError>
      </View>
    </Screen>
  );

  return (
    <>
      {page}
      <DiscardGuard dirty={isDirty} finished={isSubmitSuccessful || deleted} />
    </>
  );
};

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  field: { gap: 6 },
});
