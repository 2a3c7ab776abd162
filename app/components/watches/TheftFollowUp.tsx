import type { ReactElement } from 'react';
import type { Watch } from '@/app/api/schema';
import { ListRow, RowGroup } from '@/app/components/ui';
import { buildTheftRecord } from '@/app/documents/theftRecord';
import { usePdfMenu } from '@/app/hooks/ui/usePdfMenu';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { PoliceRefSheet } from './PoliceRefSheet';

export function TheftFollowUp({ watch }: { watch: Watch }): ReactElement {
  const showOverlay = useOverlay();
  const showPdfMenu = usePdfMenu();
  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title="PDF for police and insurer"
        subtitle="It has the full serial, so keep it private"
        onPress={() => showPdfMenu(buildTheftRecord(watch))}
      />
      <ListRow
        icon="shield-outline"
        title="Police reference"
        subtitle={watch.theftReport?.policeRef ?? 'Add it once you have one'}
        onPress={() =>
          showOverlay((closeOverlay) => <PoliceRefSheet watch={watch} onClose={closeOverlay} />)
        }
      />
    </RowGroup>
  );
}
