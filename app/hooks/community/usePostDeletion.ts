import { useQueryClient } from '@tanstack/react-query';
import { deleteComment, deleteThread } from '@/app/api/forum';
import { deleteStory } from '@/app/api/stories';
import { queryKeys } from '@/app/hooks/queryKeys';
import { updatePagedItems } from '@/app/hooks/ui/usePagedQuery';

const DELETE_REQUESTS = { thread: deleteThread, comment: deleteComment, story: deleteStory };

export interface PostReference {
  type: keyof typeof DELETE_REQUESTS;
  id: string;
}

export function usePostDeletion(): (post: PostReference) => Promise<void> {
  const queryClient = useQueryClient();
  return async ({ type, id }) => {
    await DELETE_REQUESTS[type](id);
    updatePagedItems<{ id: string }>(queryClient, queryKeys.postLists, (posts) =>
      posts.filter((post) => post.id !== id),
    );
    if (type === 'comment') void queryClient.invalidateQueries({ queryKey: queryKeys.thread });
  };
}
