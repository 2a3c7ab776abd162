import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Button, Card, Column, FormError, Row, Text } from '@/app/components/ui';
import { useForm } from '@/app/hooks/ui/useForm';
import { serialFormSchema } from '@/app/schemas/check';
import { SerialField } from './SerialField';

interface SerialComparisonCardProps {
  title: string;
  message: string;
  initialSerial?: string;
  onSerialChange?: (serial: string) => void;
  onCompare: (serial: string) => unknown;
  children?: ReactNode;
}

export function SerialComparisonCard({
  title,
  message,
  initialSerial = '',
  onSerialChange,
  onCompare,
  children,
}: SerialComparisonCardProps): ReactElement {
  const form = useForm({
    schema: serialFormSchema,
    initialValues: { serial: initialSerial },
    onSubmit: ({ serial }) => onCompare(serial),
  });
  useEffect(() => onSerialChange?.(form.values.serial), [form.values.serial, onSerialChange]);
  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </Column>
      <Row align="flex-start">
        <Column fill>
          <SerialField isLabelHidden icon={undefined} {...form.getInputProps('serial', 'submit')} />
        </Column>
        <Button label="Compare" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Row>
      <FormError message={form.submitError} />
      {children}
    </Card>
  );
}
