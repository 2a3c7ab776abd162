import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { SerialLocation } from '@/app/content/serialLocations';
import { fonts, radius, useColors } from '@/app/styles';

// The origin is the center of the case.
const LUGS_PATH = 'M-46-44-38-86h11v32zM46-44 38-86H27v32zM-46 44-38 86h11V54zM46 44 38 86H27V54z';
const HOUR_MARKS_PATH =
  'M0-40v7M40 0h-7M0 40v-7M-40 0h7M20-34.6l-2 3.5M34.6-20l-3.5 2M34.6 20l-3.5-2M20 34.6l-2-3.5M-20 34.6l2-3.5M-34.6 20l3.5-2M-34.6-20l3.5 2M-20-34.6l2 3.5';
const HANDS_PATH = 'M-17-13 0 0 27-17';

const POSITIONS = {
  innerBezel: {
    side: 'Front',
    label: 'Inner bezel',
    marker: 'M-17 43.5A47 47 0 0 0 17 43.5',
    leader: 'M20 43H92',
    labelY: 43,
  },
  betweenLugs: {
    side: 'Front',
    label: 'Between lugs',
    marker: 'M-20 62A65 65 0 0 0 20 62',
    leader: 'M22 62H92',
    labelY: 62,
  },
  lugBack: {
    side: 'Back',
    label: 'Back of a lug',
    marker: 'M35 60 33 79',
    leader: 'M38 68H92',
    labelY: 68,
  },
  caseBack: {
    side: 'Back',
    label: 'Case back',
    marker: 'M-21 35A41 41 0 0 0 21 35',
    leader: 'M24 35H92',
    labelY: 35,
  },
};

export function WatchDiagram({ position }: Pick<SerialLocation, 'position'>): ReactElement {
  const colors = useColors();
  const { side, label, marker, leader, labelY } = POSITIONS[position];
  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing of a watch with the serial marked: ${label}`}
      style={{ borderRadius: radius.card, backgroundColor: colors.headerBackground }}
    >
      <Svg width="100%" height={220} viewBox="-110 -105 300 210">
        <G
          fill={colors.headerControlBackground}
          stroke={colors.headerTextMuted}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={LUGS_PATH} />
          <Rect x={side === 'Front' ? 60 : -73} y={-9} width={13} height={18} rx={3} />
          <Circle r={63} />
          <Circle r={51} fill={colors.headerBackground} />
          {side === 'Front' ? (
            <Path d={HOUR_MARKS_PATH + HANDS_PATH} fill="none" strokeWidth={2.5} />
          ) : (
            <Circle r={30} />
          )}
        </G>
        <Path d={marker} fill="none" stroke={colors.accent} strokeWidth={6} strokeLinecap="round" />
        <Path d={leader} stroke={colors.accent} strokeDasharray="3 3" />
        <SvgText
          x={98}
          y={labelY - 2}
          fill={colors.accent}
          fontFamily={fonts.semibold}
          fontSize={16}
        >
          Serial
        </SvgText>
        <G fill={colors.headerTextMuted} fontFamily={fonts.regular} fontSize={12}>
          <SvgText x={98} y={labelY + 14}>
            {label}
          </SvgText>
          <SvgText x={98} y={-70}>{`${side} view`}</SvgText>
        </G>
      </Svg>
    </View>
  );
}
