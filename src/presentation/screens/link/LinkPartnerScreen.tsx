import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLinkAttempt } from '../../../modules/partners';
import { Banner, IconButton, Screen, showToast } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { Consent } from './Consent';

export const LinkPartnerScreen = ({
  navigation,
  route,
}: RootScreenProps<'LinkPartner'>): ReactElement => {
  const { partnerId, partnerName, booking } = route.params;
  const { renewing, linked } = useLinkAttempt(partnerId);
  const [tries, setTries] = useState(0);
  const startAgain = (): void => setTries(tries + 1);

  useEffect(() => {
    if (!linked || !navigation.isFocused()) return;
    showToast(`Your ${partnerName} account is linked.`);
    if (booking) navigation.replace('Confirm', booking);
    else navigation.goBack();
  }, [linked, navigation, partnerName, booking]);

  const why = renewing
    ? `Your link with ${partnerName} has expired. Link it again to book.`
    : `${partnerName} takes bookings through your own account. Kitna never sees your password.`;
  return (
    <Screen
      title={`Link ${partnerName}`}
      leading={<IconButton icon="xmark" label="Cancel" onPress={navigation.goBack} />}
      trailing={<IconButton icon="rotate-right" label="Start again" onPress={startAgain} />}
    >
      <View style={styles.why}>
        <Banner icon="link" accent={renewing ? 'warning' : 'primary'} message={why} />
      </View>
      <Consent key={tries} partnerId={partnerId} partnerName={partnerName} onRetry={startAgain} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  why: { paddingHorizontal: space.edge, paddingBottom: space.md },
});
