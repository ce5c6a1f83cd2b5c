import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { Banner } from '../ui';

interface OfflineBannerProps {
  /** What is off on this screen. */
  consequence: string;
  /** The screen's listener has lost the server, whatever the phone says of its network. */
  unreachable?: boolean;
}

export const OfflineBanner = ({
  consequence,
  unreachable,
}: OfflineBannerProps): ReactElement | null => {
  const online = useOnline();
  if (online && !unreachable) return null;
  const cause = online ? 'We can’t reach Kitna.' : 'You’re offline.';
  return <Banner icon="plug-circle-xmark" message={`${cause} ${consequence}`} />;
};
