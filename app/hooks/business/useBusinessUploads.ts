import { useQueryClient } from '@tanstack/react-query';
import { addDocument, deleteDocument, deleteLogo, replaceLogo } from '@/app/api/businesses';
import { useImageUploads, type ImageUploads } from '@/app/hooks/photos/useImageUploads';
import { queryKeys } from '@/app/hooks/queryKeys';

export function useDocumentUploads(businessId: string): ImageUploads<'identity' | 'business'> {
  const queryClient = useQueryClient();
  return useImageUploads({
    uploadImage: (upload) => addDocument(businessId, upload),
    deleteImage: (imageId) => deleteDocument(businessId, imageId),
    refetchParent: () => queryClient.invalidateQueries({ queryKey: queryKeys.ownBusiness }),
  });
}

export function useLogoUploads(businessId: string): ImageUploads<'logo'> {
  const queryClient = useQueryClient();
  return useImageUploads({
    uploadImage: (upload) => replaceLogo(businessId, upload),
    deleteImage: () => deleteLogo(businessId),
    refetchParent() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.directory });
      return queryClient.invalidateQueries({ queryKey: queryKeys.ownBusiness });
    },
  });
}
