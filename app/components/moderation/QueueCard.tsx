import type { ReactElement, ReactNode } from 'react';
import {
  Badge,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  type BadgeProps,
} from '@/app/components/ui';
import { formatAge } from '@/app/utils/dates';

interface QueueCardProps {
  avatar: ReactNode;
  title: string;
  subtitle: ReactNode;
  badges: (BadgeProps | false)[];
  waitingSince: string | null;
  onPress: () => void;
}

export function QueueCard({
  avatar,
  title,
  subtitle,
  badges,
  waitingSince,
  onPress,
}: QueueCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card gap="md">
        <Row gap="md">
          {avatar}
          <Column fill>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        <Row>
          <Row fill wrap gap="xs">
            {badges.map((badge) => badge && <Badge key={badge.label} {...badge} />)}
          </Row>
          {waitingSince !== null && (
            <Text variant="small" color="textMuted">
              {formatAge(waitingSince)}
            </Text>
          )}
        </Row>
      </Card>
    </Touchable>
  );
}
