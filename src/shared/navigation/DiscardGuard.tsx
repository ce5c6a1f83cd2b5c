import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useConfirmDialog } from '../hooks/useConfirmDialog';

interface DiscardGuardProps {
  /** The form has changes that have not been submitted. */
  isDirty: boolean;
  /** Closes the screen without a question. */
  isFinished: boolean;
}

/** Asks for confirmation before any navigation removes a form's screen. */
export const DiscardGuard = ({ isDirty, isFinished }: DiscardGuardProps): ReactNode => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { openDialog, dialog } = useConfirmDialog({
    icon: 'pen',
    accent: 'warning',
    title: 'Discard changes?',
    message: 'Anything that has not been saved will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    onConfirmed: () => blockedAction && navigation.dispatch(blockedAction),
  });

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    setBlockedAction(data.action);
    openDialog();
  });
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return dialog;
};
