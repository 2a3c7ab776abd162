import { refresh as refreshConnectivity } from '@react-native-community/netinfo';
import type { ReactElement } from 'react';
import { ApiError, getErrorMessage, hasErrorCode } from '@/app/api/errors';
import { useAnnouncement } from '@/app/hooks/ui/useAnnouncement';
import { formatDuration } from '@/app/utils/dates';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  offlineMessage?: string;
}

function describeError(error: unknown, offlineMessage: string): StateMessageProps {
  if (hasErrorCode(error, 'network_error'))
    return { icon: 'cloud-offline-outline', title: 'Needs connection', message: offlineMessage };
  if (error instanceof ApiError && error.code === 'rate_limited') {
    const delay = formatDuration(error.details.retryAfterSeconds ?? 60);
    return {
      icon: 'hourglass-outline',
      title: 'Too many checks',
      message: `We limit checks so that nobody can guess serials. Try again in ${delay}.`,
    };
  }
  return { icon: 'construct-outline', title: 'That didn’t load', message: getErrorMessage(error) };
}

export function ErrorState({
  error,
  onRetry,
  offlineMessage = 'Check your signal and try again.',
}: ErrorStateProps): ReactElement {
  const description = describeError(error, offlineMessage);
  useAnnouncement(description.title);

  function retryRequest(): void {
    void refreshConnectivity();
    onRetry();
  }

  return <StateMessage {...description} action={{ label: 'Retry', onPress: retryRequest }} />;
}
