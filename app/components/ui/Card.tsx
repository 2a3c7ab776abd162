import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardShadow, radius, spacing, useColors } from '@/app/styles';
import { Column, type LayoutProps } from './Layout';

export function Card({ style, ...props }: LayoutProps): ReactElement {
  const colors = useColors();
  return <Column style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, boxShadow: cardShadow },
  rowGroup: { paddingVertical: 0 },
});
