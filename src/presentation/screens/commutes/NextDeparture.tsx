import {
  createLegTrip,
  findBookedRide,
  findNextDeparture,
  getDepartureRange,
  startOf,
  toIso,
  type CommuteDeparture,
  type ResolvedCommute,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { useOnline } from '../../../infrastructure/connectivity';
import { useWrite } from '../../../infrastructure/useWrite';
import type { Write } from '../../../infrastructure/writes';
import {
  DEPARTURE_CHECK_INTERVAL_MS,
  createSkipWrite,
  createUndoSkipWrite,
  formatDepartureTime,
} from '../../../modules/commutes';
import { useAreRemindersOff } from '../../../modules/reminders';
import { useKnownRides } from '../../../modules/rides';
import { useUsualRideType } from '../../../modules/trip';
import { Button, FieldError, Icon, Text } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { space, type ColorName } from '../../../shared/theme';

/** At a font scale of 1. */
const MIN_STATUS_WIDTH = 150;

interface StatusRowProps {
  icon: string;
  iconColor?: ColorName;
  text: string;
  /** Compact buttons. They wrap below the text if the row is too narrow. */
  children: ReactNode;
}

const StatusRow = ({ icon, iconColor, text, children }: StatusRowProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
        <Icon fixedWidth name={icon} size={13} color={iconColor ?? 'secondary'} />
        <Text variant="small" color="secondary" aria-live="polite" style={styles.text}>
          {text}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

/** Compares for now if the departure is too near to be scheduled. */
const BookButton = (props: { departure: CommuteDeparture; now: number }): ReactElement => {
  const { leg, time } = props.departure;
  const openCompare = useOpenCompare();
  const isOnline = useOnline();
  const trip = createLegTrip(leg, useUsualRideType());
  const canSchedule = time >= getDepartureRange(props.now).earliest;
  return (
    <Button
      compact
      variant="ghost"
      label={canSchedule ? 'Book ahead' : 'Compare'}
      disabled={!isOnline}
      onPress={() => openCompare(canSchedule ? { ...trip, scheduledAt: toIso(time) } : trip)}
    />
  );
};

export const NextDeparture = ({ commute }: { commute: ResolvedCommute }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const now = useServerTime(DEPARTURE_CHECK_INTERVAL_MS);
  const rides = useKnownRides();
  const isOnline = useOnline();
  const hasReminder = !useAreRemindersOff() && commute.reminderLeadMin !== null;
  const { submitWrite, status, failure } = useWrite();
  const { skip } = commute;
  const departure = findNextDeparture(commute, rides, now);
  const ride = departure && findBookedRide(departure, rides);

  const renderWriteButton = (label: string, write: Write): ReactElement => (
    <Button
      compact
      variant="ghost"
      label={label}
      disabled={!isOnline || status === 'pending'}
      onPress={() => void submitWrite(write)}
    />
  );

  return (
    <View>
      {ride && (
        <StatusRow
          icon="calendar-check"
          iconColor="primary"
          text={`Booked for ${formatDepartureTime(startOf(ride), now)} with ${ride.partnerName}`}
        >
          <Button
            compact
            variant="ghost"
            label="View"
            onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
          />
        </StatusRow>
      )}
      {departure && !ride && (
        <StatusRow
          icon={hasReminder ? 'bell' : 'bell-slash'}
          text={`Next: ${formatDepartureTime(departure.time, now)}`}
        >
          {renderWriteButton('Skip', createSkipWrite(departure))}
          <BookButton departure={departure} now={now} />
        </StatusRow>
      )}
      {skip && Date.parse(skip.until) >= now && (
        <StatusRow
          icon="forward"
          text={`${skip.from === skip.until ? 'Skipping' : 'Skipping through'} ${formatDepartureTime(Date.parse(skip.until), now)}`}
        >
          {renderWriteButton('Undo', createUndoSkipWrite(commute))}
        </StatusRow>
      )}
      {failure && (
        <View style={styles.failure}>
          <FieldError>{failure.message}</FieldError>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  status: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -space.sm },
  failure: { paddingBottom: space.md },
});
