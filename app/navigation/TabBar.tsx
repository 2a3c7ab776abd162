import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/app/components/ui';
import { useLedgerFeed } from '@/app/providers/LedgerFeedProvider';
import { radius, spacing, useColors } from '@/app/styles';
import type { TabParams } from './routes';

const MAX_BADGE_COUNT = 99;
const NARROW_WINDOW_WIDTH = 360;

const TABS: Record<keyof TabParams, { label: string; icon: IconName; selectedIcon: IconName }> = {
  CheckTab: { label: 'Check', icon: 'shield-checkmark-outline', selectedIcon: 'shield-checkmark' },
  LedgerTab: { label: 'Ledger', icon: 'reader-outline', selectedIcon: 'reader' },
  CommunityTab: { label: 'Community', icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  WatchesTab: { label: 'My Watches', icon: 'watch-outline', selectedIcon: 'watch' },
  ProfileTab: { label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
};

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { label, icon, selectedIcon } = TABS[name];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]}
      >
        <Icon
          name={isSelected ? selectedIcon : icon}
          size={22}
          color={isSelected ? 'onAccent' : 'headerTextMuted'}
        />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.dangerFill }]}>
            <Text
              variant="caption"
              font="semibold"
              color="onDangerFill"
              align="center"
              allowFontScaling={false}
            >
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        font="medium"
        color={isSelected ? 'accent' : 'headerTextMuted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const { unseenCount } = useLedgerFeed();

  function selectTab(route: { key: string; name: string }): void {
    // On this event, the stack of a tab that is already selected returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.sm),
          backgroundColor: colors.headerBackground,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParams}
          isSelected={index === state.index}
          badgeCount={route.name === 'LedgerTab' ? unseenCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: spacing.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: 30,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
  narrowLabel: { fontSize: 10.5 },
});
