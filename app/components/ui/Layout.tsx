import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '@/app/styles';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
