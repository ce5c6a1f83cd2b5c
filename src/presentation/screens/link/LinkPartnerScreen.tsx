import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLinkAttempt } from '../../../modules/partners';
import { Banner, IconButton, Screen, showToast } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { space } from '../../../shared/theme';
import { Consent } from './Consent';

export const LinkPartnerScreen = ({
  navigation,
  route,
}: RootScreenProps<'LinkPartner'>): ReactElement => {
  const { partnerId, partnerName, booking } = route.params;
  const { isRenewal, outcome } = useLinkAttempt(partnerId);
  const [tries, setTries] = useState(0);
  const startAgain = (): void => setTries(tries + 1);

  useEffect(() => {
    if (!outcome || !navigation.isFocused()) return;
    showToast(
      outcome === 'linked'
        ? `Your ${partnerName} account is linked.`
        : `${partnerName} was not linked.`,
    );
    if (outcome === 'linked' && booking) navigation.replace('Confirm', booking);
    else navigation.goBack();
  }, [outcome, navigation, partnerName, booking]);

  const why = isRenewal
    ? `Your link with ${partnerName} has expired. Link it again to book.`
    : `${partnerName} takes bookings through your own account. Kitna never sees your password.`;
  return (
    <Screen
      title={`Link ${partnerName}`}
      leading={<IconButton icon="xmark" label="Cancel" onPress={navigation.goBack} />}
      trailing={<IconButton icon="rotate-right" label="Start again" onPress={startAgain} />}
    >
      <View style={styles.why}>
        <Banner icon="link" accent={isRenewal ? 'warning' : 'primary'} message={why} />
      </View>
      <Consent key={tries} partnerId={partnerId} partnerName={partnerName} onRetry={startAgain} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  why: { paddingHorizontal: space.edge, paddingBottom: space.md },
});
