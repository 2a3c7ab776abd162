import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, radius, useColors } from '@/app/styles';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'subtitle'> {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: isOn ? colors.onAccent : colors.textMuted },
                thumbStyle,
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
