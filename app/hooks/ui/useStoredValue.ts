import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { StoredValue } from '@/app/storage/storedValue';

type ValueUpdater<Value> = (getNextValue: (value: Value) => Value) => void;

/** The value is undefined until it has been read. */
export function useStoredValue<Value>({
  key,
  readValue,
  updateValue,
}: StoredValue<Value>): [Value | undefined, ValueUpdater<Value>] {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: [key], queryFn: readValue, staleTime: Infinity });
  const { mutate } = useMutation({
    mutationFn: updateValue,
    // Mutations of one scope run in sequence, so no update overwrites another.
    scope: { id: key },
    onSuccess: (value) => queryClient.setQueryData([key], value),
  });
  return [data, mutate];
}
