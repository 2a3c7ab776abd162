import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/app/api/errors';
import { ErrorState } from './ErrorState';
import { SkeletonCards, type SkeletonCardsProps } from './Skeleton';
import { StateMessage } from './StateMessage';

export interface QueryStateProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton?: SkeletonCardsProps;
  notFoundMessage?: string;
  offlineMessage?: string;
}

/** What a query shows in place of its data: a skeleton, an error or "No longer available". */
export function QueryState({
  query,
  skeleton = { cardCount: 2, lineCount: 3 },
  notFoundMessage = 'It may have been deleted.',
  offlineMessage,
}: QueryStateProps): ReactElement {
  const navigation = useNavigation();
  if (!query.error) return <SkeletonCards {...skeleton} />;
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <StateMessage
        icon="eye-off-outline"
        title="No longer available"
        message={notFoundMessage}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  return <ErrorState error={query.error} onRetry={query.refetch} offlineMessage={offlineMessage} />;
}
