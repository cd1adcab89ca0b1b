import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { createApplication, createMow } from '@/test/factories'
import { pressButton, selectOption } from '@/test/renderApp'
import { renderHistory } from '@/test/renderHistory'

const ENTRIES = [createApplication({ date: '2027-06-04' }), createMow({ date: '2027-09-09' })]

async function exportEntries(formatName) {
  await pressButton('Export entries')
  await pressButton(formatName)
}

/** The share sheet stays open for the rest of the test. */
function mockPendingShare({ printer }) {
  printer.sharePdf.mockReturnValue(new Promise(() => undefined))
}

it('shares a PDF on the paper size of the locale', async () => {
  const { services } = await renderHistory(ENTRIES, { locale: GERMAN_LOCALE })

  await exportEntries(/^PDF report/)

  expect(services.printer.sharePdf).toHaveBeenCalledWith({
    fileName: 'Sward Front 2027-06-04 to 2027-09-09.pdf',
    html: expect.stringContaining('Turf food 24-0-6'),
    paperSize: 'a4',
  })
})

it('shares a CSV of only the filtered entries', async () => {
  const { services } = await renderHistory(ENTRIES)
  await selectOption('Mows')

  await exportEntries(/^CSV spreadsheet/)

  const [{ content }] = services.files.shareTextFile.mock.lastCall
  expect(content.split('\r\n').slice(1)).toEqual([expect.stringMatching(/^2027-09-09,Front,Mow,/)])
})

it('names the filter in the sheet', async () => {
  await renderHistory(ENTRIES)
  await selectOption('Mows')

  await pressButton('Export entries')

  expect(screen.getByText('Export 1 entry')).toBeVisible()
  expect(screen.getByText('Front · All time · Mows')).toBeVisible()
})

it('says that there is nothing to export when no entry matches', async () => {
  await renderHistory(ENTRIES)
  await selectOption('PGR')

  await pressButton('Export entries')

  expect(screen.getByText('No entries match, so there’s nothing to export.')).toBeVisible()
})

it('shows progress until the share sheet closes', async () => {
  const { services } = await renderHistory(ENTRIES)
  mockPendingShare(services)

  await exportEntries(/^PDF report/)

  expect(screen.getByRole('button', { name: /^Preparing the PDF report…/ })).toBeBusy()
})

it('blocks a second share, also after the sheet is reopened', async () => {
  const { services } = await renderHistory(ENTRIES)
  mockPendingShare(services)
  await exportEntries(/^PDF report/)
  await pressButton('Dismiss')

  await exportEntries(/^CSV spreadsheet/)

  expect(services.files.shareTextFile).not.toHaveBeenCalled()
})

it('does not claim that a file was saved, because a cancelled share also resolves', async () => {
  await renderHistory(ENTRIES)

  await exportEntries(/^PDF report/)

  expect(screen.getByRole('button', { name: /^PDF report/ })).not.toBeBusy()
  expect(screen.queryByText(/saved/i)).toBeNull()
})

it('reports a failure', async () => {
  const { services } = await renderHistory(ENTRIES)
  services.printer.sharePdf.mockRejectedValueOnce(new Error('PDF not rendered'))

  await exportEntries(/^PDF report/)

  expect(screen.getByRole('alert')).toHaveTextContent(/^The PDF couldn’t be shared/)
})

it('clears the failure when a retry succeeds', async () => {
  const { services } = await renderHistory(ENTRIES)
  services.printer.sharePdf.mockRejectedValueOnce(new Error('PDF not rendered'))
  await exportEntries(/^PDF report/)

  await pressButton(/^PDF report/)

  expect(services.printer.sharePdf).toHaveBeenCalledTimes(2)
  expect(screen.queryByRole('alert')).toBeNull()
})
