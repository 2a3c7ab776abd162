import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/app/styles';
import { LOGO_PATH } from '@/app/styles/motifs';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
