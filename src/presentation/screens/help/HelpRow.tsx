import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

interface HelpRowProps {
  icon: string;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export const HelpRow = ({ icon, ...props }: HelpRowProps): ReactElement => (
  <ListRow
    {...props}
    leading={
      <View style={styles.icon}>
        <Icon name={icon} color="primary" />
      </View>
    }
    trailing={<Icon name="chevron-right" size={12} color="secondary" />}
  />
);

const styles = StyleSheet.create({ icon: { width: space.xl, alignItems: 'center' } });
