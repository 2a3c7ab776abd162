import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

/** A tab stays mounted, so its queries need a refetch when the user returns to it. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false }),
      ),
    [navigation, queryClient, queryKey],
  );
}
