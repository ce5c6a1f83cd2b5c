import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import type { LiveStatus } from '../../../infrastructure/liveQuery';
import { Banner } from '../ui';

interface OfflineBannerProps {
  /** What is off on this screen. */
  consequence: string;
  /** The status of the screen's live query. `cached` shows the banner even if the phone is online. */
  status?: LiveStatus;
}

export const OfflineBanner = ({ consequence, status }: OfflineBannerProps): ReactElement | null => {
  const online = useOnline();
  if (online && status !== 'cached') return null;
  const cause = online ? 'We can’t reach Kitna.' : 'You’re offline.';
  return <Banner icon="plug-circle-xmark" message={`${cause} ${consequence}`} />;
};
