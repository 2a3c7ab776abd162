import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors, type ColorName } from '@/app/styles';
import { getInitials } from '@/app/utils/text';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const OUTER_RADIUS = 45;

function buildTickPath(tickCount: number, innerRadius: number): string {
  return Array.from({ length: tickCount }, (_tick, index) => {
    const angle = (2 * Math.PI * index) / tickCount;
    const points = [innerRadius, OUTER_RADIUS].map(
      (distance) =>
        `${(distance * Math.sin(angle)).toFixed(2)} ${(distance * Math.cos(angle)).toFixed(2)}`,
    );
    return `M${points.join('L')}`;
  }).join('');
}

const MINUTE_TICKS = buildTickPath(60, 41);
const HOUR_TICKS = buildTickPath(12, 37);

function Dial({
  size,
  face,
  children,
}: {
  size: number;
  face: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {face}
      </Svg>
      {children}
    </Column>
  );
}

interface TickRingIconProps {
  icon: IconName;
  size?: number;
  foreground?: ColorName;
  tint?: ColorName;
}

export function TickRingIcon({
  icon,
  size = 132,
  foreground = 'accentText',
  tint = 'accentTint',
}: TickRingIconProps): ReactElement {
  const colors = useColors();
  const stroke = colors[foreground];
  const face = (
    <>
      <Circle r={49.4} fill={colors[tint]} stroke={stroke} strokeOpacity={0.45} />
      <Path d={MINUTE_TICKS} stroke={stroke} strokeWidth={0.7} />
      <Path d={HOUR_TICKS} stroke={stroke} strokeWidth={1.8} strokeLinecap="round" />
    </>
  );
  return (
    <Dial size={size} face={face}>
      <Icon name={icon} size={size * 0.38} color={foreground} />
    </Dial>
  );
}

export function TickRingInitials({
  name,
  size = 48,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const face = (
    <>
      <Circle r={50} fill={colors.headerBackground} />
      <Path d={HOUR_TICKS} stroke={colors.accent} strokeWidth={2.6} />
    </>
  );
  return (
    <Dial size={size} face={face}>
      <Text
        font="semibold"
        color="headerText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.3 }}
      >
        {getInitials(name)}
      </Text>
    </Dial>
  );
}
