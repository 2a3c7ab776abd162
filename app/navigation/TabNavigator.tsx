import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useNotificationTaps } from '@/app/hooks/alerts/useNotificationTaps';
import { useSession } from '@/app/providers/SessionProvider';
import { CheckScreen } from '@/app/screens/check/CheckScreen';
import { CommunityScreen } from '@/app/screens/community/CommunityScreen';
import { LedgerScreen } from '@/app/screens/ledger/LedgerScreen';
import { ProfileScreen } from '@/app/screens/profile/ProfileScreen';
import { MyWatchesScreen } from '@/app/screens/watches/MyWatchesScreen';
import { WatchDetailScreen } from '@/app/screens/watches/WatchDetailScreen';
import type { TabParams } from './routes';
import { sharedScreens, Stack, STACK_OPTIONS } from './Stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** A screen can hold a typed serial, so the stack resets when a session ends. */
function TabStack({ children }: { children: ReactNode }): ReactElement {
  const { endedSessionCount } = useSession();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Group navigationKey={String(endedSessionCount)}>
        {children}
        {sharedScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const { user } = useSession();
  useNotificationTaps();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="CheckTab">
        {() => (
          <TabStack>
            <Stack.Screen name="Check" component={CheckScreen} />
          </TabStack>
        )}
      </Tab.Screen>
      <Tab.Screen name="LedgerTab">
        {() => (
          <TabStack>
            <Stack.Screen name="Ledger" component={LedgerScreen} />
          </TabStack>
        )}
      </Tab.Screen>
      <Tab.Screen name="CommunityTab">
        {() => (
          <TabStack>
            <Stack.Screen name="Community" component={CommunityScreen} />
          </TabStack>
        )}
      </Tab.Screen>
      <Tab.Screen name="WatchesTab">
        {() => (
          <TabStack>
            <Stack.Screen name="MyWatches" component={MyWatchesScreen} />
            {user && <Stack.Screen name="WatchDetail" component={WatchDetailScreen} />}
          </TabStack>
        )}
      </Tab.Screen>
      <Tab.Screen name="ProfileTab">
        {() => (
          <TabStack>
            <Stack.Screen name="Profile" component={ProfileScreen} />
          </TabStack>
        )}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
