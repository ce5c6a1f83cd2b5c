import type { PricedQuote } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, partnerColors } from '../../theme';
import { Text, VehiclePicture } from '../ui';

type NamedPartner = Pick<PricedQuote, 'partnerId' | 'partnerName'>;

const getPartnerColor = (partnerId: string): string | undefined => {
  const hash = [...partnerId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return partnerColors[hash % partnerColors.length];
};

/** The first letter or digit of each of the first two words that have one. */
const getInitials = (name: string): string =>
  name
    .split(' ')
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

interface PartnerMarkProps extends NamedPartner {
  size?: number;
}

/** Decoration: the partner's name always stands beside it. */
export const PartnerMark = ({
  partnerId,
  partnerName,
  size = 22,
}: PartnerMarkProps): ReactElement => {
  const backgroundColor = getPartnerColor(partnerId);
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Text
        color="white"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.43, lineHeight: size }}
      >
        {getInitials(partnerName)}
      </Text>
    </View>
  );
};

interface PartnerVehicleProps {
  /** A quote or a ride. */
  offer: NamedPartner & Pick<PricedQuote, 'vehicleKind'>;
  width?: number;
}

/** The vehicle's picture, with its partner's mark on the top left corner. */
export const PartnerVehicle = memo(function PartnerVehicle({
  offer,
  width = 60,
}: PartnerVehicleProps): ReactElement {
  return (
    <View style={styles.vehicle}>
      <VehiclePicture kind={offer.vehicleKind} width={width} />
      <View style={styles.corner}>
        <PartnerMark
          partnerId={offer.partnerId}
          partnerName={offer.partnerName}
          size={width < 50 ? 19 : 22}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  vehicle: { paddingTop: 10 },
  corner: { position: 'absolute', top: 0, left: -3 },
});
