import type { ReactElement, ReactNode } from 'react';
import { spacing } from '@/app/styles';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  detail?: string;
}

export function OptionRow({
  label,
  isSelected,
  onPress,
  leading,
  detail,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      style={{ paddingVertical: spacing.sm }}
    >
      <Row gap="md">
        {leading}
        <Column fill>
          <Text font={isSelected ? 'semibold' : 'regular'}>{label}</Text>
        </Column>
        {detail !== undefined && (
          <Text variant="small" color="textMuted">
            {detail}
          </Text>
        )}
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </Row>
    </Touchable>
  );
}
