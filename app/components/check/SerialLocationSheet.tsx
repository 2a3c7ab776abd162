import type { ReactElement } from 'react';
import { Notice, Sheet, Text } from '@/app/components/ui';
import { getSerialLocation } from '@/app/content/serialLocations';
import { WatchDiagram } from './WatchDiagram';

export function SerialLocationSheet({
  brand,
  onDismiss,
}: {
  brand: string;
  onDismiss: () => void;
}): ReactElement {
  const { position, description, warning } = getSerialLocation(brand);
  return (
    <Sheet
      title="Where is the serial?"
      message={brand || 'Choose a brand first for exact directions.'}
      onDismiss={onDismiss}
    >
      <WatchDiagram position={position} />
      <Text>{description}</Text>
      <Notice tone="accent" title="Not the serial" message={warning} />
    </Sheet>
  );
}
