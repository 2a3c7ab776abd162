import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, tones, type Tone } from '@/app/styles';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { TickRingIcon } from './TickRing';

const COMPACT_WINDOW_HEIGHT = 700;

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An empty, error or confirmation state: an icon, one sentence and one action. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: StateMessageProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Column align="center" justify="center" gap="lg" padding="lg" style={styles.container}>
      <TickRingIcon icon={icon} size={isCompact ? 88 : 132} {...tones[tone]} />
      <Column gap="sm" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 184, maxWidth: '100%', marginTop: spacing.xs },
});
