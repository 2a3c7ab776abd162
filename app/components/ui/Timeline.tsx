import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '@/app/styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const STEP_STATES = {
  completed: { icon: 'checkmark-circle', color: 'success', label: 'Done' },
  current: { icon: 'radio-button-on', color: 'accentText', label: 'Current step' },
  failed: { icon: 'close-circle', color: 'danger', label: 'Needs attention' },
  upcoming: { icon: 'ellipse-outline', color: 'textMuted', label: 'Later' },
} as const;

interface TimelineProps {
  steps: { title: string; description?: string }[];
  currentIndex: number;
  hasCurrentStepFailed: boolean;
}

export function Timeline({
  steps,
  currentIndex,
  hasCurrentStepFailed,
}: TimelineProps): ReactElement {
  const colors = useColors();

  function getStepState(index: number): keyof typeof STEP_STATES {
    if (index === currentIndex) return hasCurrentStepFailed ? 'failed' : 'current';
    return index < currentIndex ? 'completed' : 'upcoming';
  }

  return (
    <Card>
      {steps.map(({ title, description }, index) => {
        const { icon, color, label } = STEP_STATES[getStepState(index)];
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} gap="md" align="stretch" accessible accessibilityHint={label}>
            <Column align="center">
              <Icon name={icon} size={24} color={color} />
              {!isLast && (
                <View
                  style={[
                    styles.connector,
                    { backgroundColor: index < currentIndex ? colors.success : colors.border },
                  ]}
                />
              )}
            </Column>
            <Column fill style={!isLast && styles.stepText}>
              <Text font="semibold" color={index > currentIndex ? 'textMuted' : 'text'}>
                {title}
              </Text>
              {index === currentIndex && (
                <Text variant="small" color="textMuted">
                  {description}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2 },
  stepText: { paddingBottom: spacing.xl },
});
