import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Halo } from './Halo';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string;
}

/** The initial lies under the photo, so it shows until that loads, and offline. */
export const Avatar = ({ name, photoUrl }: AvatarProps): ReactElement => (
  <Halo size={64} accent="primary">
    <Text variant="title" color="primary" allowFontScaling={false} aria-hidden>
      {Array.from(name)[0]?.toUpperCase()}
    </Text>
    {photoUrl ? <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} /> : null}
  </Halo>
);
