import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/app/styles';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The progress through a multi-step form, shown in the header. */
export function StepIndicator({
  steps,
  currentStep,
}: {
  steps: readonly string[];
  currentStep: string;
}): ReactElement {
  const colors = useColors();
  const currentIndex = steps.indexOf(currentStep);
  return (
    <Row
      padding="xs"
      accessible
      accessibilityHint={`Step ${currentIndex + 1} of ${steps.length}: ${currentStep}`}
    >
      {steps.map((step, index) => (
        <Column key={step} fill gap="xs">
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors.accent : colors.headerBorder },
            ]}
          />
          <Text
            variant="caption"
            font="medium"
            color={index === currentIndex ? 'accent' : 'headerTextMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {step}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 3, borderRadius: radius.round } });
