import { useMutation, useQueryClient } from '@tanstack/react-query';
import { DisplayableError } from '@/app/api/errors';
import { recordPayment } from '@/app/api/payments';
import type { PaymentPurpose } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';
import { useStoredValue } from '@/app/hooks/ui/useStoredValue';
import { useServices } from '@/app/providers/ServicesProvider';
import type { PendingReceipt } from '@/app/storage/pendingReceipts';
import { useSendReceipt, useStoredReceipts } from './useReceipts';

const FAILURE_MESSAGES = {
  failed: 'The payment was declined. You haven’t been charged.',
  cancelled: 'You cancelled the payment. You haven’t been charged.',
};

interface PaymentFlow {
  product: Resource<{ price: string } | null>;
  /** The store has charged the user, and the server has not recorded it yet. */
  hasPendingReceipt: boolean;
  payForTarget: () => void;
  isPaying: boolean;
  isPaid: boolean;
  error: Error | null;
}

export function usePayment(purpose: PaymentPurpose, targetId: string): PaymentFlow {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const storedReceipts = useStoredReceipts();
  const sendReceipt = useSendReceipt();
  const [pendingReceipts = []] = useStoredValue(storedReceipts);
  const product = useResource([...queryKeys.product, purpose], () => billing.getProduct(purpose));

  async function purchaseProduct(): Promise<PendingReceipt> {
    const result = await billing.purchase(purpose, targetId);
    if (result.status !== 'succeeded') {
      // The user needs the store's outcome even if the server cannot record it.
      await Promise.allSettled([recordPayment({ purpose, targetId, ...result })]);
      throw new DisplayableError(FAILURE_MESSAGES[result.status]);
    }
    const receipt = { targetId, providerRef: result.providerRef, receipt: result.receipt };
    // If the phone's storage is full, sending the receipt now is the only way to keep it.
    await Promise.allSettled([storedReceipts.updateValue((receipts) => [...receipts, receipt])]);
    return receipt;
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn() {
      // A stored receipt goes first, so that a lost response is never charged twice.
      const receipts = await storedReceipts.readValue();
      await sendReceipt(
        purpose,
        receipts.find((receipt) => receipt.targetId === targetId) ?? (await purchaseProduct()),
      );
    },
    onSettled() {
      void queryClient.invalidateQueries({
        queryKey: purpose === 'listing' ? queryKeys.ownBusiness : queryKeys.watches,
      });
      return queryClient.invalidateQueries({ queryKey: [storedReceipts.key] });
    },
  });

  return {
    product,
    hasPendingReceipt: pendingReceipts.some((receipt) => receipt.targetId === targetId),
    payForTarget: mutate,
    isPaying: isPending,
    isPaid: isSuccess,
    error,
  };
}
