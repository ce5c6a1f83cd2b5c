import type { ReactElement } from 'react';
import type { MapViewProps } from '../../infrastructure/mapView';
import { services } from '../../infrastructure/services';
import { useTheme } from '../../shared/theme';

export const ThemedMap = (props: Omit<MapViewProps, 'dark' | 'routeColor'>): ReactElement => {
  const { dark, colors } = useTheme();
  const { MapView } = services();
  return <MapView {...props} dark={dark} routeColor={colors.primary} />;
};
