import { formatClock } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EMERGENCY_NUMBER,
  formatContactNames,
  type TimedPosition,
  type Sos,
} from '../../../modules/safety';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import {
  Banner,
  Button,
  IconButton,
  ListRow,
  Screen,
  SectionLabel,
  StopLine,
  StopsCard,
} from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { DriverCard } from '../../../shared/components/ride/DriverCard';
import { SosTextButton } from './SosTextButton';

const FAILURE_BANNERS = {
  // iOS also rejects when the rider declines its "Call?" prompt, so this is not shown as an error.
  call: {
    icon: 'phone',
    accent: 'primary',
    message: `The call wasn’t started. Tap Call ${EMERGENCY_NUMBER} again, or dial ${EMERGENCY_NUMBER}.`,
  },
  text: {
    icon: 'circle-exclamation',
    accent: 'danger',
    message: 'The message didn’t open. Try again, or pass on the details below.',
  },
} as const;

const PositionRow = ({
  label,
  position,
}: {
  label: string;
  position: TimedPosition;
}): ReactElement => (
  <ListRow
    icon="location-crosshairs"
    title={`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
    subtitle={`${label} at ${formatClock(position.at)}`}
  />
);

/** What an emergency operator asks for. */
const OperatorDetails = ({ facts }: Pick<Sos, 'facts'>): ReactElement => {
  const { ride, phonePosition, vehiclePosition } = facts;
  const { pickup, drop } = ride.trip;
  return (
    <View style={styles.details}>
      <SectionLabel>Tell the operator</SectionLabel>
      {ride.driver && <DriverCard ride={ride} driver={ride.driver} />}
      <StopsCard
        pickup={<StopLine end="pickup" text={pickup.address} />}
        drop={drop && <StopLine end="drop" text={drop.address} />}
      />
      {phonePosition && <PositionRow label="Your position" position={phonePosition} />}
      {vehiclePosition && <PositionRow label="Vehicle last seen" position={vehiclePosition} />}
    </View>
  );
};

interface EmergencyProps {
  sos: Sos;
  onAddContact: () => void;
  onClose: () => void;
}

export const Emergency = ({ sos, onAddContact, onClose }: EmergencyProps): ReactElement => {
  const hasContacts = sos.contacts.length > 0;
  return (
    <Screen
      scrolls
      title="Emergency"
      leading={<IconButton icon="xmark" label="Close SOS" onPress={onClose} />}
      footer={
        <>
          <Button
            variant="danger"
            icon="phone"
            label={`Call ${EMERGENCY_NUMBER}`}
            onPress={sos.startCall}
          />
          <SosTextButton sos={sos} />
        </>
      }
    >
      {sos.failedAction && <Banner {...FAILURE_BANNERS[sos.failedAction]} />}
      {hasContacts ? (
        <Banner
          icon="user-shield"
          accent="primary"
          message={`A text to ${formatContactNames(sos.contacts)} is ready. It goes only when you tap Send in your messages.`}
        />
      ) : (
        <>
          <Banner
            icon="user-shield"
            message="Add trusted contacts, so that SOS can text them your ride."
          />
          <Button variant="outline" icon="plus" label="Add contacts" onPress={onAddContact} />
        </>
      )}
      <OfflineBanner consequence="Calls and texts need no internet." />
      <OperatorDetails facts={sos.facts} />
    </Screen>
  );
};

const styles = StyleSheet.create({ details: { gap: space.sm } });
