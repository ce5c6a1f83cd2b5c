import { getServices } from '../../infrastructure/services';
import { showToast } from '../components/ui';

/** iOS also rejects when the rider declines its "Call?" prompt, so the message names no cause. */
export const openDialler = (phoneNumber: string): void =>
  void getServices()
    .dial(phoneNumber)
    .catch(() => showToast(`The call wasn’t started. You can dial ${phoneNumber}.`));
