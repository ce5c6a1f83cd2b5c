import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { MapViewProps } from '../../../infrastructure/mapView';
import { getServices } from '../../../infrastructure/services';
import { useTheme } from '../../theme';

/** Renders nothing if the map throws, so that the rest of the screen still works. */
export const ThemedMap = (props: Omit<MapViewProps, 'dark' | 'routeColor'>): ReactElement => {
  const { dark, colors } = useTheme();
  const { MapView } = getServices();
  return (
    <ErrorBoundary fallback={null}>
      <MapView {...props} dark={dark} routeColor={colors.primary} />
    </ErrorBoundary>
  );
};
