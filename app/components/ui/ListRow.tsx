import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, tones, useColors, type Tone } from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      {icon && (
        <Column
          align="center"
          justify="center"
          style={[styles.icon, { backgroundColor: colors[tones[tone].tint] }]}
        >
          <Icon name={icon} size={19} color={tones[tone].foreground} />
        </Column>
      )}
      <Column fill>
        <Text font="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {trailing === undefined && onPress && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  icon: { width: 38, height: 38, borderRadius: radius.round },
});
