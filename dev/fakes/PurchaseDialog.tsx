import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/app/components/ui';
import { spacing, useColors } from '@/app/styles';
import type { PurchasePrompt } from './billing';

export function PurchaseDialog({ prompt }: { prompt: PurchasePrompt }): ReactElement {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}>
      <Card gap="md">
        <Text variant="heading">Development store</Text>
        <Text color="textMuted">
          Choose the outcome of this {prompt.price} purchase. Nothing is charged.
        </Text>
        <Button label="Approve" onPress={() => prompt.chooseOutcome('succeeded')} />
        <Button label="Decline" variant="danger" onPress={() => prompt.chooseOutcome('failed')} />
        <Button label="Cancel" variant="plain" onPress={() => prompt.chooseOutcome('cancelled')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { justifyContent: 'center', padding: spacing.xxl } });
