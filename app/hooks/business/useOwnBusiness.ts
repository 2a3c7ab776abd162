import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  createBusiness,
  findOwnBusiness,
  submitApplication,
  updateBusiness,
} from '@/app/api/businesses';
import type { RequestBody } from '@/app/api/operations';
import type { Business } from '@/app/api/schema';
import { showErrorToast } from '@/app/components/ui';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';
import { useSession } from '@/app/providers/SessionProvider';
import { useSignInGate } from '@/app/providers/SignInGateProvider';

/** `data` is null if the account has no business. */
export function useOwnBusiness(): Resource<Business | null> {
  return useResource(queryKeys.ownBusiness, findOwnBusiness, {
    enabled: useSession().user !== null,
  });
}

export function useOpenOwnBusiness(): () => void {
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();
  return () =>
    requireSignIn('Sign in to list your business', () => navigation.navigate('MyBusiness'));
}

function useCacheBusiness(): (business: Business) => void {
  const queryClient = useQueryClient();
  return (business) => {
    queryClient.setQueryData(queryKeys.ownBusiness, business);
    void queryClient.invalidateQueries({ queryKey: queryKeys.directory });
  };
}

export function useSaveApplication(
  businessId: string | undefined,
): (body: RequestBody<'createBusiness'>) => Promise<void> {
  const cacheBusiness = useCacheBusiness();
  return (body) =>
    (businessId ? updateBusiness(businessId, body) : createBusiness(body)).then(cacheBusiness);
}

export function useSaveBusinessProfile(
  businessId: string,
): (body: RequestBody<'updateBusiness'>) => Promise<void> {
  const cacheBusiness = useCacheBusiness();
  return (body) => updateBusiness(businessId, body).then(cacheBusiness);
}

export function useSubmitApplication(businessId: string): UseMutationResult<Business, Error, void> {
  return useMutation({
    mutationFn: () => submitApplication(businessId),
    onSuccess: useCacheBusiness(),
    onError: showErrorToast,
  });
}
