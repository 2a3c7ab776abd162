import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, radius, spacing, useColors } from '@/app/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_COLORS = {
  card: { track: 'background', thumb: 'text', selected: 'surface', idle: 'textMuted' },
  header: {
    track: 'headerControlBackground',
    thumb: 'accent',
    selected: 'onAccent',
    idle: 'headerText',
  },
} as const;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  placement: keyof typeof SEGMENT_COLORS;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  placement,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { track, thumb, selected, idle } = SEGMENT_COLORS[placement];
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: ANIMATION_DURATION_MS }),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbIndex.value * segmentWidth }],
  }));

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${100 / options.length}%` }, thumbStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors[thumb] }]} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="small"
            font="medium"
            align="center"
            color={option.value === value ? selected : idle}
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: { flex: 1, borderRadius: radius.round },
  segment: { flex: 1, paddingHorizontal: spacing.xs },
});
