import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Upload } from '@/app/api/client';
import { getErrorMessage } from '@/app/api/errors';
import { showErrorToast } from '@/app/components/ui';
import { useServices } from '@/app/providers/ServicesProvider';
import { usePhotoPicker } from './usePhotoPicker';

export interface PendingUpload<Kind> {
  idempotencyKey: string;
  kind: Kind;
  uri: string;
  progress: number;
  error?: string;
}

export interface ImageUploads<Kind> {
  /** The photos that are being sent or have failed. */
  pendingUploads: PendingUpload<Kind>[];
  addPhoto: (kind: Kind) => void;
  retryUpload: (upload: PendingUpload<Kind>) => void;
  discardUpload: (upload: PendingUpload<Kind>) => void;
  removeImage: (imageId: string) => void;
}

interface ImageEndpoints<Kind> {
  uploadImage: (upload: Upload<{ kind: Kind; idempotencyKey: string }>) => Promise<unknown>;
  deleteImage: (imageId: string) => Promise<void>;
  /** Reloads the resource that lists the stored images. */
  refetchParent: () => Promise<unknown>;
}

export function useImageUploads<Kind>({
  uploadImage,
  deleteImage,
  refetchParent,
}: ImageEndpoints<Kind>): ImageUploads<Kind> {
  const { photos } = useServices();
  const pickPhoto = usePhotoPicker();
  const [pendingUploads, setPendingUploads] = useState<PendingUpload<Kind>[]>([]);

  function discardUpload({ idempotencyKey }: PendingUpload<Kind>): void {
    setPendingUploads((uploads) =>
      uploads.filter((upload) => upload.idempotencyKey !== idempotencyKey),
    );
  }

  async function sendUpload(pendingUpload: PendingUpload<Kind>): Promise<void> {
    const { idempotencyKey, kind, uri } = pendingUpload;
    function updateUpload(changes: Partial<PendingUpload<Kind>>): void {
      setPendingUploads((uploads) =>
        uploads.map((upload) =>
          upload.idempotencyKey === idempotencyKey ? { ...upload, ...changes } : upload,
        ),
      );
    }

    updateUpload({ progress: 0, error: undefined });
    try {
      const file = await photos.createFilePart(uri);
      await uploadImage({
        fields: { kind, idempotencyKey },
        file,
        onProgress: (progress) => updateUpload({ progress }),
      });
      await refetchParent();
      discardUpload(pendingUpload);
    } catch (error) {
      updateUpload({ error: getErrorMessage(error) });
    }
  }

  function startUpload(kind: Kind, uri: string): void {
    const upload = { idempotencyKey: randomUUID(), kind, uri, progress: 0 };
    setPendingUploads((uploads) => [...uploads, upload]);
    void sendUpload(upload);
  }

  return {
    pendingUploads,
    addPhoto: (kind) => pickPhoto((uri) => startUpload(kind, uri)),
    retryUpload: sendUpload,
    discardUpload,
    removeImage: (imageId) => deleteImage(imageId).then(refetchParent, showErrorToast),
  };
}
