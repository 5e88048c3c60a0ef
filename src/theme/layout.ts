export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 }

export const radius = { tile: 10, control: 14, card: 16, sheet: 28, pill: 999 }

export const SCREEN_GUTTER = spacing.lg
export const CARD_GAP = spacing.md
export const MIN_TOUCH_SIZE = 44
