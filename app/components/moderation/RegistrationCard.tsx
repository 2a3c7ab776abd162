import type { ReactElement } from 'react';
import type { Registration } from '@/app/api/schema';
import { WatchHeading } from '@/app/components/check/WatchHeading';
import { ImageGallery } from '@/app/components/photos/ImageGallery';
import { DetailRow, RowGroup } from '@/app/components/ui';
import { formatDate } from '@/app/utils/dates';

export function RegistrationCard({ registration }: { registration: Registration }): ReactElement {
  const { referenceNo, year, submittedAt, proofs } = registration;
  return (
    <RowGroup>
      <WatchHeading watch={registration} />
      {referenceNo !== null && <DetailRow label="Reference" value={referenceNo} />}
      {year !== null && <DetailRow label="Year" value={String(year)} />}
      <DetailRow label="Submitted" value={formatDate(submittedAt)} />
      {proofs.length > 0 && <ImageGallery images={proofs} />}
    </RowGroup>
  );
}
