import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, tones, useColors, type Tone } from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        font="semibold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
  },
});
