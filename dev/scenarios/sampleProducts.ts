import type { Draft, Product } from '@/domain/records'

export type SampleProduct = Omit<Draft<Product>, 'id' | 'recordType'>

const DRY_PRODUCT = {
  kind: 'fertilizer',
  form: 'granular',
  unit: 'lb',
  nPct: 0,
  pPct: 0,
  kPct: 0,
  slowReleasePct: null,
  densityLbPerGal: null,
  isMixedWithWater: false,
} as const

const LIQUID_PRODUCT = { ...DRY_PRODUCT, form: 'liquid', unit: 'fl_oz' } as const

/** Prices and rates in the scenarios are illustrations, not label values. */
export const SAMPLE_PRODUCTS = {
  turfFood: {
    ...DRY_PRODUCT,
    name: 'Turf food 24-0-6',
    nPct: 24,
    kPct: 6,
    slowReleasePct: 45,
    packageSize: 50,
    packageCost: 30,
  },
  urea: {
    ...DRY_PRODUCT,
    name: 'Urea 46-0-0',
    nPct: 46,
    slowReleasePct: 0,
    packageSize: 50,
    packageCost: 35,
  },
  starter: {
    ...DRY_PRODUCT,
    name: 'Starter 18-24-12',
    nPct: 18,
    pPct: 24,
    kPct: 12,
    slowReleasePct: 25,
    packageSize: 40,
    packageCost: 42,
  },
  liquidFeed: {
    ...LIQUID_PRODUCT,
    name: 'Liquid 18-0-1',
    unit: 'gal',
    nPct: 18,
    kPct: 1,
    slowReleasePct: 30,
    densityLbPerGal: 10.4,
    packageSize: 2.5,
    packageCost: 60,
  },
  prodiamine: {
    ...DRY_PRODUCT,
    name: 'Prodiamine 65 WDG',
    kind: 'herbicide',
    unit: 'oz',
    isMixedWithWater: true,
    packageSize: 32,
    packageCost: 35.2,
  },
  tenacity: {
    ...LIQUID_PRODUCT,
    name: 'Tenacity',
    kind: 'herbicide',
    packageSize: 8,
    packageCost: 72,
  },
  tNex: { ...LIQUID_PRODUCT, name: 'T-Nex', kind: 'pgr', packageSize: 128, packageCost: 128 },
  surfactant: {
    ...LIQUID_PRODUCT,
    name: 'Non-ionic surfactant',
    kind: 'other',
    packageSize: 32,
    packageCost: 14,
  },
} satisfies Record<string, SampleProduct>

export type SampleProductKey = keyof typeof SAMPLE_PRODUCTS
