import type { Month } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../../infrastructure/failures';
import { shareStatement } from '../../../modules/history';
import { useSavedPlaces } from '../../../modules/places';
import { loadMonthRides } from '../../../modules/rides';
import { showShareFailure } from '../../../shared/components/sharing/showShareFailure';
import { Chip, showToast } from '../../../shared/components/ui';

interface StatementButtonProps {
  month: Month;
  hasRides: boolean;
}

export const StatementButton = ({ month, hasRides }: StatementButtonProps): ReactElement => {
  const places = useSavedPlaces();
  // Android rejects a second share while the first is open.
  const [isBusy, setIsBusy] = useState(false);
  const loadAndShare = async (): Promise<void> => {
    setIsBusy(true);
    try {
      const rides = await loadMonthRides(month);
      await shareStatement(month, rides, places ?? []).catch(showShareFailure);
    } catch (error) {
      showToast(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  };
  return (
    <Chip
      icon={isBusy ? 'hourglass-half' : 'file-arrow-down'}
      label="Statement"
      disabled={isBusy || !hasRides}
      onPress={() => void loadAndShare()}
    />
  );
};
