import { isComplaintOpen, isUnfinished, type Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { Layout } from '@ui-kitten/components';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRideComplaints } from '../../../modules/complaints';
import { getRideRowText } from '../../../modules/history';
import { StopTitles } from '../../../shared/components/trip/StopTitles';
import { Badge, Text, Touchable, VehiclePicture } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import type { RootNavigation } from '../../../shared/navigation/params';
import { space } from '../../../shared/theme';

const PICTURE_WIDTH = 52;
const COMPLAINT_LABEL = 'Complaint open';

export const RowDivider = (): ReactElement => <Layout level="3" style={styles.divider} />;

const Row = ({ ride, now }: { ride: Ride; now: number }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const largeText = useLargeText();
  const narrowScreen = useNarrowScreen();
  const unfinished = isUnfinished(ride);
  const { title, detail, statusLabel, amount } = getRideRowText(ride, now);
  const hasOpenComplaint = useRideComplaints(ride.id).some(isComplaintOpen);
  // A fare range or a badge is too wide for a column on a narrow screen.
  const stacksAmount = largeText || (narrowScreen && (unfinished || hasOpenComplaint));
  const amountColumn = (
    <View style={stacksAmount ? styles.stackedAmount : styles.amount}>
      {amount ? <Text variant="strong">{amount}</Text> : null}
      {hasOpenComplaint && <Badge label={COMPLAINT_LABEL} accent="warning" />}
    </View>
  );
  return (
    <Touchable
      testID="ride"
      aria-label={[title, detail, statusLabel, amount, hasOpenComplaint && COMPLAINT_LABEL]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate(unfinished ? 'Ride' : 'RideDetail', { rideId: ride.id })}
      style={styles.row}
    >
      {!largeText && <VehiclePicture kind={ride.vehicleKind} width={PICTURE_WIDTH} />}
      <View style={styles.textColumn}>
        {ride.trip.drop ? (
          <StopTitles trip={ride.trip} variant="strong" />
        ) : (
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        )}
        <Text variant="small" color="secondary" numberOfLines={2}>
          {detail}
        </Text>
        {statusLabel ? (
          <View style={styles.statusLabel}>
            <Badge label={statusLabel} accent={unfinished ? 'primary' : 'warning'} />
          </View>
        ) : null}
        {stacksAmount && amountColumn}
      </View>
      {!stacksAmount && amountColumn}
    </Touchable>
  );
};

export const RideRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 72,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
  },
  textColumn: { flex: 1 },
  amount: { alignItems: 'flex-end', gap: 2 },
  stackedAmount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.xs,
  },
  statusLabel: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.xs },
  divider: { height: 1, marginLeft: space.edge + PICTURE_WIDTH + space.md },
});
