import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useColors,
  type ColorName,
} from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const buttonVariants = {
  primary: { background: 'accent', foreground: 'onAccent' },
  outline: { background: 'transparent', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'onDangerFill' },
  plain: { background: 'transparent', foreground: 'text' },
  muted: { background: 'transparent', foreground: 'textMuted' },
  header: { background: 'headerControlOverlay', foreground: 'headerText' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof buttonVariants;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = buttonVariants[variant];
  const outline = variant === 'outline' && { borderWidth: 1, borderColor: colors.text };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      <Row
        justify="center"
        style={[styles.pill, styles[size], outline, { backgroundColor: colors[background] }]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
        <Text
          variant={size === 'large' ? 'body' : 'small'}
          font="semibold"
          color={foreground}
          align="center"
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.xl },
  medium: { minHeight: MIN_TOUCH_SIZE },
  small: { minHeight: 36 },
});
