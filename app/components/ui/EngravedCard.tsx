import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, spacing, useColors } from '@/app/styles';
import { GuillochePattern } from './GuillochePattern';
import { Row } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

interface EngravedCardProps {
  label: string;
  badge?: ReactNode;
  children: ReactNode;
}

/** The black and gold card of a certificate or a purchase. */
export function EngravedCard({ label, badge, children }: EngravedCardProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={gradients.certificate} style={styles.card}>
      <GuillochePattern size={360} offsets={{ top: -140, right: -130 }} opacity={0.3} />
      <View style={[styles.frame, { borderColor: colors.accent }]} />
      <Row wrap justify="space-between">
        <Row>
          <Logo size={26} />
          <Text
            variant="caption"
            font="semibold"
            color="accent"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </Text>
        </Row>
        {badge}
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.card, overflow: 'hidden' },
  frame: {
    position: 'absolute',
    top: 6,
    right: 6,
    bottom: 6,
    left: 6,
    borderWidth: 1,
    borderRadius: radius.field,
    opacity: 0.4,
  },
  label: { letterSpacing: 2, textTransform: 'uppercase' },
});
