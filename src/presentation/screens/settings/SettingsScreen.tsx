import { formatMobile, type User } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser, useUserStatus } from '../../../modules/profile';
import { SignOutButton } from '../../../shared/components/account/SignOutButton';
import { SectionNotLoaded } from '../../../shared/components/connection/NotLoaded';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import {
  Avatar,
  Icon,
  ListRow,
  Screen,
  SectionLabel,
  SegmentedControl,
  Text,
} from '../../../shared/components/ui';
import { MenuButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation } from '../../../shared/navigation/params';
import { chooseTheme, space, useThemeChoice } from '../../../shared/theme';
import { DeleteAccountButton } from './DeleteAccountButton';
import { LinkedPartners } from './LinkedPartners';

const THEMES = { light: 'Light', dark: 'Dark', system: 'System' };

const Section = ({ label, children }: PropsWithChildren<{ label: string }>): ReactElement => (
  <View style={styles.section}>
    <SectionLabel>{label}</SectionLabel>
    <View>{children}</View>
  </View>
);

interface PageRowProps {
  to: 'Profile' | 'DataUse' | 'Credits';
  icon: string;
  title: string;
  subtitle?: string;
}

const PageRow = ({ to, ...words }: PageRowProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      {...words}
      trailing={<Icon name="chevron-right" size={13} color="secondary" />}
      onPress={() => navigation.navigate(to)}
    />
  );
};

const Identity = ({ user }: { user: User }): ReactElement => (
  <>
    <View style={styles.identity}>
      <Avatar name={user.name} photoUrl={user.photoUrl} />
      <View style={styles.names}>
        <Text variant="title" numberOfLines={2}>
          {user.name}
        </Text>
        {user.email ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {user.email}
          </Text>
        ) : null}
      </View>
    </View>
    <PageRow
      to="Profile"
      icon="user-pen"
      title="Edit profile"
      subtitle={user.phone ? formatMobile(user.phone) : 'Add your mobile number'}
    />
  </>
);

export const SettingsScreen = (): ReactElement => {
  const user = useUser();
  const status = useUserStatus();
  const { choice } = useThemeChoice();
  return (
    <Screen scrolls title="Settings" leading={<MenuButton />}>
      <OfflineBanner
        status={status}
        consequence="Your account can’t be changed until you reconnect."
      />
      {user ? <Identity user={user} /> : <SectionNotLoaded what="your profile" status={status} />}
      <Section label="Linked partners">
        <LinkedPartners />
      </Section>
      <Section label="Appearance">
        <SegmentedControl
          label="Appearance"
          options={THEMES}
          value={choice}
          onChange={chooseTheme}
        />
      </Section>
      <Section label="About">
        <PageRow to="DataUse" icon="lock" title="How Kitna uses your data" />
        <PageRow to="Credits" icon="book-open" title="Data credits" />
        <ListRow
          icon="circle-info"
          title="Version"
          trailing={<Text color="secondary">{Constants.expoConfig?.version}</Text>}
        />
      </Section>
      <View style={styles.section}>
        <SignOutButton variant="outline" />
        <DeleteAccountButton />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1 },
  section: { gap: space.sm },
});
