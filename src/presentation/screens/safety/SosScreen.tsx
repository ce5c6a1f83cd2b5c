import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EMERGENCY_NUMBER, useSos } from '../../../modules/safety';
import { Button, FieldError, Popup, Text } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';
import { space } from '../../../shared/theme';
import { Emergency } from './Emergency';
import { SosTextButton } from './SosTextButton';

/** A route of its own over the ride, question included, so that the ride's ending cannot close it. */
export const SosScreen = ({ navigation, route }: RootScreenProps<'Sos'>): ReactElement => {
  const sos = useSos(route.params.ride, useIsScreenVisible());
  const addContact = (): void => {
    sos.markReturned();
    navigation.navigate('Contact', {});
  };
  if (sos.isRaised) {
    return <Emergency sos={sos} onAddContact={addContact} onClose={navigation.goBack} />;
  }
  // Few words stand above the button, so that it is in view on a small phone with large text.
  return (
    <Popup
      icon="shield-halved"
      accent="danger"
      title="Call for help?"
      message="Police, ambulance or fire."
      onDismiss={navigation.goBack}
    >
      <Button
        variant="danger"
        icon="phone"
        label={`Call ${EMERGENCY_NUMBER}`}
        onPress={sos.startCall}
      />
      {sos.contacts.length > 0 && (
        <Text variant="small" color="secondary" centred style={styles.callNote}>
          After the call, a text to your trusted contacts opens.
        </Text>
      )}
      <SosTextButton sos={sos} />
      {sos.failedAction === 'text' && <FieldError>The message didn’t open. Try again.</FieldError>}
      <Button variant="ghost" label="Not now" onPress={navigation.goBack} />
    </Popup>
  );
};

const styles = StyleSheet.create({ callNote: { marginBottom: space.sm } });
