import type { Stop } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, Icon, SectionLabel, StopLine, StopsCard } from '../../../shared/components/ui';
import { radius } from '../../../shared/theme';
import { ThemedMap } from '../../../shared/components/map/ThemedMap';

interface LocationFieldProps {
  location?: Stop;
  /** The rider tried to save without one. */
  missing: boolean;
  onPress: () => void;
}

export const LocationField = ({ location, missing, onPress }: LocationFieldProps): ReactElement => {
  const words = location?.address ?? 'Choose a location';
  return (
    <View style={styles.field}>
      <SectionLabel>Location</SectionLabel>
      <StopsCard
        pickup={
          <StopLine
            end="pickup"
            text={words}
            aria-label={`Location: ${words}`}
            trailing={<Icon name="chevron-right" size={13} color="secondary" />}
            onPress={onPress}
          />
        }
      />
      {missing && <FieldError>Choose where this place is.</FieldError>}
      {location && (
        <View style={styles.map} aria-hidden>
          <ThemedMap
            still
            focus={[location]}
            markers={[{ ...location, id: 'place', kind: 'pickup' }]}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  map: { height: 180, borderRadius: radius.control, overflow: 'hidden' },
});
