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
  const [attemptCount, setAttemptCount] = useState(0);
  const restartConsent = (): void => setAttemptCount(attemptCount + 1);

  useEffect(() => {
    if (!outcome || !navigation.isFocused()) return;
    // A toast would cover the fare on Confirm.
    if (outcome === 'linked' && booking) {
      navigation.replace('Confirm', booking);
      return;
    }
    showToast(
      outcome === 'linked'
        ? `Your ${partnerName} account is linked.`
        : `${partnerName} was not linked.`,
    );
    navigation.goBack();
  }, [outcome, navigation, partnerName, booking]);

  const explanation = isRenewal
    ? `Your link with ${partnerName} has expired. Link it again to book.`
    : `${partnerName} takes bookings through your own account. Kitna never sees your password.`;
  return (
    <Screen
      title={`Link ${partnerName}`}
      leading={<IconButton icon="xmark" label="Cancel" onPress={navigation.goBack} />}
      trailing={<IconButton icon="rotate-right" label="Start again" onPress={restartConsent} />}
    >
      <View style={styles.explanation}>
        <Banner icon="link" accent={isRenewal ? 'warning' : 'primary'} message={explanation} />
      </View>
      <Consent
        key={attemptCount}
        partnerId={partnerId}
        partnerName={partnerName}
        onRetry={restartConsent}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.edge, paddingBottom: space.md },
});
