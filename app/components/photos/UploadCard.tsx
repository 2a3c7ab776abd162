import type { ReactElement } from 'react';
import type { Image } from '@/app/api/schema';
import { FormError, Row } from '@/app/components/ui';
import type { ImageUploads } from '@/app/hooks/photos/useImageUploads';
import { PhotoCard } from './PhotoCard';
import { PendingPhotoTile, StoredPhotoTile } from './PhotoTiles';

interface UploadCardProps<Kind> {
  kind: Kind;
  /** The card shows those of `images` and `uploads` that have its kind. */
  images: Image[];
  uploads: ImageUploads<Kind>;
  /** Receives the number of photos in this card. */
  canAddPhoto: (photoCount: number) => boolean;
}

export function UploadCard<Kind extends Image['kind']>({
  kind,
  images,
  uploads,
  canAddPhoto,
}: UploadCardProps<Kind>): ReactElement {
  const storedImages = images.filter((image) => image.kind === kind);
  const pendingUploads = uploads.pendingUploads.filter((upload) => upload.kind === kind);
  const photoCount = storedImages.length + pendingUploads.length;
  return (
    <PhotoCard kind={kind} canAdd={canAddPhoto(photoCount)} onAdd={() => uploads.addPhoto(kind)}>
      {photoCount > 0 && (
        <Row wrap>
          {storedImages.map((image) => (
            <StoredPhotoTile
              key={image.id}
              image={image}
              onRemove={() => uploads.removeImage(image.id)}
            />
          ))}
          {pendingUploads.map((upload) => (
            <PendingPhotoTile
              key={upload.idempotencyKey}
              upload={upload}
              onRetry={() => uploads.retryUpload(upload)}
              onRemove={() => uploads.discardUpload(upload)}
            />
          ))}
        </Row>
      )}
      <FormError
        title="A photo wasn’t saved"
        message={pendingUploads.find((upload) => upload.error)?.error}
      />
    </PhotoCard>
  );
}
