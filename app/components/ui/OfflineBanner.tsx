import type { ReactElement } from 'react';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import { radius, useColors } from '@/app/styles';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const colors = useColors();
  if (useIsOnline()) return null;
  return (
    <Row
      role="alert"
      justify="center"
      padding="sm"
      style={{ borderRadius: radius.field, backgroundColor: colors.warningTint }}
    >
      <Icon name="cloud-offline" size={17} color="warning" />
      <Text variant="small" font="medium" color="warning">
        You’re offline
      </Text>
    </Row>
  );
}
