import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, useColors } from '@/app/styles';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.field,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      style={{ width, height, borderRadius, opacity, backgroundColor: colors.border }}
    />
  );
}

export interface SkeletonCardsProps {
  cardCount?: number;
  avatar?: 'circle' | 'square';
  /** Lines of text below the heading. */
  lineCount?: number;
  imageHeight?: number;
}

export function SkeletonCards({
  cardCount = 4,
  avatar = 'circle',
  lineCount = 0,
  imageHeight,
}: SkeletonCardsProps): ReactElement {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_card, cardIndex) => (
        <Card key={cardIndex} gap="lg">
          <Row gap="md">
            <Skeleton
              width={48}
              height={48}
              borderRadius={avatar === 'circle' ? radius.round : radius.field}
            />
            <Column fill gap="sm">
              <Skeleton width="65%" />
              <Skeleton width="40%" />
            </Column>
          </Row>
          {imageHeight !== undefined && <Skeleton height={imageHeight} />}
          {Array.from({ length: lineCount }, (_line, lineIndex) => (
            <Skeleton key={lineIndex} width={lineIndex === lineCount - 1 ? '70%' : '100%'} />
          ))}
        </Card>
      ))}
    </Column>
  );
}
