export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export type SpacingName = keyof typeof spacing;

export const radius = { field: 12, card: 16, sheet: 28, round: 999 };

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 240;
