import type { ReactElement } from 'react';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  icon,
  onPress,
  accessibilityLabel,
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'accessibilityLabel'>): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={{ flexShrink: 1 }}
    >
      <Row gap="xs" justify="flex-end">
        {icon && <Icon name={icon} size={17} color="accentText" />}
        <Text variant="small" font="semibold" color="accentText" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
