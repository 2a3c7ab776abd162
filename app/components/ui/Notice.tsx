import type { ReactElement, ReactNode } from 'react';
import { radius, tones, useColors, type Tone } from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
} as const;

interface NoticeProps {
  tone: Exclude<Tone, 'neutral'>;
  title?: string;
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = tones[tone];
  return (
    <Row
      gap="md"
      padding="lg"
      align="flex-start"
      style={{ borderRadius: radius.card, backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Column fill gap="xs">
        {title !== undefined && (
          <Text font="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
      </Column>
    </Row>
  );
}
