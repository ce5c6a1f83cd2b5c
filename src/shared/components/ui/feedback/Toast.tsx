import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { floatingShadow, radius, size, space, useTheme } from '../../../theme';
import { Text } from '../display/Text';

const TOAST_MS = 5000;

const useToast = create<{ toast?: { words: string } }>(() => ({}));

export const showToast = (words: string): void => {
  useToast.setState({ toast: { words } });
  AccessibilityInfo.announceForAccessibility(words);
};

/** Just under the header, where it covers neither the keyboard, the main button nor SOS. */
export const ToastHost = (): ReactElement | null => {
  const { toast } = useToast();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const top = insets.top + size.touch + space.edge;
  return (
    <View role="alert" style={[styles.toast, { top, backgroundColor: colors.text }]}>
      <Text variant="label" color="background">
        {toast.words}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    padding: space.lg,
    borderRadius: radius.control,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
});
