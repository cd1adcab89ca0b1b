import { createExportFileName } from './exportFileName'

const ONE_DAY = { startDate: '2027-06-01', endDate: '2027-06-01' }

it('names the property and the period', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-12-31' }

  expect(createExportFileName('Front', period, 'pdf')).toBe(
    'Sward Front 2027-01-01 to 2027-12-31.pdf',
  )
})

it.each([
  ['../Front/Back', 'Sward .. Front Back 2027-06-01.csv'],
  ['Lot #4: "A" [50%]?', 'Sward Lot 4 A 50 2027-06-01.csv'],
  ['Line\none\\two', 'Sward Line one two 2027-06-01.csv'],
  ['***', 'Sward 2027-06-01.csv'],
])('removes the reserved characters of %j', (propertyName, expectedFileName) => {
  expect(createExportFileName(propertyName, ONE_DAY, 'csv')).toBe(expectedFileName)
})

it('keeps non-English letters', () => {
  expect(createExportFileName('Müller 芝生', ONE_DAY, 'csv')).toBe(
    'Sward Müller 芝生 2027-06-01.csv',
  )
})

it('stays within 255 bytes for the longest name', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-12-31' }

  const fileName = createExportFileName('芝'.repeat(60), period, 'pdf')

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
})
