export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 10, control: 14, card: 18, panel: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 54, ridingTarget: 56, tabBar: 62 } as const;

/** A shadow alone does not separate a surface from a dark map. */
const OUTLINE = '0 0 0 1px rgba(165, 179, 176, 0.2)';

/** Values for the `boxShadow` style. */
export const shadows = {
  low: `${OUTLINE}, 0 1px 4px rgba(10, 16, 15, 0.2)`,
  floating: `${OUTLINE}, 0 2px 12px rgba(10, 16, 15, 0.16)`,
} as const;

/** Navigation's text is large already. At a higher scale, its cards would cover the map. */
export const MAX_RIDING_FONT_SCALE = 1.2;
