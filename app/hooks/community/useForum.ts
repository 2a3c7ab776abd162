import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createComment, createThread, getThread, listComments, listThreads } from '@/app/api/forum';
import type { RequestBody } from '@/app/api/operations';
import type { Comment, Thread, ThreadCategory } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useIdempotencyKey } from '@/app/hooks/ui/useIdempotencyKey';
import { updatePagedItems, usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';
import { useRefetchSuspension } from './useRefetchSuspension';

export function useThreads(category: ThreadCategory | undefined): PagedQuery<Thread> {
  return usePagedQuery([...queryKeys.threads, category], (cursor) =>
    listThreads({ category, cursor }),
  );
}

export function useThread(id: string): Resource<Thread> {
  return useResource([...queryKeys.thread, id], () => getThread(id));
}

export function useComments(threadId: string): PagedQuery<Comment> {
  const comments = usePagedQuery([...queryKeys.comments, threadId], (cursor) =>
    listComments(threadId, cursor),
  );
  // The user's new comment stays last while earlier pages are still loading.
  const items = useMemo(
    () =>
      [...comments.items].sort(
        (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
      ),
    [comments.items],
  );
  return { ...comments, items };
}

export function usePostThread(): (body: RequestBody<'createThread'>) => Promise<Thread> {
  const queryClient = useQueryClient();
  const sendWithKey = useIdempotencyKey();
  useRefetchSuspension();
  return async (body) => {
    const thread = await sendWithKey(body, (idempotencyKey) =>
      createThread({ ...body, idempotencyKey }),
    );
    queryClient.setQueryData([...queryKeys.thread, thread.id], thread);
    void queryClient.invalidateQueries({ queryKey: queryKeys.threads });
    return thread;
  };
}

export function usePostComment(
  threadId: string,
): (body: RequestBody<'createComment'>) => Promise<void> {
  const queryClient = useQueryClient();
  const sendWithKey = useIdempotencyKey();
  useRefetchSuspension();
  return async (body) => {
    const comment = await sendWithKey(body, (idempotencyKey) =>
      createComment(threadId, { ...body, idempotencyKey }),
    );
    updatePagedItems<Comment>(queryClient, [...queryKeys.comments, threadId], (items, pageIndex) =>
      pageIndex === 0 ? [...items, comment] : items,
    );
    void queryClient.invalidateQueries({ queryKey: [...queryKeys.thread, threadId] });
  };
}
