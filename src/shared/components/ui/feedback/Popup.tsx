import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { Layout } from '@ui-kitten/components';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLargeText } from '../../../hooks/useLargeText';
import { radius, space, useTheme } from '../../../theme';
import { Notice, type NoticeProps } from '../layout/EmptyState';
import { useBackButton } from './useBackButton';

const useOpenPopups = create(() => 0);

/** Popups are drawn over its children, which a screen reader meanwhile cannot reach. */
export const PopupHost = ({ children }: PropsWithChildren): ReactElement => {
  const covered = useOpenPopups(count => count > 0);
  return (
    <PortalProvider>
      <View style={styles.fill} aria-hidden={covered} collapsable={false}>
        {children}
      </View>
    </PortalProvider>
  );
};

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Android's back button, and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

const OverlayPortal = ({ label, onDismiss, children }: OverlayProps): ReactElement => {
  const { colors } = useTheme();

  useEffect(() => {
    // KeyboardAvoidingView knows nothing of a keyboard that is already up.
    Keyboard.dismiss();
    useOpenPopups.setState(count => count + 1);
    return () => useOpenPopups.setState(count => count - 1);
  }, []);

  useBackButton(onDismiss);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        onAccessibilityEscape={() => onDismiss()}
        aria-label={label}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
};

/**
 * A modal layer over a scrim, which is hidden while another screen has the focus. It is not a
 * native modal, because iOS cannot open the share sheet or a text while one of those is closing.
 */
export const Overlay = (props: OverlayProps): ReactElement | null =>
  useIsFocused() ? <OverlayPortal {...props} /> : null;

type PopupProps = NoticeProps & Pick<OverlayProps, 'onDismiss'>;

/** Shows for as long as the focused screen renders it. */
export const Popup = ({ icon, onDismiss, ...notice }: PopupProps): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  return (
    <Overlay label={notice.title} onDismiss={onDismiss}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={styles.centre}
      >
        <Layout style={[styles.card, { borderColor: colors.line }]}>
          <Notice {...notice} icon={isLargeText ? undefined : icon} />
        </Layout>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.edge },
  card: { padding: space.edge, paddingTop: space.xl, borderWidth: 1, borderRadius: radius.popup },
});
