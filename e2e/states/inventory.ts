import { fillField, findControl, openTab, pressButton, selectOption } from '../appDriver'
import { receiveDeletion, receiveFixture } from '../syncDriver'

const BLANK = { scenario: 'blank' }
const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes' }
const METRIC = { scenario: 'enthusiast', locale: 'de' }

const openInventory = (page) => openTab(page, 'Inventory')

async function openProduct(page, name = /^Turf food 24-0-6, Granular/) {
  await openInventory(page)
  await pressButton(page, name)
}

async function openNewProductForm(page) {
  await openInventory(page)
  await pressButton(page, 'Add product')
}

async function openEditForm(page) {
  await openProduct(page)
  await pressButton(page, 'Edit product')
}

async function searchProducts(page, query) {
  await openInventory(page)
  await pressButton(page, 'Search')
  await fillField(page, 'Search products', query)
}

async function scrollToSeasonCost(page) {
  await page
    .getByRole('heading', { name: 'Season cost' })
    .evaluate((element) => element.scrollIntoView())
}

export const STATES = [
  { name: 'inventory-empty', parameters: BLANK, open: openInventory },
  { name: 'inventory-list', parameters: ENTHUSIAST, open: openInventory },
  { name: 'inventory-list-metric', parameters: METRIC, open: openInventory },
  { name: 'inventory-list-extremes', parameters: EXTREMES, open: openInventory },
  {
    name: 'inventory-search',
    parameters: ENTHUSIAST,
    open: (page) => searchProducts(page, 'herb'),
  },
  {
    name: 'inventory-no-match',
    parameters: ENTHUSIAST,
    open: (page) => searchProducts(page, 'lime'),
  },
  { name: 'inventory-detail', parameters: ENTHUSIAST, open: openProduct },
  {
    name: 'inventory-detail-metric',
    parameters: METRIC,
    open: (page) => openProduct(page, /^Liquid 18-0-1, Liquid/),
  },
  {
    name: 'inventory-detail-extremes',
    parameters: EXTREMES,
    open: (page) => openProduct(page, /^Professional Greens.*, Granular/),
  },
  {
    name: 'inventory-detail-negative',
    parameters: EXTREMES,
    open: (page) => openProduct(page, /^Liquid 18-0-1, Restock/),
  },
  {
    name: 'inventory-detail-deleted-lawn',
    parameters: ENTHUSIAST,
    async open(page) {
      await pressButton(page, 'Front, switch lawn')
      await pressButton(page, 'Edit Side yard')
      await pressButton(page, 'Delete lawn')
      await findControl(page, 'button', 'Delete lawn').last().click()
      await openProduct(page)
      await page.getByText('A deleted lawn').first().scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'inventory-detail-deleted',
    async open(page) {
      await receiveFixture(page)
      await openProduct(page)
      await receiveDeletion(page, 'product-1')
      await page.getByText('This product was deleted').waitFor()
      await page.getByText('Found your lawn').waitFor({ state: 'hidden' })
    },
  },
  { name: 'inventory-product-new', parameters: BLANK, open: openNewProductForm },
  {
    name: 'inventory-product-errors',
    parameters: BLANK,
    async open(page) {
      await openNewProductForm(page)
      await selectOption(page, 'Liquid')
      await fillField(page, 'Package cost', '30')
      await pressButton(page, 'Save product')
    },
  },
  { name: 'inventory-product-edit', parameters: ENTHUSIAST, open: openEditForm },
  {
    name: 'inventory-product-correction',
    parameters: ENTHUSIAST,
    async open(page) {
      await openEditForm(page)
      await fillField(page, 'Nitrogen', '25')
      await pressButton(page, 'Save product')
    },
  },
  {
    name: 'inventory-product-delete',
    parameters: ENTHUSIAST,
    async open(page) {
      await openEditForm(page)
      await pressButton(page, 'Delete product')
    },
  },
  {
    name: 'inventory-restock',
    parameters: ENTHUSIAST,
    async open(page) {
      await openProduct(page)
      await pressButton(page, 'Restock')
      await fillField(page, 'Total cost', '40')
    },
  },
  {
    name: 'inventory-restock-edit-extremes',
    parameters: EXTREMES,
    async open(page) {
      await openProduct(page, /^Professional Greens.*, Granular/)
      await selectOption(page, 'Restocks')
      await pressButton(page, /^Restocked, /)
      await fillField(page, 'Total cost', '400000')
    },
  },
  {
    name: 'inventory-recount',
    parameters: ENTHUSIAST,
    async open(page) {
      await openProduct(page)
      await pressButton(page, 'Recount')
      await fillField(page, 'What you have now', '12')
    },
  },
  { name: 'inventory-season-cost', parameters: ENTHUSIAST, open: scrollToSeasonCost },
  { name: 'inventory-season-cost-extremes', parameters: EXTREMES, open: scrollToSeasonCost },
]
