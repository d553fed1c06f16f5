export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { card: 16, row: 12, button: 10, pill: 999 } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  touch: 48,
  icon: 22,
  smallIcon: 16,
  /** Content stays this narrow on tablets. */
  column: 640,
  /** How far the first card rises into the header. */
  overlap: 32,
} as const;
