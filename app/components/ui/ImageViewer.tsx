import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Image } from '@/app/api/schema';
import { spacing, useColors } from '@/app/styles';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

interface ImageViewerProps {
  image: Image;
  title: string;
  onDismiss: () => void;
}

/** Shows `image` full screen. Pinch or double-tap zooms, and a drag pans. */
export function ImageViewer({ image, title, onDismiss }: ImageViewerProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, windowLength: number): number {
    'worklet';
    const maxOffset = (windowLength * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.viewer, { backgroundColor: colors.headerBackground }]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
            <RemoteImage image={image} contentFit="contain" style={StyleSheet.absoluteFill} />
            <RemoteImage
              image={image}
              size="full"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row
        gap="md"
        style={[styles.titleBar, { paddingTop: top + spacing.lg, backgroundColor: colors.scrim }]}
      >
        <IconButton icon="close" label="Close" onPress={onDismiss} />
        <Column fill>
          <Text variant="subheading" color="headerText" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="headerTextMuted">
            Pinch or double-tap to zoom
          </Text>
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  titleBar: { padding: spacing.lg },
});
