import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { nativePrinter } from './printer'

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const DOCUMENT = { fileName: 'Sward Front.pdf', html: '<p>Report</p>', paperSize: 'letter' }

beforeEach(() => {
  jest.clearAllMocks()
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random-name.pdf')
    file.write(html)
    return { uri: file.uri, numberOfPages: 1 }
  })
})

it.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('prints %s at %d x %d points', async (paperSize, width, height) => {
  await nativePrinter.sharePdf({ ...DOCUMENT, paperSize })

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width,
    height,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  })
})

it('shares the PDF under the given name', async () => {
  await nativePrinter.sharePdf(DOCUMENT)

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Sward%20Front.pdf`, {
    mimeType: 'application/pdf',
  })
})

it('replaces an earlier PDF of the same name', async () => {
  await nativePrinter.sharePdf(DOCUMENT)

  await nativePrinter.sharePdf({ ...DOCUMENT, html: '<p>Second</p>' })

  expect(await new File(Paths.cache, DOCUMENT.fileName).text()).toBe('<p>Second</p>')
})

it('rejects without opening the share sheet when printing fails', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('PDF not rendered'))

  await expect(nativePrinter.sharePdf(DOCUMENT)).rejects.toThrow('PDF not rendered')
  expect(shareAsync).not.toHaveBeenCalled()
})
