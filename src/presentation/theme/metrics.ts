export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { field: 10, button: 14, card: 16, sheet: 26, pill: 999 } as const;

export const PAGE_MARGIN = SPACE.lg;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;

export const DURATION_MS = { exit: 180, enter: 240 } as const;
