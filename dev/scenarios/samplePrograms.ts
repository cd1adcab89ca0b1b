import type { SampleProductKey } from './sampleProducts'

/** One application that repeats every season. */
export interface ProgramStep {
  monthDay: string
  productKey: SampleProductKey
  /** lb N per 1,000 sq ft for a fertilizer; product units per 1,000 sq ft for anything else. */
  rate: number
  areaShare?: number
  note?: string
}

export const HOMEOWNER_PROGRAM: ProgramStep[] = [
  { monthDay: '04-05', productKey: 'turfFood', rate: 0.75, note: 'First feeding after green-up' },
  { monthDay: '05-24', productKey: 'turfFood', rate: 0.5 },
  { monthDay: '09-04', productKey: 'turfFood', rate: 1 },
  { monthDay: '10-23', productKey: 'urea', rate: 0.75 },
]

const PGR_MONTH_DAYS = ['05-08', '05-29', '06-19', '07-10', '07-31', '08-21']

export const ENTHUSIAST_PROGRAM: ProgramStep[] = [
  { monthDay: '03-13', productKey: 'prodiamine', rate: 0.55, note: 'Soil at 52 °F. Watered in.' },
  { monthDay: '03-20', productKey: 'turfFood', rate: 0.5 },
  { monthDay: '04-24', productKey: 'turfFood', rate: 0.75 },
  { monthDay: '05-15', productKey: 'tenacity', rate: 0.09 },
  {
    monthDay: '05-28',
    productKey: 'starter',
    rate: 1,
    areaShare: 0.5,
    note: 'Overseeded the shady half',
  },
  { monthDay: '07-03', productKey: 'liquidFeed', rate: 0.2 },
  {
    monthDay: '08-29',
    productKey: 'tenacity',
    rate: 0.09,
    areaShare: 0.12,
    note: 'Clover by the driveway',
  },
  { monthDay: '09-04', productKey: 'turfFood', rate: 0.75 },
  { monthDay: '09-18', productKey: 'prodiamine', rate: 0.18 },
  { monthDay: '10-02', productKey: 'turfFood', rate: 0.75 },
  { monthDay: '11-06', productKey: 'urea', rate: 0.5 },
  ...PGR_MONTH_DAYS.map((monthDay): ProgramStep => ({ monthDay, productKey: 'tNex', rate: 0.3 })),
]
