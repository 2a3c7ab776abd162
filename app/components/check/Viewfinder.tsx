import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/app/styles';

const SIZE = 220;
const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

export function Viewfinder(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
