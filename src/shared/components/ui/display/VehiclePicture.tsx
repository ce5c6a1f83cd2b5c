import type { VehicleKind } from '@kitna/core';
import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';

const PICTURES: Record<VehicleKind, ImageSourcePropType> = {
  auto: require('../../../../../assets/vehicles/auto.png'),
  mini: require('../../../../../assets/vehicles/mini.png'),
  sedan: require('../../../../../assets/vehicles/sedan.png'),
  suv: require('../../../../../assets/vehicles/suv.png'),
  bus: require('../../../../../assets/vehicles/bus.png'),
};

const HEIGHT_PER_WIDTH = 56 / 96;

interface VehiclePictureProps {
  kind: VehicleKind;
  width?: number;
}

export const VehiclePicture = ({ kind, width = 60 }: VehiclePictureProps): ReactElement => (
  <Image
    source={PICTURES[kind]}
    style={{ width, height: width * HEIGHT_PER_WIDTH }}
    fadeDuration={0}
    aria-hidden
  />
);
