import type { DateRange } from '@/domain/dates'

/** Control characters, bidirectional marks, and what a file system or a URI reserves. */
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069"#%*/:<>?[\\\]^`{|}]/g

/** At 4 bytes a code point, the whole name stays under the limit of 255 bytes. */
const MAX_NAME_CODE_POINTS = 50

/** "Sward Front 2027-01-01 to 2027-12-31.pdf". The prefix rules out hidden and reserved names. */
export function createExportFileName(
  propertyName: string,
  { startDate, endDate }: DateRange,
  extension: 'pdf' | 'csv',
): string {
  const safeName = Array.from(propertyName.replace(UNSAFE_CHARACTERS, ' '))
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('')
  const dates = startDate === endDate ? startDate : `${startDate} to ${endDate}`
  return `Sward ${safeName} ${dates}.${extension}`.replace(/\s+/g, ' ')
}
