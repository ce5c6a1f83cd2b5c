import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { Button, Text, type ButtonProps } from '../ui';

interface AddButtonProps extends Pick<ButtonProps, 'icon' | 'label' | 'onPress'> {
  canAdd: boolean;
  /** Replaces the button while `canAdd` is false. */
  limitMessage: string;
}

/** The footer of a list whose length is limited. The button is disabled offline. */
export const AddButton = ({ canAdd, limitMessage, ...props }: AddButtonProps): ReactElement => {
  const isOnline = useOnline();
  return canAdd ? (
    <Button {...props} disabled={!isOnline} />
  ) : (
    <Text variant="small" color="secondary" centred>
      {limitMessage}
    </Text>
  );
};
