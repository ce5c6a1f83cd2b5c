import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import type { LiveStatus } from '../../../infrastructure/liveQuery';
import { Banner } from '../ui';

interface OfflineBannerProps {
  /** Tells the rider what is unavailable on this screen. */
  consequence: string;
  /** The status of the screen's live query. `cached` shows the banner even if the phone is online. */
  status?: LiveStatus;
}

export const OfflineBanner = ({ consequence, status }: OfflineBannerProps): ReactElement | null => {
  const isOnline = useOnline();
  if (isOnline && status !== 'cached') return null;
  const cause = isOnline ? 'We can’t reach Kitna.' : 'You’re offline.';
  return <Banner icon="plug-circle-xmark" message={`${cause} ${consequence}`} />;
};
