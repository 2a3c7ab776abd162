import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { checkWatch } from '@/app/api/check';
import type { CheckResult, Watch } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';

/** Checks the serial of a watch before its owner pays to register it. */
export function useSerialConflict({ brand, serial }: Watch): UseQueryResult<CheckResult> {
  return useQuery({
    queryKey: [...queryKeys.check, { brand, serial }],
    queryFn: () => checkWatch({ brand, serial }),
    gcTime: 0,
  });
}
