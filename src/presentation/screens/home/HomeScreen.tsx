import type { ReactElement } from 'react';
import { MapSheetLayout, StopLine, StopsCard } from '../../../shared/components';
import { ThemedMap } from '../../parts/ThemedMap';
import { MenuButton } from '../../routes/HeaderButtons';

export const HomeScreen = (): ReactElement => (
  <MapSheetLayout
    map={padding => <ThemedMap focus={[{ lat: 12.9719, lng: 77.5937 }]} padding={padding} />}
    topLeft={<MenuButton floating />}
  >
    <StopsCard
      pickup={<StopLine end="pickup" text="Set pickup" />}
      drop={<StopLine end="drop" text="Where to?" />}
    />
  </MapSheetLayout>
);
