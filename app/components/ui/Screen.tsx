import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useBottomPadding } from '@/app/hooks/ui/useBottomPadding';
import { useIsScrolled } from '@/app/hooks/ui/useIsScrolled';
import { useRefreshControl } from '@/app/hooks/ui/useRefreshControl';
import { spacing, useColors, type GradientName, type SpacingName } from '@/app/styles';
import { Header, TitleBar } from './Header';
import { Column } from './Layout';
import { StatusBarBackdrop } from './StatusBarBackdrop';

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
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom, borderColor: colors.border }]}>
      {children}
    </Column>
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  /** A tall header scrolls with the content, so that it leaves room on a small phone. */
  isHeaderScrolling?: boolean;
  headerGradient?: GradientName;
  footer?: ReactNode;
  gap?: SpacingName;
  onRefresh?: () => Promise<Error | null>;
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
  const [isScrolled, scrollProps] = useIsScrolled();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen>
      {!isHeaderScrolling && header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        {...scrollProps}
        bounces={!isHeaderScrolling}
        contentContainerStyle={styles.scrollContent}
      >
        {isHeaderScrolling && header}
        <Column gap={gap} style={[styles.body, !footer && { paddingBottom: bottomPadding }]}>
          {children}
        </Column>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {isHeaderScrolling && isScrolled && <StatusBarBackdrop gradient={headerGradient} />}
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
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
