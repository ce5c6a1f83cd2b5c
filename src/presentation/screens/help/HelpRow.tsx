import type { ReactElement } from 'react';
import { Icon, ListRow } from '../../../shared/components/ui';

interface HelpRowProps {
  icon: string;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export const HelpRow = ({ icon, ...props }: HelpRowProps): ReactElement => (
  <ListRow
    {...props}
    leading={<Icon fixedWidth name={icon} color="primary" />}
    trailing={<Icon name="chevron-right" size={12} color="secondary" />}
  />
);
