import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfileForm, useUser } from '../../../modules/profile';
import { PersonForm } from '../../../shared/components/account/PersonForm';
import { Avatar, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

export const ProfileScreen = (): ReactElement => {
  const user = useUser();
  const editing = useProfileForm();
  return (
    <PersonForm
      {...editing}
      isOwnProfile
      title="Your profile"
      saveLabel="Save profile"
      phoneHint="Only the partner you book with gets it, so that your driver can reach you."
    >
      <View style={styles.photo}>
        <Avatar name={user?.name ?? ''} photoUrl={user?.photoUrl} />
        <Text variant="caption" color="secondary" centred>
          Your photo comes from the account you sign in with.
        </Text>
      </View>
    </PersonForm>
  );
};

const styles = StyleSheet.create({ photo: { alignItems: 'center', gap: space.sm } });
