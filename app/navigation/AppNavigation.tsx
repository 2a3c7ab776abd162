import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { LedgerFeedProvider } from '@/app/providers/LedgerFeedProvider';
import { OverlayProvider } from '@/app/providers/OverlayProvider';
import { useServices } from '@/app/providers/ServicesProvider';
import { SignInGateProvider } from '@/app/providers/SignInGateProvider';
import { useColors } from '@/app/styles';
import { RootNavigator } from './RootNavigator';
import type { StackParams } from './routes';

function createLinking(linkOrigins: string[]): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL('/'), 'lugmark://', ...linkOrigins],
    // The default times out after 150 ms, and returns the link again when the navigator remounts.
    getInitialURL() {
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },
    // On a cold start from a link, the tabs are below the linked screen, so Back has a target.
    config: {
      initialRouteName: 'Tabs',
      screens: { Certificate: 'c/:code', BusinessProfile: 'b/:id' },
    },
  };
}

export function AppNavigation(): ReactElement {
  const { config } = useServices();
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer
      linking={createLinking(config.linkOrigins)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <SignInGateProvider>
        <LedgerFeedProvider>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </LedgerFeedProvider>
      </SignInGateProvider>
    </NavigationContainer>
  );
}
