import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { usePartner } from '../../../modules/catalog';
import { Text, showToast } from '../../../shared/components/ui';
import { openDialler } from '../../../shared/navigation/openDialler';
import { openWebPage } from '../../../shared/navigation/openWebPage';
import { space, useTheme } from '../../../shared/theme';
import { HelpRow } from './HelpRow';

const emailSupport = (email: string, { partnerRideId }: Ride): void => {
  const subject = partnerRideId ? `Help with booking ${partnerRideId}` : 'Help with a ride';
  Linking.openURL(`mailto:${email}?subject=${encodeURIComponent(subject)}`).catch(() =>
    showToast(`We couldn’t open your mail app. Write to ${email}.`),
  );
};

export const SupportContacts = ({ ride }: { ride: Ride }): ReactElement | null => {
  const { colors } = useTheme();
  const partner = usePartner(ride.partnerId);
  if (!partner) return null;

  const { phone, email, url } = partner.support ?? {};
  if (!phone && !email && !url) {
    return <Text color="secondary">Kitna has no support contact for {partner.name}.</Text>;
  }
  return (
    <View style={[styles.contacts, { borderColor: colors.line }]}>
      {phone ? (
        <HelpRow
          icon="phone"
          title={`Call ${partner.name}`}
          subtitle="Their support line"
          onPress={() => openDialler(phone)}
        />
      ) : null}
      {email ? (
        <HelpRow
          icon="envelope"
          title={`Email ${partner.name}`}
          subtitle={email}
          onPress={() => emailSupport(email, ride)}
        />
      ) : null}
      {url ? (
        <HelpRow
          icon="globe"
          title="Open their help page"
          subtitle={new URL(url).hostname}
          onPress={() => openWebPage(url)}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ contacts: { borderTopWidth: 1, paddingTop: space.sm } });
