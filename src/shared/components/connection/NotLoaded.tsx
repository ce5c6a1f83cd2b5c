import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import type { LiveStatus } from '../../../infrastructure/liveQuery';
import { EmptyState, SkeletonRows, Text } from '../ui';

interface NotLoadedProps {
  /** Such as "your places". */
  what: string;
  status: LiveStatus;
}

/** Replaces a list that this phone has never loaded. Its live query keeps retrying. */
export const NotLoaded = ({ what, status }: NotLoadedProps): ReactElement =>
  useOnline() && status !== 'failed' ? (
    <SkeletonRows label={`Loading ${what}`} count={3} />
  ) : (
    <EmptyState
      icon="plug-circle-xmark"
      accent="warning"
      title={`We couldn’t load ${what}`}
      message="Check your connection. They will appear as soon as we can reach Kitna."
    />
  );

/** A `NotLoaded` for one section of a screen. */
export const SectionNotLoaded = ({ what, status }: NotLoadedProps): ReactElement =>
  useOnline() && status !== 'failed' ? (
    <SkeletonRows label={`Loading ${what}`} count={1} />
  ) : (
    <Text color="secondary">{`We couldn’t load ${what}. We’ll keep trying.`}</Text>
  );
