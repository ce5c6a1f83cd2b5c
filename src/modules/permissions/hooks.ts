import type { LocationPermission } from '../../infrastructure/services';
import { usePermissionsStore } from './usePermissionsStore';

export const useLocationPermission = (): LocationPermission | undefined =>
  usePermissionsStore(state => state.locationPermission);

/** Android reports an expired one-time grant as `denied`, although the rider never declined. */
export const useShouldPromptForLocation = (): boolean =>
  usePermissionsStore(
    ({ locationPermission, wasLocationDeclined }) =>
      locationPermission === 'undetermined' ||
      (locationPermission === 'denied' && !wasLocationDeclined),
  );

export const useLocationQuestionAnswered = (): boolean =>
  usePermissionsStore(state => state.isLocationQuestionAnswered);
