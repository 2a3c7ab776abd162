import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/app/styles';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isMonospace?: boolean;
  action?: ReactNode;
}

export function DetailRow({ label, value, isMonospace, action }: DetailRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text font={isMonospace ? 'monoBold' : 'semibold'} align="right" style={styles.value}>
        {value}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  label: { maxWidth: '55%' },
  value: { flex: 1, paddingVertical: spacing.md },
});
