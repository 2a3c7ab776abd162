import type { ReactElement, ReactNode } from 'react';
import { Button, Card, Column, FormError, Row, Text } from '@/app/components/ui';
import { useForm } from '@/app/hooks/ui/useForm';
import { serialFormSchema } from '@/app/schemas/check';
import { SerialField } from './SerialField';

interface SerialComparisonCardProps {
  title: string;
  message: string;
  initialSerial?: string;
  onCompare: (serial: string) => unknown;
  children?: ReactNode;
}

export function SerialComparisonCard({
  title,
  message,
  initialSerial = '',
  onCompare,
  children,
}: SerialComparisonCardProps): ReactElement {
  const form = useForm({
    schema: serialFormSchema,
    initialValues: { serial: initialSerial },
    onSubmit: ({ serial }) => onCompare(serial),
  });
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
