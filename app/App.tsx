import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Session } from '@/app/api/schema';
import { ErrorBoundary } from '@/app/components/ErrorBoundary';
import { iconFontAssets, ToastHost } from '@/app/components/ui';
import { AppNavigation } from '@/app/navigation/AppNavigation';
import { QueryProvider } from '@/app/providers/QueryProvider';
import { ServicesProvider } from '@/app/providers/ServicesProvider';
import { SessionProvider } from '@/app/providers/SessionProvider';
import type { Services } from '@/app/services/types';
import { loadStoredSession } from '@/app/storage/session';
import { fontAssets } from '@/app/styles';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const [initialSession, setInitialSession] = useState<Session | null>();
  const isReady = (areFontsLoaded || fontError !== null) && initialSession !== undefined;

  useEffect(() => {
    void loadStoredSession(services.sessionStorage).then(setInitialSession);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ServicesProvider value={services}>
          <QueryProvider>
            <SessionProvider initialSession={initialSession}>
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
            </SessionProvider>
          </QueryProvider>
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
