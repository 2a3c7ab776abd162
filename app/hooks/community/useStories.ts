import { useQueryClient } from '@tanstack/react-query';
import type { Story } from '@/app/api/schema';
import { createStory, listStories } from '@/app/api/stories';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useIdempotencyKey } from '@/app/hooks/ui/useIdempotencyKey';
import { usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useServices } from '@/app/providers/ServicesProvider';
import { useRefetchSuspension } from './useRefetchSuspension';

/** The stories of one business, or without `businessId` the whole feed. */
export function useStories(businessId?: string): PagedQuery<Story> {
  return usePagedQuery([...queryKeys.stories, businessId], (cursor) =>
    listStories({ businessId, cursor }),
  );
}

export function usePostStory(): (draft: {
  text: string;
  photoUri: string | null;
}) => Promise<void> {
  const { photos } = useServices();
  const queryClient = useQueryClient();
  const sendWithKey = useIdempotencyKey();
  useRefetchSuspension();
  return async (draft) => {
    const file = draft.photoUri ? await photos.createFilePart(draft.photoUri) : undefined;
    await sendWithKey(draft, (idempotencyKey) =>
      createStory({ fields: { text: draft.text, idempotencyKey }, file }),
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.stories });
  };
}
