import type { ReactElement, ReactNode } from 'react';
import { spacing } from '@/app/styles';
import { Text } from './Text';

export function Footnote({
  children,
  align,
}: {
  children: ReactNode;
  align?: 'center';
}): ReactElement {
  return (
    <Text variant="small" color="textMuted" align={align} style={{ paddingHorizontal: spacing.xs }}>
      {children}
    </Text>
  );
}
