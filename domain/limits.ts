/** Bounds shared by the record schemas and the forms. */
export const MAX_NAME_LENGTH = 60
export const MAX_NOTE_LENGTH = 2000
export const MAX_AREA_SQ_FT = 100_000_000
export const MAX_AMOUNT = 10_000_000
export const MIN_HEIGHT_IN = 0.1
export const MAX_HEIGHT_IN = 6
export const MAX_SNAPSHOT_BYTES = 100 * 1024 * 1024

/** Absorbs floating-point error in comparisons such as 0.28 + 0.55 against 0.83. */
export const FLOAT_TOLERANCE = 1e-9
