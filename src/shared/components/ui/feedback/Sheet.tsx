import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollOverflow } from '../../../hooks/useScrollOverflow';
import { maxFontScale, radius, size, space, useTheme } from '../../../theme';
import { Text } from '../display/Text';
import { Footer } from '../layout/Footer';
import { Overlay } from './Popup';

const ENTERING_ANIMATION = SlideInDown.duration(220);

interface SheetProps {
  title: string;
  /** A compact button beside the title. */
  action?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that shows for as long as it is rendered. A tap above it dismisses it. */
export const Sheet = ({ title, action, footer, onDismiss, children }: SheetProps): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasOverflow, scrollViewProps } = useScrollOverflow();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onDismiss}
        style={[styles.backdrop, { minHeight: insets.top + size.touch }]}
      />
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[
          styles.sheet,
          {
            paddingBottom: insets.bottom,
            backgroundColor: colors.background,
            borderColor: colors.line,
          },
        ]}
      >
        <View style={styles.header}>
          <Text
            variant="title"
            role="heading"
            maxFontSizeMultiplier={maxFontScale.header}
            style={styles.title}
          >
            {title}
          </Text>
          {action}
        </View>
        <ScrollView
          {...scrollViewProps}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <Footer hasDivider={hasOverflow}>{footer}</Footer>
      </Animated.View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    marginTop: space.md,
    marginLeft: space.edge,
    marginRight: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.sm },
});
