import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/app/styles';

/** The padding that keeps content clear of the home indicator. The tab bar covers that inset itself. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? spacing.lg : Math.max(bottom, spacing.lg);
}
