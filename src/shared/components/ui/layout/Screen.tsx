import { Layout } from '@ui-kitten/components';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollOverflow } from '../../../hooks/useScrollOverflow';
import { maxFontScale, size, space } from '../../../theme';
import { Text } from '../display/Text';
import { Footer } from './Footer';

interface ScreenProps {
  /** A string is centred. An element fills the space between the two buttons. */
  title?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pads and scrolls the content. Leave it off around a list, which scrolls itself. */
  scrolls?: boolean;
  /** Fixed to the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Screen = ({
  title,
  leading,
  trailing,
  scrolls,
  footer,
  children,
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const { hasOverflow, scrollViewProps } = useScrollOverflow(space.edge);
  return (
    <Layout style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title || leading ? (
          <View style={styles.header}>
            <View style={styles.side}>{leading}</View>
            <View style={styles.fill}>
              {typeof title === 'string' ? (
                <Text
                  variant="heading"
                  role="heading"
                  centred
                  numberOfLines={2}
                  maxFontSizeMultiplier={maxFontScale.header}
                >
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            <View style={styles.side}>{trailing}</View>
          </View>
        ) : null}
        {scrolls ? (
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer hasDivider={scrolls && hasOverflow}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </Layout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: space.xs },
  side: { minWidth: size.touch },
  content: {
    flexGrow: 1,
    gap: space.lg,
    padding: space.edge,
    paddingTop: space.sm,
  },
});
