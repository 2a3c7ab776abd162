import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  createBusiness,
  findOwnBusiness,
  submitApplication,
  updateBusiness,
} from '@/app/api/businesses';
import { hasErrorCode } from '@/app/api/errors';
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
  return async (body) => {
    // After a lost response, the business exists although the form has no id.
    const id = businessId ?? (await findOwnBusiness())?.id;
    cacheBusiness(await (id ? updateBusiness(id, body) : createBusiness(body)));
  };
}

export function useSaveBusinessProfile(
  businessId: string,
): (body: RequestBody<'updateBusiness'>) => Promise<void> {
  const cacheBusiness = useCacheBusiness();
  return (body) => updateBusiness(businessId, body).then(cacheBusiness);
}

export function useSubmitApplication(businessId: string): UseMutationResult<Business, Error, void> {
  return useMutation({
    mutationFn: () =>
      submitApplication(businessId).catch(async (error) => {
        // After a lost response, the application is already submitted.
        const business = hasErrorCode(error, 'invalid_transition') && (await findOwnBusiness());
        if (business) return business;
        throw error;
      }),
    onSuccess: useCacheBusiness(),
    onError: showErrorToast,
  });
}
