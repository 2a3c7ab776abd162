import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '@/app/styles';
import { GUILLOCHE_PATH } from '@/app/styles/motifs';

interface GuillochePatternProps {
  size: number;
  /** Without offsets, the parent's alignment positions the pattern. */
  offsets?: Pick<ViewStyle, 'top' | 'right'>;
  color?: ColorName;
  opacity?: number;
}

export function GuillochePattern({
  size,
  offsets,
  color = 'accent',
  opacity = 0.24,
}: GuillochePatternProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.pattern, { width: size, height: size, opacity }, offsets]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Path d={GUILLOCHE_PATH} fill="none" stroke={colors[color]} strokeWidth={140 / size} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pattern: { position: 'absolute', pointerEvents: 'none' } });
