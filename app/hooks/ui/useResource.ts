import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { hasErrorCode } from '@/app/api/errors';

export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Resolves to the error of a failed request. */
  refetch: () => Promise<Error | null>;
}

/** A query for one resource. Its data survives a failed refetch, unless the resource is gone. */
export function useResource<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'enabled' | 'gcTime'> = {},
): Resource<Data> {
  const { data, error, refetch } = useQuery({ queryKey, queryFn: fetchData, ...options });
  return {
    data: hasErrorCode(error, 'not_found') ? undefined : data,
    error,
    refetch: () => refetch().then((result) => result.error),
  };
}

export async function refetchQueries(
  ...queries: Pick<Resource<unknown>, 'refetch'>[]
): Promise<Error | null> {
  const errors = await Promise.all(queries.map((query) => query.refetch()));
  return errors.find((error) => error !== null) ?? null;
}
