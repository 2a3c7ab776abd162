import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  GuillochePattern,
  Header,
  Text,
  TickRingIcon,
  TitleBar,
  type IconName,
} from '@/app/components/ui';
import { spacing, type GradientName } from '@/app/styles';

interface ResultHeaderProps {
  content: { title: string; icon: IconName; gradient: GradientName };
  subtitle: ReactNode;
  action?: ReactNode;
}

export function ResultHeader({
  content: { title, icon, gradient },
  subtitle,
  action,
}: ResultHeaderProps): ReactElement {
  return (
    <Header gradient={gradient}>
      <TitleBar action={action} />
      <Column gap="xs" style={styles.content}>
        <Column align="center" justify="center" style={styles.emblem}>
          <GuillochePattern size={440} color="headerText" opacity={0.13} />
          <TickRingIcon
            icon={icon}
            size={104}
            foreground="headerText"
            tint="headerControlOverlay"
          />
        </Column>
        <Text variant="title" role="heading" color="headerText" align="center">
          {title}
        </Text>
        <Text variant="small" color="headerText" align="center">
          {subtitle}
        </Text>
      </Column>
    </Header>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -spacing.xxl, paddingBottom: spacing.xs, pointerEvents: 'box-none' },
  emblem: { alignSelf: 'center', marginBottom: spacing.xs },
});
