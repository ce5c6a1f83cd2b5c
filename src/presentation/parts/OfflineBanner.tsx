import type { ReactElement } from 'react';
import { useOnline } from '../../infrastructure/connectivity';
import { Banner } from '../../shared/components';

/** `consequence` says what is off on this screen. Nothing shows while online. */
export const OfflineBanner = ({ consequence }: { consequence: string }): ReactElement | null =>
  useOnline() ? null : (
    <Banner icon="plug-circle-xmark" message={`You’re offline. ${consequence}`} />
  );
