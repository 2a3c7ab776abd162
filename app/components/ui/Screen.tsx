import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '@/app/hooks/ui/useBottomPadding';
import { useRefreshControl } from '@/app/hooks/ui/useRefreshControl';
import { gradients, spacing, useColors, type GradientName, type SpacingName } from '@/app/styles';
import { Header, TitleBar } from './Header';
import { Column } from './Layout';

/** The root of every screen. It shrinks above the keyboard on both platforms, as Android is edge-to-edge. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Stays at the bottom, above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: useBottomPadding() }]}>
      {children}
    </Column>
  );
}

/** Keeps the light status bar readable when the header scrolls away. */
export function StatusBarBackdrop({ gradient }: { gradient?: GradientName }): ReactElement {
  const colors = useColors();
  const backgroundColor = gradient ? gradients[gradient][0] : colors.headerBackground;
  return (
    <View
      style={[styles.statusBarBackdrop, { height: useSafeAreaInsets().top, backgroundColor }]}
    />
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  /** A tall header scrolls with the content, so that it leaves room on a small phone. */
  isHeaderScrolling?: boolean;
  headerGradient?: GradientName;
  footer?: ReactNode;
  gap?: SpacingName;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  isHeaderScrolling,
  headerGradient,
  footer,
  gap = 'md',
  onRefresh,
  children,
}: ScrollScreenProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen>
      {!isHeaderScrolling && header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        bounces={!isHeaderScrolling}
        contentContainerStyle={styles.scrollContent}
      >
        {isHeaderScrolling && header}
        <Column gap={gap} style={[styles.body, !footer && { paddingBottom: bottomPadding }]}>
          {children}
        </Column>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {isHeaderScrolling && <StatusBarBackdrop gradient={headerGradient} />}
    </Screen>
  );
}

interface StackScreenProps extends Pick<
  ScrollScreenProps,
  'footer' | 'gap' | 'onRefresh' | 'children'
> {
  title: string;
  isModal?: boolean;
  headerAction?: ReactNode;
  headerContent?: ReactNode;
}

/** A pushed screen: a back button, a title and scrolling content. */
export function StackScreen({
  title,
  isModal,
  headerAction,
  headerContent,
  ...props
}: StackScreenProps): ReactElement {
  const header = (
    <Header>
      <TitleBar title={title} isModal={isModal} action={headerAction} />
      {headerContent}
    </Header>
  );
  return <ScrollScreen header={header} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, padding: spacing.lg },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
