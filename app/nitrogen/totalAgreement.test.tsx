import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE, US_LOCALE } from '@/dev/locales'
import { createApplication, createProduct, createProperty } from '@/test/factories'
import { pressButton, renderApp } from '@/test/renderApp'

/** 0.4992 on the whole property and 0.96 on half of it; repeating the latter adds another 0.48. */
const RECORDS = [
  createProperty(),
  createProduct(),
  createApplication({ date: '2027-04-01', amount: 10.4 }),
  createApplication({ date: '2027-06-01', amount: 10, areaSqFt: 2500 }),
]

it.each([
  ['US', US_LOCALE, 'Season 0.98 to 1.46', '1.46 lb N / 1,000 sq ft'],
  ['metric', GERMAN_LOCALE, 'Season 4,78 to 7,12', '7,12 g N / m²'],
])(
  'shows one total in the entry preview, the Dashboard and the Nitrogen screen in %s units',
  async (_, locale, expectedPreview, expectedTotal) => {
    await renderApp({ records: RECORDS, locale })
    await pressButton('Add entry')
    await pressButton(/^Turf food 24-0-6, Jun 1/)
    expect(screen.getByText(expectedPreview)).toBeVisible()

    await pressButton('Save application')
    expect(
      screen.getByLabelText(`Nitrogen · 2027 season, ${expectedTotal}, 3 feedings`),
    ).toBeVisible()

    await pressButton(/^Nitrogen · /)
    expect(
      screen.getByLabelText(`Nitrogen chart for 2027. ${expectedTotal} from 3 feedings. No goal.`),
    ).toBeVisible()
  },
)
