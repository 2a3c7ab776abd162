import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/app/hooks/queryKeys';

/** Refetches the user when a composer opens, so a new suspension shows before a post is written. */
export function useRefetchSuspension(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.user });
  }, [queryClient]);
}
