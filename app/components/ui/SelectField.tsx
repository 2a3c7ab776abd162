import type { ReactElement } from 'react';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value || 'not chosen'}`}
        onPress={() => onPress()}
      >
        <FieldBox icon={fieldProps.icon} error={fieldProps.error}>
          <Column fill>
            <Text color={value ? 'text' : 'textMuted'} numberOfLines={1}>
              {value || placeholder}
            </Text>
          </Column>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
}
