import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getCurrentUser } from '@/app/api/accounts';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useSession } from '@/app/providers/SessionProvider';

/** Keeps the stored user current, since a moderator can change its role or suspend it. */
export function useUserSync(): void {
  const { user, updateUser } = useSession();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.user,
    queryFn: getCurrentUser,
    enabled: user !== null,
  });
  useEffect(() => {
    if (data) updateUser(data);
  }, [data, dataUpdatedAt, updateUser]);
}
