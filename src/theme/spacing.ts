export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = {control: 10, card: 12, sheet: 16, pill: 999} as const;

export const TOUCH_TARGET_SIZE = 48;

export const LIST_PANE_WIDTH = 380;
