import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/app/hooks/ui/useAnnouncement';
import { CONTROL_HEIGHT, radius, spacing, useColors } from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Screen readers still announce a hidden label. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
}

/** The label above a field, and the hint or error below it. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column style={styles.frame}>
      {!isLabelHidden && (
        <Row justify="space-between">
          <Text variant="small" font="semibold">
            {label}
          </Text>
          {counter}
        </Row>
      )}
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="small" color="danger">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface FieldBoxProps extends Pick<FieldProps, 'icon' | 'error'> {
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ icon, error, isFocused, children }: FieldBoxProps): ReactElement {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.text : colors.border;
  return (
    <Row
      gap="md"
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? 'text' : 'textMuted'} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
