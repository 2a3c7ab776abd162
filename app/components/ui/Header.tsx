import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  gradients,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useColors,
  type GradientName,
} from '@/app/styles';
import { GuillochePattern } from './GuillochePattern';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface HeaderProps {
  children: ReactNode;
  hasPattern?: boolean;
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
}

export function Header({ children, hasPattern, gradient, style }: HeaderProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Column
      gap="md"
      style={[
        styles.header,
        {
          paddingTop: Math.max(top + spacing.xs, spacing.lg),
          backgroundColor: colors.headerBackground,
        },
        style,
      ]}
    >
      {gradient && <LinearGradient colors={gradients[gradient]} style={StyleSheet.absoluteFill} />}
      {hasPattern && <GuillochePattern size={300} offsets={{ top: top - 90, right: -120 }} />}
      <OfflineBanner />
      {children}
    </Column>
  );
}

interface TitleBarProps {
  title?: string;
  /** Shows a cross instead of the back arrow. */
  isModal?: boolean;
  action?: ReactNode;
}

export function TitleBar({ title, isModal, action }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <Column fill>
        {title !== undefined && (
          <Text
            variant="subheading"
            role="heading"
            color="headerText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** A large title whose last phrase is bold and gold. */
export function DisplayTitle({
  text,
  accent,
  align,
}: {
  text: string;
  accent?: string;
  align?: 'center';
}): ReactElement {
  return (
    <Text
      variant="display"
      role="heading"
      color="headerText"
      align={align}
      style={styles.displayTitle}
    >
      {text}
      <Text variant="display" font="semibold" color="accent">
        {accent}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  action: { minWidth: MIN_TOUCH_SIZE },
  displayTitle: { paddingHorizontal: spacing.xs },
});
