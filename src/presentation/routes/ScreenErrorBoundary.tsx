import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { getServices } from '../../infrastructure/services';
import { useUnfinishedRides } from '../../modules/rides';
import { EMERGENCY_NUMBER } from '../../modules/safety';
import { Button, EmptyState, Screen } from '../../shared/components/ui';

const dialEmergencyNumber = (): void =>
  void getServices().dial(EMERGENCY_NUMBER).catch(console.warn);

const ErrorFallback = ({ backButton }: { backButton?: ReactNode }): ReactElement => {
  const { resetBoundary } = useErrorBoundary();
  const hasUnfinishedRide = useUnfinishedRides().length > 0;
  return (
    <Screen leading={backButton}>
      <EmptyState
        icon="triangle-exclamation"
        accent="warning"
        title="We couldn’t show this screen"
        message={
          hasUnfinishedRide ? 'Your ride carries on.' : 'Nothing that you have saved is lost.'
        }
      >
        <Button label="Try again" onPress={resetBoundary} />
        {hasUnfinishedRide && (
          <Button
            variant="dangerOutline"
            icon="phone"
            label={`Call ${EMERGENCY_NUMBER}`}
            onPress={dialEmergencyNumber}
          />
        )}
      </EmptyState>
    </Screen>
  );
};

interface ScreenErrorBoundaryProps {
  backButton?: ReactNode;
  children: ReactNode;
}

/** On a phone, a render error that nothing catches closes the app, and would again at each start. */
export const ScreenErrorBoundary = ({
  backButton,
  children,
}: ScreenErrorBoundaryProps): ReactElement => (
  <ErrorBoundary fallback={<ErrorFallback backButton={backButton} />} onError={() => hideSplash()}>
    {children}
  </ErrorBoundary>
);
