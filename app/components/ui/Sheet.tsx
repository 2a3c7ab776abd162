import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '@/app/hooks/ui/useBottomPadding';
import { ANIMATION_DURATION_MS, radius, spacing, useColors } from '@/app/styles';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 100;
const TIMING = { duration: ANIMATION_DURATION_MS };
const SCRIM_EXIT = FadeOut.duration(ANIMATION_DURATION_MS);
const PANEL_EXIT = SlideOutDown.duration(ANIMATION_DURATION_MS);

interface SheetProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** With actions, a Cancel button closes the sheet. A stray tap or drag could lose typed text. */
  actions?: ReactNode;
  /** The sheet takes the full height, and `children` bring their own scrolling list. */
  isList?: boolean;
  children?: ReactNode;
}

/** A bottom sheet. Show it with `useOverlay`. */
export function Sheet({
  title,
  message,
  onDismiss,
  actions,
  isList,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.value / windowHeight }));

  const dragGesture = Gesture.Pan()
    .enabled(!actions)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE ? onDismiss() : offset.set(withTiming(0, TIMING)),
    );

  const heading = (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="title" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {!actions && (
          <View style={styles.closeButton}>
            <IconButton icon="close" label="Close" variant="muted" onPress={onDismiss} />
          </View>
        )}
      </Row>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
    </Column>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: top + spacing.xl }]}
    >
      <Animated.View aria-hidden exiting={SCRIM_EXIT} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        />
        <Pressable
          tabIndex={-1}
          style={styles.fill}
          onPress={() => (actions ? Keyboard.dismiss() : onDismiss())}
        />
      </Animated.View>
      <Animated.View exiting={PANEL_EXIT} style={[styles.panelFrame, isList && styles.fill]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.panel,
            isList && styles.fill,
            { paddingBottom, backgroundColor: colors.surface },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
            </View>
          </GestureDetector>
          {isList ? (
            <View style={[styles.fill, styles.content]}>
              {heading}
              {children}
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {heading}
              {children}
            </ScrollView>
          )}
          {actions ? (
            <Column gap="sm" style={styles.actions}>
              {actions}
              <Button label="Cancel" variant="plain" size="medium" onPress={onDismiss} />
            </Column>
          ) : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panelFrame: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: { width: 40, height: 5, borderRadius: radius.round },
  closeButton: { marginRight: -spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  actions: { paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
