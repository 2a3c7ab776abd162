import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/app/components/ui';
import { useLedgerFeed } from '@/app/providers/LedgerFeedProvider';

export function LiveIndicator(): ReactElement {
  const { isLive } = useLedgerFeed();
  const color = isLive ? 'textMuted' : 'warning';
  return (
    <Row gap="xs">
      <Icon name={isLive ? 'radio-outline' : 'sync-outline'} size={16} color={color} />
      <Text variant="small" color={color}>
        {isLive ? 'Live' : 'Reconnecting…'}
      </Text>
    </Row>
  );
}
