import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, useColors } from '@/app/styles';
import { buttonVariants, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isLoading' | 'isDisabled'
> {
  icon: IconName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'header',
  isLoading,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={22} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: radius.round } });
