import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { getErrorMessage } from '@/app/api/errors';
import { radius, spacing, toastShadow, useColors, type ColorName } from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SUCCESS_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 6_000;

function ToastCard({
  text1,
  isVisible,
  onPress,
  icon,
  color,
}: ToastConfigParams<unknown> & { icon: IconName; color: ColorName }): ReactElement | null {
  const colors = useColors();
  if (!isVisible) return null;

  function handlePress(): void {
    Toast.hide();
    onPress();
  }

  return (
    <Touchable
      onPress={handlePress}
      style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Row gap="md">
        <Icon name={icon} size={22} color={color} />
        <Text font="medium">{text1}</Text>
      </Row>
    </Touchable>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="checkmark-circle" color="success" />,
  error: (params) => <ToastCard {...params} icon="warning" color="danger" />,
};

export function ToastHost(): ReactElement {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(NotificationFeedbackType.Success);
}

export function showWarningToast(message: string, onPress?: () => void): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_DURATION_MS, onPress });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: Error): void {
  showWarningToast(getErrorMessage(error));
  void notificationAsync(NotificationFeedbackType.Error);
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: toastShadow,
  },
});
