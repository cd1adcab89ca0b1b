export interface GrassType {
  name: string
  /** Published yearly range in lb N per 1,000 sq ft. It is a hint, never a default. */
  minLbPer1k: number
  maxLbPer1k: number
  source: string
}

const ILLINOIS = 'University of Illinois'
const VIRGINIA = 'Virginia Department of Conservation and Recreation'
const FLORIDA = 'University of Florida'

export const GRASS_TYPES: readonly GrassType[] = [
  { name: 'Bahia', minLbPer1k: 2, maxLbPer1k: 4, source: FLORIDA },
  { name: 'Bentgrass', minLbPer1k: 2, maxLbPer1k: 6, source: ILLINOIS },
  { name: 'Bermuda', minLbPer1k: 2, maxLbPer1k: 4, source: VIRGINIA },
  { name: 'Buffalo', minLbPer1k: 1, maxLbPer1k: 3, source: ILLINOIS },
  { name: 'Centipede', minLbPer1k: 1, maxLbPer1k: 2, source: VIRGINIA },
  { name: 'Fine fescue', minLbPer1k: 1, maxLbPer1k: 3, source: ILLINOIS },
  { name: 'Kentucky bluegrass', minLbPer1k: 1, maxLbPer1k: 4, source: ILLINOIS },
  { name: 'Perennial ryegrass', minLbPer1k: 2, maxLbPer1k: 4, source: ILLINOIS },
  { name: 'St. Augustine', minLbPer1k: 2, maxLbPer1k: 4, source: VIRGINIA },
  { name: 'Tall fescue', minLbPer1k: 2, maxLbPer1k: 4, source: ILLINOIS },
  { name: 'Zoysia', minLbPer1k: 2, maxLbPer1k: 4, source: ILLINOIS },
]
