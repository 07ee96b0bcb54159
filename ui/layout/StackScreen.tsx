import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER } from '../../theme/metrics';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { ToastHost } from './ToastHost';

interface StackScreenProps extends StackHeaderProps, PropsWithChildren {
  /** Stays in view below the header. */
  banner?: ReactNode;
  /** Sits at the bottom of the screen, or after the content when that is taller. */
  footer?: ReactNode;
}

/** A scrolling screen above the tabs. */
export function StackScreen({ banner, footer, children, ...headerProps }: StackScreenProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StackHeader {...headerProps} />
      {banner && <View style={styles.banner}>{banner}</View>}
      <View style={styles.screen}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </ScrollView>
        <ToastHost bottom={paddingBottom} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: 8, paddingHorizontal: GUTTER },
  banner: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 6 },
  footer: { marginTop: 'auto', gap: 10 },
});
