import { useQueryClient } from '@tanstack/react-query';
import type { RequestBody } from '@/app/api/operations';
import { createReport } from '@/app/api/reports';
import { queryKeys } from '@/app/hooks/queryKeys';

export function useSendReport(): (body: RequestBody<'createReport'>) => Promise<void> {
  const queryClient = useQueryClient();
  return async (body) => {
    await createReport(body);
    // This report can be the one that hides its target.
    void queryClient.invalidateQueries({ queryKey: queryKeys.posts });
  };
}
