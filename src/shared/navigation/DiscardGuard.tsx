import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Popup } from '../components/ui';

interface DiscardGuardProps {
  /** There is something that leaving would lose. */
  dirty: boolean;
  /** The form's work is done, which closes its screen. */
  finished: boolean;
}

/** Asks before a form's screen is left, however the rider leaves it. */
export const DiscardGuard = ({ dirty, finished }: DiscardGuardProps): ReactElement | null => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = (): void => setLeaving(undefined);

  usePreventRemove(dirty && !finished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  if (!leaving) return null;
  const discard = (): void => {
    stay();
    navigation.dispatch(leaving);
  };
  return (
    <Popup
      icon="pen"
      accent="warning"
      title="Discard changes?"
      message="They have not been saved."
      onDismiss={stay}
    >
      <Button variant="danger" label="Discard" onPress={discard} />
      <Button variant="ghost" label="Keep editing" onPress={stay} />
    </Popup>
  );
};
