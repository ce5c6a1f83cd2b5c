import { showToast } from '../ui';

export const showShareFailure = (): void => showToast('Sharing didn’t open. Try again.');
