import { fillField, findControl, openTab, pressButton, selectOption } from '../appDriver'
import { dragRowLeft, swipeRowLeft } from '../historyDriver'

const ENTHUSIAST = { scenario: 'enthusiast' }

function createState(name, parameters, openFromTab) {
  return {
    name: `history-${name}`,
    parameters,
    async open(page) {
      await openTab(page, 'History')
      await openFromTab?.(page)
    },
  }
}

async function searchEntries(page, text) {
  await pressButton(page, 'Search entries')
  await fillField(page, 'Search names and notes', text)
}

async function openProductFilter(page) {
  await pressButton(page, 'Filter entries')
  await selectOption(page, 'This season')
  await pressButton(page, /^Product, /)
}

async function exportPdf(page) {
  await pressButton(page, 'Export entries')
  await pressButton(page, /^PDF report/)
}

export const STATES = [
  createState('list', ENTHUSIAST),
  createState('metric', { ...ENTHUSIAST, locale: 'de' }),
  createState('extremes', { scenario: 'extremes' }, async (page) => {
    await pressButton(page, 'Filter entries')
    await selectOption(page, 'Custom dates')
    await pressButton(page, /^Show /)
  }),
  createState('empty', { scenario: 'blank' }),
  createState('search', ENTHUSIAST, (page) => searchEntries(page, 'urea')),
  createState('no-match', ENTHUSIAST, (page) => searchEntries(page, 'moss')),
  createState('filter-sheet', { scenario: 'professional' }, async (page) => {
    await pressButton(page, 'Filter entries')
    await selectOption(page, 'Custom dates')
  }),
  createState('product-sheet', ENTHUSIAST, openProductFilter),
  createState('filtered', ENTHUSIAST, async (page) => {
    await openProductFilter(page)
    await selectOption(page, 'T-Nex')
    await pressButton(page, /^Show /)
  }),
  createState('swipe', ENTHUSIAST, (page) => dragRowLeft(page, /^Mow, /, 130)),
  createState('undo', ENTHUSIAST, async (page) => {
    await swipeRowLeft(page, /^Mow, /)
    await findControl(page, 'button', 'Undo').waitFor()
  }),
  createState('export-sheet', ENTHUSIAST, (page) => pressButton(page, 'Export entries')),
  createState('export-progress', ENTHUSIAST, async (page) => {
    // The dev printer resolves at once. Dropping the timer before the export keeps it pending.
    await page.evaluate(() => {
      const { setTimeout } = window
      window.setTimeout = (callback, delayMs) =>
        delayMs === undefined ? 0 : setTimeout(callback, delayMs)
    })
    await exportPdf(page)
  }),
  createState('export-failed', ENTHUSIAST, async (page) => {
    await page.evaluate(() => {
      window.open = () => {
        throw new Error('window.open is disabled for this state')
      }
    })
    await exportPdf(page)
  }),
]
