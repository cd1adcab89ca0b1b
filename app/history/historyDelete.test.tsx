import { fireEvent, screen } from '@testing-library/react-native'

import { getProductStock } from '@/domain/inventory'
import { findRecord } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createMow, createProduct, createRestock } from '@/test/factories'
import { advanceTime, pressButton } from '@/test/renderApp'
import { listEntryLabels, renderHistory } from '@/test/renderHistory'

const PRODUCT = createProduct()
const FIRST_RESTOCK = createRestock({ quantity: 50, totalCost: 30 })
const APPLICATION = createApplication({ amount: 10 })
// A later restock makes the average cost depend on the position of the application in the replay.
const SECOND_RESTOCK = createRestock({ quantity: 40, totalCost: 40 })
const RECORDS = [PRODUCT, FIRST_RESTOCK, APPLICATION, SECOND_RESTOCK, createMow()]

async function deleteApplication() {
  const row = screen.getByRole('button', { name: /^Turf food/ })
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  await advanceTime()
}

async function readStock({ storage }) {
  return getProductStock(await readStoredDatabase(storage), PRODUCT)
}

it('removes the row through its accessibility action', async () => {
  await renderHistory(RECORDS)

  await deleteApplication()

  expect(listEntryLabels()).toEqual(['Mow, Sep 11'])
  expect(screen.getByText('Turf food 24-0-6 deleted')).toBeVisible()
})

it('takes a deleted application out of the month total', async () => {
  await renderHistory(RECORDS)

  await deleteApplication()

  expect(screen.getByText('1 mow')).toBeVisible()
})

it('returns a deleted amount to stock', async () => {
  const { services } = await renderHistory(RECORDS)

  await deleteApplication()

  expect((await readStock(services)).onHand).toBe(90)
})

it('keeps the row and tells the user when the delete cannot be written', async () => {
  const { services } = await renderHistory(RECORDS)
  services.storage.remainingWriteCount = 0

  await deleteApplication()

  expect(listEntryLabels()).toHaveLength(2)
  expect(screen.getByText(/^That change wasn’t saved/)).toBeVisible()
})

describe('undo', () => {
  it('restores every field of the entry', async () => {
    const { services } = await renderHistory(RECORDS)
    await deleteApplication()

    await pressButton('Undo')

    const database = await readStoredDatabase(services.storage)
    expect(findRecord(database, 'application', APPLICATION.id)).toEqual({
      ...APPLICATION,
      updatedAt: expect.any(String),
    })
  })

  it('restores the stock and its average cost', async () => {
    const { services } = await renderHistory(RECORDS)
    await deleteApplication()

    await pressButton('Undo')

    expect(await readStock(services)).toEqual({ onHand: 80, costPerUnit: 0.8, value: 64 })
  })

  it('restores the row and the month total', async () => {
    await renderHistory(RECORDS)
    await deleteApplication()

    await pressButton('Undo')

    expect(listEntryLabels()).toEqual(['Mow, Sep 11', 'Turf food 24-0-6, Sep 11'])
    expect(screen.getByText('0.48 lb N / 1,000 · 1 mow')).toBeVisible()
  })
})
