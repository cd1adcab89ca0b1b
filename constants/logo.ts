/** Three grass blades that rise like a bar chart, in a square of `LOGO_SIZE` units. */
export const LOGO_SIZE = 48

export const LOGO_PATH =
  'M3 45C3 36 6 28 14 22C13 30 13 37 13.5 45Z' +
  'M17.5 45C17.5 32 21 21 29.5 12C28 23 28 34 28.5 45Z' +
  'M32.5 45C32.5 28 36 14 45 2C43.5 16 43.5 31 44 45Z'
