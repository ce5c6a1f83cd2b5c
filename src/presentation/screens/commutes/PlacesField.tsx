import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceFieldName } from '../../../modules/commutes';
import { useSavedPlaces } from '../../../modules/places';
import { FieldError, StopLine, StopsCard, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { PlaceSheet } from './PlaceSheet';

const FIELDS = {
  fromPlaceId: { end: 'pickup', label: 'From', prompt: 'Where do you start?' },
  toPlaceId: { end: 'drop', label: 'To', prompt: 'Where do you go?' },
} as const;

interface PlacesFieldProps {
  placeIds: Record<PlaceFieldName, string>;
  error?: string;
  onChange: (name: PlaceFieldName, placeId: string) => void;
}

export const PlacesField = ({ placeIds, error, onChange }: PlacesFieldProps): ReactElement => {
  const places = useSavedPlaces() ?? [];
  const [openName, setOpenName] = useState<PlaceFieldName>();

  const renderLine = (name: PlaceFieldName): ReactElement => {
    const { end, label, prompt } = FIELDS[name];
    const place = places.find(({ id }) => id === placeIds[name]);
    const action = place ? 'Change' : 'Choose';
    const placeText = place ? `${place.label}, ${place.address}.` : prompt;
    return (
      <StopLine
        end={end}
        text={place?.label ?? prompt}
        detail={place?.address}
        note={
          <Text variant="smallStrong" color="primary">
            {action}
          </Text>
        }
        aria-label={`${label}: ${placeText} ${action}`}
        onPress={() => setOpenName(name)}
      />
    );
  };

  return (
    <View style={styles.field}>
      <StopsCard pickup={renderLine('fromPlaceId')} drop={renderLine('toPlaceId')} />
      <FieldError>{error}</FieldError>
      {openName && (
        <PlaceSheet
          title={FIELDS[openName].prompt}
          places={places}
          selectedId={placeIds[openName]}
          onSelect={placeId => onChange(openName, placeId)}
          onClose={() => setOpenName(undefined)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: space.xs } });
