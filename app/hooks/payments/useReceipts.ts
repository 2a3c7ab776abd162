import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findOwnBusiness } from '@/app/api/businesses';
import { ApiError } from '@/app/api/errors';
import { recordPayment } from '@/app/api/payments';
import type { PaymentPurpose } from '@/app/api/schema';
import { getWatch } from '@/app/api/watches';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useServices } from '@/app/providers/ServicesProvider';
import { useSession } from '@/app/providers/SessionProvider';
import { getStoredReceipts, type PendingReceipt } from '@/app/storage/pendingReceipts';
import type { StoredValue } from '@/app/storage/storedValue';

export function useStoredReceipts(): StoredValue<PendingReceipt[]> {
  return getStoredReceipts(useSession().user?.id ?? '');
}

/** Returns a function that has the server record a receipt, then finishes its purchase. */
export function useSendReceipt(): (
  purpose: PaymentPurpose,
  receipt: PendingReceipt,
) => Promise<void> {
  const { billing } = useServices();
  const storedReceipts = useStoredReceipts();

  function discardReceipt({ targetId }: PendingReceipt): Promise<unknown> {
    return storedReceipts.updateValue((receipts) =>
      receipts.filter((receipt) => receipt.targetId !== targetId),
    );
  }

  return async (purpose, receipt) => {
    try {
      await recordPayment({ purpose, status: 'succeeded', ...receipt });
    } catch (error) {
      // A 409 is final: the receipt is used, or the target needs no payment.
      if (error instanceof ApiError && error.details.status === 409) await discardReceipt(receipt);
      throw error;
    }
    // The payment is recorded, so neither failure may show it as failed.
    await Promise.allSettled([
      billing.finishPurchase(receipt.providerRef),
      discardReceipt(receipt),
    ]);
  };
}

/**
 * After a lost response the target is already paid, so no screen offers Retry, and the store would
 * refund the unfinished purchase. Such receipts are sent again when a session starts.
 */
export function useReceiptSync(): void {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;
  const storedReceipts = useStoredReceipts();
  const sendReceipt = useSendReceipt();

  async function finishPaidPurchase(receipt: PendingReceipt): Promise<void> {
    const business = await findOwnBusiness();
    const isListing = business?.id === receipt.targetId;
    const { status } = isListing ? business : await getWatch(receipt.targetId);
    if (status === 'pending_payment') return;
    await sendReceipt(isListing ? 'listing' : 'watch_registration', receipt);
    await queryClient.invalidateQueries({ queryKey: queryKeys.ownBusiness });
  }

  const { mutate: finishPaidPurchases } = useMutation({
    async mutationFn() {
      // A receipt that fails stays stored for the next session.
      for (const receipt of await storedReceipts.readValue())
        await finishPaidPurchase(receipt).catch(() => undefined);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [storedReceipts.key] }),
  });

  useEffect(() => {
    if (userId) finishPaidPurchases();
  }, [userId, finishPaidPurchases]);
}
