import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode } from '@/app/api/errors';
import type { RequestBody } from '@/app/api/operations';
import type { Watch } from '@/app/api/schema';
import {
  confirmRecovery,
  createWatch,
  deleteWatch,
  getWatch,
  markWatchRecovered,
  reportTheft,
  setPoliceRef,
  submitWatch,
  updateWatch,
} from '@/app/api/watches';
import { showErrorToast, showToast } from '@/app/components/ui';
import { useReauthentication } from '@/app/hooks/accounts/useReauthentication';
import { queryKeys } from '@/app/hooks/queryKeys';
import { updatePagedItems } from '@/app/hooks/ui/usePagedQuery';

/** Returns a function that shows the server's new state of a watch on its detail and in the list. */
function useCacheWatch(): (watch: Watch) => Watch {
  const queryClient = useQueryClient();
  return (watch) => {
    queryClient.setQueryData([...queryKeys.watch, watch.id], watch);
    updatePagedItems<Watch>(queryClient, queryKeys.watchList, (items) =>
      items.map((item) => (item.id === watch.id ? watch : item)),
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.watchList });
    return watch;
  };
}

/** A failed write can mean a lost response or a moderator's decision, so the watch is fetched again. */
function useHandleWatchError(): (error: Error) => void {
  const queryClient = useQueryClient();
  return (error) => {
    showErrorToast(error);
    void queryClient.invalidateQueries({ queryKey: queryKeys.watches });
  };
}

export function useSaveWatch(
  id: string | undefined,
): (body: RequestBody<'createWatch'>) => Promise<Watch> {
  const cacheWatch = useCacheWatch();
  return (body) => (id ? updateWatch(id, body) : createWatch(body)).then(cacheWatch);
}

export function useSubmitWatch(id: string): UseMutationResult<Watch, Error, void> {
  return useMutation({
    mutationFn: () =>
      submitWatch(id).catch((error) => {
        // After a lost response, the watch is already submitted.
        if (hasErrorCode(error, 'invalid_transition')) return getWatch(id);
        throw error;
      }),
    onSuccess: useCacheWatch(),
    onError: useHandleWatchError(),
  });
}

export function useReportTheft(id: string): (body: RequestBody<'reportTheft'>) => Promise<Watch> {
  const cacheWatch = useCacheWatch();
  return (body) => reportTheft(id, body).then(cacheWatch);
}

export function useSavePoliceRef(
  id: string,
): (body: RequestBody<'setPoliceRef'>) => Promise<Watch> {
  const cacheWatch = useCacheWatch();
  return (body) => setPoliceRef(id, body).then(cacheWatch);
}

export function useMarkRecovered(id: string): UseMutationResult<boolean, Error, void> {
  const cacheWatch = useCacheWatch();
  const runWithReauthentication = useReauthentication();
  return useMutation({
    mutationFn: () => runWithReauthentication(() => markWatchRecovered(id).then(cacheWatch)),
    onError: useHandleWatchError(),
  });
}

export function useConfirmRecovery(id: string): UseMutationResult<Watch, Error, void> {
  return useMutation({
    mutationFn: () => confirmRecovery(id),
    onSuccess: useCacheWatch(),
    onError: useHandleWatchError(),
  });
}

export function useDeleteWatch(
  id: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const runWithReauthentication = useReauthentication();
  return useMutation({
    async mutationFn() {
      if (!(await runWithReauthentication(() => deleteWatch(id)))) return;
      updatePagedItems<Watch>(queryClient, queryKeys.watchList, (items) =>
        items.filter((item) => item.id !== id),
      );
      showToast('Watch deleted.');
      onDeleted();
    },
    onError: useHandleWatchError(),
  });
}
