import { formatRupees } from '@kitna/core';
import {
  createContext,
  useContext,
  useDeferredValue,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Text } from '../../../shared/components/ui';

/** The lowest `fareMin` listed. As a context, a change re-renders one label and not each row. */
const LowestFareContext = createContext<number | undefined>(undefined);

/** Defers `lowestFare`, so that a new cheapest row is drawn before the other rows are relabelled. */
export const LowestFareProvider = ({
  lowestFare,
  children,
}: PropsWithChildren<{ lowestFare?: number }>): ReactElement => (
  <LowestFareContext value={useDeferredValue(lowestFare)}>{children}</LowestFareContext>
);

export const FareDifference = ({ fareMin }: { fareMin: number }): ReactElement | null => {
  const lowestFare = useContext(LowestFareContext) ?? fareMin;
  if (fareMin <= lowestFare) return null;
  return (
    <Text variant="caption" color="secondary">
      {`${formatRupees(fareMin - lowestFare)} more`}
    </Text>
  );
};
