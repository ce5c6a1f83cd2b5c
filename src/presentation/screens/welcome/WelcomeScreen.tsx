import { useIsFocused } from '@react-navigation/native';
import { Layout } from '@ui-kitten/components';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SignInProvider } from '../../../infrastructure/services';
import { PROVIDER_NAMES, signIn, useSessionStore } from '../../../modules/auth';
import { Button, showToast, Text, Touchable } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { radius, size, space } from '../../../shared/theme';
import { WelcomeHero } from './WelcomeHero';

const ProviderButton = ({ provider }: { provider: SignInProvider }): ReactElement => {
  const signingInWith = useSessionStore(session => session.signingInWith);
  const start = async (): Promise<void> => {
    const failure = await signIn(provider);
    if (failure) showToast(failure);
  };
  return (
    <Button
      variant="outline"
      icon={provider}
      iconColor={provider === 'facebook' ? 'facebook' : 'text'}
      label={`Continue with ${PROVIDER_NAMES[provider]}`}
      busy={signingInWith === provider}
      disabled={signingInWith !== undefined && signingInWith !== provider}
      onPress={() => void start()}
    />
  );
};

export const WelcomeScreen = ({ navigation }: RootScreenProps<'Welcome'>): ReactElement => {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      {focused && <StatusBar style="light" />}
      <WelcomeHero />
      <Layout style={[styles.panel, { paddingBottom: insets.bottom + space.xs }]}>
        <Text variant="title" role="heading" centred>
          Compare cabs and autos
        </Text>
        <Text color="secondary" centred>
          Sign in to see each partner’s fare for your trip.
        </Text>
        <View style={styles.buttons}>
          <ProviderButton provider="google" />
          <ProviderButton provider="facebook" />
        </View>
        <Touchable role="link" onPress={() => navigation.navigate('DataUse')} style={styles.link}>
          <Text variant="caption" color="secondary" centred style={styles.underlined}>
            How Kitna uses your data
          </Text>
        </Touchable>
      </Layout>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  panel: {
    gap: space.xs,
    paddingHorizontal: space.edge,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  buttons: { gap: space.md, marginTop: space.md },
  link: { minHeight: size.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
