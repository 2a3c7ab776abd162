import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  approveBusiness,
  approveWatch,
  correctWatchBrand,
  sendDecision,
  type Decision,
} from '@/app/api/moderation';
import type { WatchReview } from '@/app/api/schema';
import { DecisionSheet } from '@/app/components/moderation/DecisionSheet';
import { showErrorToast, showToast, useConfirmation } from '@/app/components/ui';
import { DECISION_WORDING } from '@/app/content/decisions';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useOverlay } from '@/app/providers/OverlayProvider';

function useFinishDecision(onDecided: () => void): (successMessage: string) => void {
  const queryClient = useQueryClient();
  return (successMessage) => {
    showToast(successMessage);
    void queryClient.invalidateQueries({ queryKey: queryKeys.moderationQueues });
    void queryClient.invalidateQueries({ queryKey: queryKeys.directory });
    onDecided();
  };
}

/** Returns a function that asks for a reason and sends the decision. */
export function useDecisionSheet(
  onDecided: () => void,
): (decision: Decision, targetId: string) => Promise<void> {
  const showOverlay = useOverlay();
  const finishDecision = useFinishDecision(onDecided);
  return async (decision, targetId) => {
    const isDecided = await showOverlay<true>((closeOverlay) => (
      <DecisionSheet
        decision={decision}
        onDismiss={closeOverlay}
        onSubmit={(reason) =>
          sendDecision(decision, targetId, reason).then(() => closeOverlay(true))
        }
      />
    ));
    if (isDecided) finishDecision(DECISION_WORDING[decision].successMessage);
  };
}

export function useBusinessApproval(id: string): UseMutationResult<void, Error, void> {
  const finishDecision = useFinishDecision(useNavigation().goBack);
  return useMutation({
    mutationFn: () => approveBusiness(id),
    onSuccess: () => finishDecision('Business approved.'),
    onError: showErrorToast,
  });
}

export function useWatchApproval({
  id,
  brand,
  isBrandUnlisted,
}: WatchReview): UseMutationResult<void, Error, void> {
  const askConfirmation = useConfirmation();
  const finishDecision = useFinishDecision(useNavigation().goBack);
  return useMutation({
    async mutationFn() {
      const brandQuestion = {
        title: `Keep “${brand}” as typed?`,
        message:
          'It isn’t in the brand list. If it’s a misspelling, buyers who check the real brand won’t find this watch.',
        confirmLabel: 'Confirm brand and approve',
      };
      if (isBrandUnlisted && !(await askConfirmation(brandQuestion))) return;
      await approveWatch(id, isBrandUnlisted);
      finishDecision('Watch approved. Its certificate is issued.');
    },
    onError: showErrorToast,
  });
}

export function useBrandCorrection(id: string): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const finishDecision = useFinishDecision(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.moderationItem }),
  );
  return useMutation({
    mutationFn: (brand: string) => correctWatchBrand(id, brand),
    onSuccess: () => finishDecision('Brand corrected.'),
    onError: showErrorToast,
  });
}
