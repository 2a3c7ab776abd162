import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/app/styles';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
  /** Small muted text, for a result count or a sort order. */
  isCaption?: boolean;
}

export function SectionHeader({ title, action, isCaption }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      {isCaption ? (
        <Text variant="small" color="textMuted">
          {title}
        </Text>
      ) : (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.xs, paddingHorizontal: spacing.xs },
});
