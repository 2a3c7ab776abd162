import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, useColors, type GradientName } from '@/app/styles';

/** Keeps the light status bar readable when no header is behind it. */
export function StatusBarBackdrop({ gradient }: { gradient?: GradientName }): ReactElement {
  const colors = useColors();
  const backgroundColor = gradient ? gradients[gradient][0] : colors.headerBackground;
  return <View style={[styles.backdrop, { height: useSafeAreaInsets().top, backgroundColor }]} />;
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0, left: 0, right: 0 } });
