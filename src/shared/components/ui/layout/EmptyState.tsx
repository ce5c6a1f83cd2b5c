import type { VehicleKind } from '@kitna/core';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, type Accent } from '../../../theme';
import { useLargeText } from '../../../hooks/useLargeText';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { Halo } from '../display/Halo';
import { Text } from '../display/Text';
import { VehiclePicture } from '../display/VehiclePicture';

export interface NoticeProps {
  title: string;
  message?: string;
  /** The halo holds an icon or a vehicle. */
  icon?: string;
  vehicle?: VehicleKind;
  accent?: Accent;
  haloSize?: number;
  /** The action buttons, and any content above them. */
  children?: ReactNode;
}

/** A halo, a title, a message and action buttons. */
export const Notice = ({
  title,
  message,
  icon,
  vehicle,
  accent = 'primary',
  haloSize = 56,
  children,
}: NoticeProps): ReactElement => {
  const largeText = useLargeText();
  const shortScreen = useShortScreen();
  // With large text on a short screen, the halo would push the buttons out of the viewport.
  const haloFits = !(largeText && shortScreen);
  return (
    <View style={styles.notice}>
      {haloFits && (icon || vehicle) ? (
        <Halo size={haloSize} accent={accent} icon={icon}>
          {vehicle && <VehiclePicture kind={vehicle} width={haloSize * 0.72} />}
        </Halo>
      ) : null}
      <View style={styles.group}>
        <Text variant="title" role="heading" centred>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" centred>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.group}>{children}</View> : null}
    </View>
  );
};

const EMPTY_STATE_HALO_SIZE = 120;

/** A notice that fills the screen, for whatever is empty, failed or offline. */
export const EmptyState = (props: NoticeProps): ReactElement => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
    <Notice haloSize={EMPTY_STATE_HALO_SIZE} {...props} />
  </ScrollView>
);

/** An `EmptyState` for a parent that already scrolls and has horizontal padding. */
export const InlineEmptyState = (props: NoticeProps): ReactElement => (
  <View style={styles.inline}>
    <Notice haloSize={EMPTY_STATE_HALO_SIZE} {...props} />
  </View>
);

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xxl, paddingBottom: 64 },
  inline: { flexGrow: 1, justifyContent: 'center' },
  notice: { alignItems: 'center', gap: space.edge },
  group: { alignSelf: 'stretch', gap: space.sm },
});
