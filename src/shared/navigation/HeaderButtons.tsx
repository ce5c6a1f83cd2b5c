import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../components/ui';

interface HeaderButtonProps {
  floating?: boolean;
}

export const BackButton = ({ floating }: HeaderButtonProps): ReactElement => {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-left" label="Back" floating={floating} onPress={navigation.goBack} />
  );
};

export const MenuButton = ({ floating }: HeaderButtonProps): ReactElement => {
  const navigation = useNavigation();
  const openDrawer = (): void => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon="bars" label="Open menu" floating={floating} onPress={openDrawer} />;
};
