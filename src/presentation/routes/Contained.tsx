import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { services } from '../../infrastructure/services';
import { useUnfinishedRides } from '../../modules/rides';
import { EMERGENCY_NUMBER } from '../../modules/safety';
import { Button, EmptyState, Screen } from '../../shared/components';

const callForHelp = (): void => void services().dial(EMERGENCY_NUMBER).catch(console.warn);

const Breakdown = ({ wayBack }: { wayBack?: ReactNode }): ReactElement => {
  const { resetBoundary } = useErrorBoundary();
  const riding = useUnfinishedRides().length > 0;
  return (
    <Screen leading={wayBack}>
      <EmptyState
        icon="triangle-exclamation"
        accent="warning"
        title="We couldn’t show this screen"
        message={riding ? 'Your ride carries on.' : 'Nothing that you have saved is lost.'}
      >
        <Button label="Try again" onPress={resetBoundary} />
        {riding && (
          <Button
            variant="dangerOutline"
            icon="phone"
            label={`Call ${EMERGENCY_NUMBER}`}
            onPress={callForHelp}
          />
        )}
      </EmptyState>
    </Screen>
  );
};

interface ContainedProps {
  wayBack?: ReactNode;
  children: ReactNode;
}

/** On a phone, a render error that nothing catches closes the app, and would again at each start. */
export const Contained = ({ wayBack, children }: ContainedProps): ReactElement => (
  <ErrorBoundary fallback={<Breakdown wayBack={wayBack} />} onError={() => hideSplash()}>
    {children}
  </ErrorBoundary>
);
