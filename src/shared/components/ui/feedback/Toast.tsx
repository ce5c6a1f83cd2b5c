import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { floatingShadow, radius, space, useTheme } from '../../../theme';
import { Text } from '../display/Text';
import { FloatingNoticeStack } from './FloatingNoticeStack';

const TOAST_DURATION_MS = 5000;

const useToastStore = create<{ toast?: { message: string } }>(() => ({}));

export const showToast = (message: string): void => {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
};

/** Just under the header, where it covers neither the keyboard, the main button nor SOS. */
export const ToastHost = (): ReactElement | null => {
  const { toast } = useToastStore();
  const { colors } = useTheme();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: undefined }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <FloatingNoticeStack>
      <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text variant="label" color="background">
          {toast.message}
        </Text>
      </View>
    </FloatingNoticeStack>
  );
};

const styles = StyleSheet.create({
  toast: {
    padding: space.lg,
    borderRadius: radius.control,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
});
