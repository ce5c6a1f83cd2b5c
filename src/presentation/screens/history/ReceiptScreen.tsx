import { formatRupees, type Ride } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRide } from '../../../modules/rides';
import { shareText } from '../../../modules/safety';
import { PartnerVehicle } from '../../../shared/components/quote/PartnerMark';
import { showShareFailure } from '../../../shared/components/sharing/showShareFailure';
import { Button, DetailsCard, Screen, Text } from '../../../shared/components/ui';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import { openWebPage } from '../../../shared/navigation/openWebPage';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { radius, space } from '../../../shared/theme';
import { RideNotLoaded } from '../../../shared/components/ride/RideNotLoaded';
import { formatTripRecord, getTripRecordSections } from './rideFacts';

const FareHeader = ({ ride }: { ride: Ride }): ReactElement => (
  <Layout level="2" style={styles.header}>
    <PartnerVehicle offer={ride} />
    <View style={styles.fill}>
      <Text variant="title">
        {ride.fareFinal === undefined ? 'No final fare yet' : formatRupees(ride.fareFinal)}
      </Text>
      <Text variant="small" color="secondary">
        {`Your ride with ${ride.partnerName}`}
      </Text>
    </View>
  </Layout>
);

const InvoiceLink = ({ ride: { invoiceUrl, partnerName } }: { ride: Ride }): ReactElement =>
  invoiceUrl ? (
    <Button
      variant="outline"
      icon="arrow-up-right-from-square"
      label={`Invoice from ${partnerName}`}
      onPress={() => openWebPage(invoiceUrl)}
    />
  ) : (
    <Text variant="small" color="secondary" centred>
      {`If you need an invoice, ask ${partnerName}.`}
    </Text>
  );

/** Only the partner can issue an invoice, so the screen is titled "Trip record". */
export const ReceiptScreen = ({ navigation, route }: RootScreenProps<'Receipt'>): ReactElement => {
  const { ride, failure } = useRide(route.params.rideId);
  if (!ride) return <RideNotLoaded failure={failure} onBack={navigation.goBack} />;

  const shareRecord = (): void => void shareText(formatTripRecord(ride)).catch(showShareFailure);
  return (
    <Screen
      scrolls
      title="Trip record"
      leading={<BackButton />}
      footer={<Button icon="share-nodes" label="Share record" onPress={shareRecord} />}
    >
      <View style={styles.cards}>
        <FareHeader ride={ride} />
        {getTripRecordSections(ride).map(section => (
          <DetailsCard key={section.title} {...section} />
        ))}
        <InvoiceLink ride={ride} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  fill: { flex: 1 },
});
