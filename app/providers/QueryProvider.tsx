import {
  addEventListener as addConnectivityListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { setApiUrl } from '@/app/api/client';
import { useServices } from './ServicesProvider';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request fails at once while offline, and the user retries. Writes are never queued.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Connects the query cache to the API, the phone's connectivity and the app's foreground state. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { apiUrl } = useServices().config;
  const [queryClient] = useState(createQueryClient);

  // A layout effect runs before the effects in which the children start their requests.
  useLayoutEffect(() => {
    setApiUrl(apiUrl);
    // By default, both platforms probe a Google address, which some networks block.
    configureNetInfo({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityTest: async (response) => response.status === 204,
      useNativeReachability: false,
    });
    const removeConnectivityListener = addConnectivityListener(
      ({ isConnected, isInternetReachable }) => {
        // null means unknown, not offline.
        onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
      },
    );
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => {
      removeConnectivityListener();
      appStateSubscription.remove();
    };
  }, [apiUrl]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
