import { fillField, pressButton, selectOption } from '../appDriver'

const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes', today: '2028-08-10' }

const openNitrogen = (page) => pressButton(page, /^Nitrogen · /)

/** Returns the `open` function of a state that follows `action` on the Nitrogen screen. */
function openNitrogenAnd(action) {
  return async (page) => {
    await openNitrogen(page)
    await action(page)
  }
}

const scrollToHeading = (name) =>
  openNitrogenAnd((page) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView()),
  )

export const STATES = [
  { name: 'nitrogen-season', parameters: ENTHUSIAST, open: openNitrogen },
  { name: 'nitrogen-remaining', parameters: ENTHUSIAST, open: scrollToHeading('Left to apply') },
  { name: 'nitrogen-breakdown', parameters: ENTHUSIAST, open: scrollToHeading('By month') },
  { name: 'nitrogen-metric', parameters: { ...ENTHUSIAST, locale: 'de' }, open: openNitrogen },
  { name: 'nitrogen-empty-no-goal', parameters: { scenario: 'blank' }, open: openNitrogen },
  {
    name: 'nitrogen-new-season',
    parameters: { scenario: 'homeowner', today: '2028-01-01' },
    open: openNitrogen,
  },
  {
    name: 'nitrogen-one-feeding',
    parameters: { scenario: 'homeowner', today: '2027-04-20' },
    open: openNitrogen,
  },
  {
    name: 'nitrogen-finished-season',
    parameters: ENTHUSIAST,
    open: openNitrogenAnd((page) => selectOption(page, '2026')),
  },
  { name: 'nitrogen-september-60-past-goal', parameters: EXTREMES, open: openNitrogen },
  {
    name: 'nitrogen-future-applications',
    parameters: { scenario: 'extremes', today: '2027-12-01' },
    open: openNitrogen,
  },
  {
    name: 'nitrogen-goal-passed-early',
    parameters: { ...EXTREMES, locale: 'de' },
    open: openNitrogenAnd(async (page) => {
      await pressButton(page, 'Nitrogen goal')
      await fillField(page, 'Season goal', '2')
      await pressButton(page, 'Save goal')
    }),
  },
  { name: 'nitrogen-extreme-breakdown', parameters: EXTREMES, open: scrollToHeading('By month') },
  {
    name: 'nitrogen-ten-seasons',
    parameters: { scenario: 'professional' },
    open: scrollToHeading('Season over season'),
  },
  {
    name: 'nitrogen-scrub',
    parameters: ENTHUSIAST,
    open: openNitrogenAnd((page) =>
      page.getByRole('slider').click({ position: { x: 190, y: 90 } }),
    ),
  },
  {
    name: 'nitrogen-arithmetic-partial-area',
    parameters: ENTHUSIAST,
    open: openNitrogenAnd((page) => pressButton(page, /^Starter 18-24-12, May/)),
  },
  {
    name: 'nitrogen-arithmetic-liquid-metric',
    parameters: { ...ENTHUSIAST, locale: 'de' },
    open: openNitrogenAnd((page) => pressButton(page, /^Liquid 18-0-1, Jul/)),
  },
  {
    name: 'nitrogen-density',
    parameters: EXTREMES,
    open: openNitrogenAnd((page) => pressButton(page, 'Add density')),
  },
  {
    name: 'nitrogen-density-error',
    parameters: EXTREMES,
    open: openNitrogenAnd(async (page) => {
      await pressButton(page, 'Add density')
      await fillField(page, 'Density of Liquid 18-0-1', '1.2')
      await pressButton(page, 'Save and count')
    }),
  },
  {
    name: 'nitrogen-density-discard',
    parameters: EXTREMES,
    open: openNitrogenAnd(async (page) => {
      await pressButton(page, 'Add density')
      await fillField(page, 'Density of Liquid 18-0-1', '10.4')
      await pressButton(page, 'Dismiss')
    }),
  },
]
