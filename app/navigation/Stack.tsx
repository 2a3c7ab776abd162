import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BusinessProfileScreen } from '@/app/screens/directory/BusinessProfileScreen';
import { DirectoryScreen } from '@/app/screens/directory/DirectoryScreen';
import { LedgerEntryScreen } from '@/app/screens/ledger/LedgerEntryScreen';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

export const STACK_OPTIONS = { headerShown: false };

/** Every stack has these screens, so they keep the tab bar when they are opened from a tab. */
export const sharedScreens = (
  <>
    <Stack.Screen name="Directory" component={DirectoryScreen} />
    <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
    <Stack.Screen name="LedgerEntry" component={LedgerEntryScreen} />
  </>
);
