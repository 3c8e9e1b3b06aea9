export const radii = { sheet: 30, bubble: 24, row: 20, quote: 14, tail: 8, pill: 999 } as const;

export const sizes = { button: 60, row: 56, composer: 56, touchTarget: 44 } as const;

export const spacing = { screen: 16, row: 8 } as const;

export const ICON_STROKE_WIDTH = 2.3;
