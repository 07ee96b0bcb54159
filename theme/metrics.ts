export const GUTTER = 16;
export const CARD_GAP = 14;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 24;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 44;
export const LARGE_BUTTON_HEIGHT = 52;
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 60;

export const CARD_SHADOW = '0 18px 50px -24px rgba(9,28,61,0.28)';
export const FLOATING_SHADOW = '0 6px 22px -6px rgba(9,28,61,0.22)';
export const CONTROL_SHADOW = '0 1px 4px rgba(9,28,61,0.3)';

export const FADE_DURATION_MS = 200;

/** Critically damped. Reanimated skips it under Reduce Motion. */
export const SPRING_CONFIG = { duration: 300, dampingRatio: 1 };
