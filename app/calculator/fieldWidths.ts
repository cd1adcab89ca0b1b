/** Minimum widths in points: of a short figure, and of a long figure or unit. */
export const FIELD_WIDTHS = { narrow: 110, wide: 180 }
