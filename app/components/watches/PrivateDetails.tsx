import { useState, type ReactElement } from 'react';
import type { Watch } from '@/app/api/schema';
import { ImageGallery } from '@/app/components/photos/ImageGallery';
import { DetailRow, RowGroup, TextButton } from '@/app/components/ui';
import { formatCount } from '@/app/utils/text';

interface VisibilityButtonProps {
  name: string;
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
}

function VisibilityButton({ name, isVisible, onChange }: VisibilityButtonProps): ReactElement {
  const label = isVisible ? 'Hide' : 'Show';
  return (
    <TextButton
      label={label}
      accessibilityLabel={`${label} ${name}`}
      onPress={() => onChange(!isVisible)}
    />
  );
}

/** An owner shows this screen to buyers, so the serial and the proofs start hidden. */
export function PrivateDetails({
  watch: { serial, serialMasked, referenceNo, year, proofs },
}: {
  watch: Watch;
}): ReactElement {
  const [isSerialVisible, setIsSerialVisible] = useState(false);
  const [areProofsVisible, setAreProofsVisible] = useState(false);
  return (
    <RowGroup>
      <DetailRow
        label="Full serial"
        value={isSerialVisible ? serial : serialMasked}
        isMonospace
        action={
          <VisibilityButton
            name="full serial"
            isVisible={isSerialVisible}
            onChange={setIsSerialVisible}
          />
        }
      />
      {referenceNo !== null && <DetailRow label="Reference" value={referenceNo} />}
      {year !== null && <DetailRow label="Year" value={String(year)} />}
      <DetailRow
        label="Proof"
        value={formatCount(proofs.length, 'photo')}
        action={
          proofs.length > 0 && (
            <VisibilityButton
              name="proof"
              isVisible={areProofsVisible}
              onChange={setAreProofsVisible}
            />
          )
        }
      />
      {areProofsVisible && <ImageGallery images={proofs} />}
    </RowGroup>
  );
}
