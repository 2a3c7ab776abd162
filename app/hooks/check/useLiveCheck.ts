import { useQuery } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { checkWatch, type CheckQuery } from '@/app/api/check';
import { createNetworkError } from '@/app/api/errors';
import type { CheckResult } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import type { Resource } from '@/app/hooks/ui/useResource';
import { useCheckHistory } from './useCheckHistory';

const FEEDBACK_BY_RESULT = {
  registered: NotificationFeedbackType.Success,
  stolen: NotificationFeedbackType.Error,
  no_record: NotificationFeedbackType.Warning,
};

/** `data` is set only while it is the server's latest answer: not offline, refetching or after an error. */
export function useLiveCheck(query: CheckQuery): Resource<CheckResult> {
  const isOnline = useIsOnline();
  const { addEntry } = useCheckHistory();
  const { data, error, isSuccess, isFetching, refetch } = useQuery({
    // With `isOnline` in the key, a result is discarded when the phone goes offline.
    queryKey: [...queryKeys.check, query, isOnline],
    queryFn: () => checkWatch(query),
    enabled: isOnline,
    gcTime: 0,
  });
  const check = isOnline && isSuccess && !isFetching ? data : undefined;

  const recordCheck = useEffectEvent(
    ({ result, checkedAt, query: { code, brand, serialMasked } }: CheckResult) => {
      void notificationAsync(FEEDBACK_BY_RESULT[result]);
      // A compared serial is recorded itself, because its certificate may be for another watch.
      if (brand && serialMasked && query.serial) {
        addEntry({ brand, serial: query.serial, serialMasked, checkedAt });
      } else if (code) {
        addEntry({ code, checkedAt });
      }
    },
  );
  useEffect(() => {
    if (check) recordCheck(check);
  }, [check]);

  const requestError = isFetching ? null : error;
  return {
    data: check,
    error: isOnline ? requestError : createNetworkError(),
    refetch: () => refetch().then((result) => result.error),
  };
}
