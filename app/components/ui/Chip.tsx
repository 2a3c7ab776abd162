import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useColors } from '@/app/styles';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_COLORS = {
  page: {
    selected: { background: 'text', border: 'text', foreground: 'surface' },
    idle: { background: 'surface', border: 'border', foreground: 'text' },
  },
  header: {
    selected: { background: 'accent', border: 'accent', foreground: 'onAccent' },
    idle: { background: 'transparent', border: 'headerBorder', foreground: 'headerText' },
  },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  placement?: keyof typeof CHIP_COLORS;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  placement = 'page',
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { background, border, foreground } =
    CHIP_COLORS[placement][isSelected ? 'selected' : 'idle'];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
    >
      <Row
        gap="xs"
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        <Text variant="small" font="medium" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** Wraps chips onto several lines. Their touch targets already separate the lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
  chip: {
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
