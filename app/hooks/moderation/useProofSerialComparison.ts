import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { compareProofSerial } from '@/app/api/moderation';

export function useProofSerialComparison(
  watchId: string,
): UseMutationResult<{ isMatch: boolean }, Error, string> {
  return useMutation({ mutationFn: (serial: string) => compareProofSerial(watchId, serial) });
}
