import { fillField, findControl, openTab, pickDate, pressButton, selectOption } from '../appDriver'

const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes', today: '2027-08-20' }

async function openForm(page, choice = 'Fertilizer') {
  await pressButton(page, 'Add entry')
  await pressButton(page, choice)
}

async function openFormWithProduct(page, productName) {
  await openForm(page)
  await pressButton(page, /^Product, /)
  await selectOption(page, productName)
}

async function openAdHocForm(page) {
  await openForm(page)
  await pressButton(page, /^Product, /)
  await pressButton(page, /^One-off product/)
}

async function enterFertilizerApplication(page) {
  await openFormWithProduct(page, /^Turf food/)
  await fillField(page, 'Amount used', '10.4')
}

async function enterRateAboveCap(page) {
  await openFormWithProduct(page, /^T-Nex/)
  await selectOption(page, 'Product rate')
  await fillField(page, 'Rate per 1,000 sq ft', '0.5')
}

export const STATES = [
  { name: 'applications-empty', parameters: { scenario: 'blank' }, open: openForm },
  { name: 'applications-feeding', parameters: ENTHUSIAST, open: enterFertilizerApplication },
  {
    name: 'applications-metric',
    parameters: { ...ENTHUSIAST, locale: 'de' },
    open: enterFertilizerApplication,
  },
  {
    name: 'applications-product-sheet',
    parameters: ENTHUSIAST,
    async open(page) {
      await openForm(page, 'Herbicide/PGR')
      await pressButton(page, /^Product, /)
    },
  },
  {
    name: 'applications-unit-sheet',
    parameters: ENTHUSIAST,
    async open(page) {
      await openFormWithProduct(page, /^Liquid 18-0-1/)
      await pressButton(page, /^Unit, /)
    },
  },
  {
    name: 'applications-partial-area-notes',
    parameters: ENTHUSIAST,
    async open(page) {
      await openFormWithProduct(page, /^Urea/)
      await fillField(page, 'Area treated', '4000')
      await selectOption(page, 'Target N')
      await fillField(page, 'Target nitrogen', '2')
    },
  },
  {
    name: 'applications-ad-hoc',
    parameters: ENTHUSIAST,
    async open(page) {
      await openAdHocForm(page)
      await fillField(page, 'Product name', 'urea')
      await fillField(page, 'Nitrogen', '46')
      await fillField(page, 'Amount used', '5')
    },
  },
  {
    name: 'applications-errors',
    parameters: { scenario: 'blank' },
    async open(page) {
      await openForm(page)
      await pickDate(page, '2029-01-01')
      await fillField(page, 'Area treated', '0')
      await fillField(page, 'Amount used', 'abc')
      await pressButton(page, 'Save application')
    },
  },
  { name: 'applications-cap', parameters: ENTHUSIAST, open: enterRateAboveCap },
  {
    name: 'applications-cap-confirmation',
    parameters: ENTHUSIAST,
    async open(page) {
      await enterRateAboveCap(page)
      await pressButton(page, 'Save application')
    },
  },
  {
    name: 'applications-density-prompt',
    parameters: EXTREMES,
    async open(page) {
      await openFormWithProduct(page, /^Liquid 18-0-1/)
      await fillField(page, 'Amount used', '35')
    },
  },
  {
    name: 'applications-extremes',
    parameters: EXTREMES,
    async open(page) {
      await openFormWithProduct(page, /^Professional Greens/)
      await fillField(page, 'Amount used', '12,500.5')
    },
  },
  {
    name: 'applications-edit',
    parameters: ENTHUSIAST,
    async open(page) {
      await openTab(page, 'History')
      await pressButton(page, /^Tenacity/)
    },
  },
  {
    name: 'applications-area-note',
    parameters: ENTHUSIAST,
    async open(page) {
      await enterFertilizerApplication(page)
      await fillField(page, 'Area treated', '50,000')
    },
  },
  {
    name: 'applications-back-dated',
    parameters: { ...EXTREMES, locale: 'de' },
    async open(page) {
      await openFormWithProduct(page, /^Professional Greens/)
      await pickDate(page, '2025-10-28')
      await fillField(page, 'Amount used', '2500,5')
    },
  },
  {
    name: 'applications-edit-deleted-product',
    parameters: ENTHUSIAST,
    async open(page) {
      await openTab(page, 'Inventory')
      await pressButton(page, /^Turf food/)
      await pressButton(page, 'Edit product')
      await pressButton(page, 'Delete product')
      await findControl(page, 'button', 'Delete product').last().click()
      await openTab(page, 'History')
      await pressButton(page, /^Turf food/)
    },
  },
]
