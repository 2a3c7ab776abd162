import { useQueryClient } from '@tanstack/react-query';
import { addProof, deleteProof } from '@/app/api/watches';
import { useImageUploads, type ImageUploads } from '@/app/hooks/photos/useImageUploads';
import { queryKeys } from '@/app/hooks/queryKeys';

export function useProofUploads(watchId: string): ImageUploads<'receipt' | 'papers' | 'photo'> {
  const queryClient = useQueryClient();
  return useImageUploads({
    uploadImage: (upload) => addProof(watchId, upload),
    deleteImage: (imageId) => deleteProof(watchId, imageId),
    refetchParent: () => queryClient.invalidateQueries({ queryKey: [...queryKeys.watch, watchId] }),
  });
}
