import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/app/components/ui';
import { textVariants } from '@/app/styles';

interface VerifiedNameProps {
  name: string;
  variant?: keyof typeof textVariants;
  isOnHeader?: boolean;
  numberOfLines?: number;
}

/** The name of a listed business with its mark, which is an icon and so cannot be typed. */
export function VerifiedName({
  name,
  variant = 'subheading',
  isOnHeader,
  numberOfLines,
}: VerifiedNameProps): ReactElement {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Text
        variant={variant}
        font="semibold"
        color={isOnHeader ? 'headerText' : 'text'}
        numberOfLines={numberOfLines}
      >
        {name}
      </Text>
      <View accessible role="img" aria-label="Verified business">
        <Icon
          name="checkmark-circle"
          size={isOnHeader ? 22 : textVariants[variant].fontSize + 1}
          color={isOnHeader ? 'accent' : 'accentText'}
        />
      </View>
    </Row>
  );
}
