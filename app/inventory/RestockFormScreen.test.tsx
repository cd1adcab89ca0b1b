import { screen } from '@testing-library/react-native'

import { getOwnedRecords } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createProduct, createRestock, PRODUCT_ID } from '@/test/factories'
import { openProduct } from '@/test/openProduct'
import { fillField, pickDate, pressButton, selectOption } from '@/test/renderApp'

const readRestocks = async ({ storage }) =>
  getOwnedRecords(await readStoredDatabase(storage), 'restock', PRODUCT_ID)

describe('a new restock', () => {
  async function openNewForm(options) {
    const { services } = await openProduct(options)
    await pressButton('Restock')
    return services
  }

  it('prices packages at the package cost', async () => {
    const services = await openNewForm()
    await fillField('Packages', '3')

    await pressButton('Save restock')

    expect(await readRestocks(services)).toMatchObject([{ quantity: 150, totalCost: 90 }])
  })

  it('keeps the unit in which a quantity was entered', async () => {
    const services = await openNewForm()
    await selectOption('By quantity')
    await pressButton('Unit, lb')
    await selectOption('oz, Weight')
    await fillField('Quantity', '400')

    await pressButton('Save restock')

    expect(await readRestocks(services)).toMatchObject([
      { quantity: 400, unit: 'oz', totalCost: 15 },
    ])
  })

  it('converts packages to a quantity when the mode changes', async () => {
    await openNewForm()
    await fillField('Packages', '2')

    await selectOption('By quantity')

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('100')
  })

  it('keeps a typed cost when the quantity changes', async () => {
    await openNewForm()
    await fillField('Total cost', '55')

    await fillField('Packages', '2')

    expect(screen.getByLabelText('Total cost')).toHaveDisplayValue('55')
  })

  it('stores a cleared cost as unknown', async () => {
    const services = await openNewForm()
    await fillField('Total cost', '')

    await pressButton('Save restock')

    expect(await readRestocks(services)).toMatchObject([{ quantity: 50, totalCost: null }])
  })

  it('shows the new average before the save', async () => {
    await openNewForm({ records: [createRestock()] })

    await fillField('Total cost', '40')

    expect(screen.getByText('$0.70 / lb')).toBeVisible()
    expect(screen.getByText('was $0.60 / lb')).toBeVisible()
  })

  it('asks for a quantity when the product has no package size', async () => {
    await openNewForm({ product: createProduct({ packageSize: null, packageCost: null }) })

    await pressButton('Save restock')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter how much you bought.')
  })

  it.each([
    ['0', 'Enter a number above 0.'],
    ['abc', 'Enter a number, like 12 or 2.5.'],
  ])('rejects "%s" packages', async (text, expectedMessage) => {
    await openNewForm()
    await fillField('Packages', text)

    await pressButton('Save restock')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })

  it('rejects a date more than a year ahead', async () => {
    const services = await openNewForm()
    await pickDate(services, '2028-09-12')

    await pressButton('Save restock')

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date no more than a year ahead.')
  })
})

describe('an existing restock', () => {
  const RESTOCK = createRestock()

  async function openEditForm() {
    const { services } = await openProduct({ records: [RESTOCK] })
    await pressButton(/^Restocked, Sep 11/)
    return services
  }

  it('keeps its cost and creation time when the quantity is edited', async () => {
    const services = await openEditForm()
    await fillField('Quantity', '40')

    await pressButton('Save restock')

    expect(await readRestocks(services)).toEqual([
      { ...RESTOCK, quantity: 40, updatedAt: expect.any(String) },
    ])
  })

  it('leaves the list when it is deleted', async () => {
    await openEditForm()

    await pressButton('Delete restock')

    expect(screen.getByText(/^Nothing yet/)).toBeVisible()
  })

  it('is restored by Undo', async () => {
    const services = await openEditForm()
    await pressButton('Delete restock')

    await pressButton('Undo')

    expect(await readRestocks(services)).toEqual([{ ...RESTOCK, updatedAt: expect.any(String) }])
  })
})
