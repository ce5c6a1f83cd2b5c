import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { EmptyState, SkeletonRows } from '../ui';

interface NotLoadedProps {
  /** Plural: "your places". */
  what: string;
  interrupted: boolean;
}

/** In place of a list that this phone has never had. Its listener keeps trying. */
export const NotLoaded = ({ what, interrupted }: NotLoadedProps): ReactElement =>
  useOnline() && !interrupted ? (
    <SkeletonRows label={`Loading ${what}`} count={3} />
  ) : (
    <EmptyState
      icon="plug-circle-xmark"
      accent="warning"
      title={`We couldn’t load ${what}`}
      message="Check your connection. They will appear as soon as we can reach Kitna."
    />
  );
