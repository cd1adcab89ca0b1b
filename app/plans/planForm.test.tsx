import { screen } from '@testing-library/react-native'

import * as planDraft from '@/domain/planDraft'
import { listOpenPlans } from '@/domain/plans'
import { selectAdHocProduct, selectProduct } from '@/test/applicationForm'
import { readStoredDatabase } from '@/test/createTestServices'
import { createCap, createPlan, createProduct, PROPERTY_ID } from '@/test/factories'
import { fillField, pickDate, pressButton, pressControl, renderApp } from '@/test/renderApp'
import { BASE_RECORDS, renderPlanTab } from '@/test/renderPlanTab'

async function renderForm(records = []) {
  const result = await renderPlanTab(records)
  await pressButton('Add plan')
  return result
}

async function renderEditForm(plan, records = []) {
  const result = await renderApp({ records: [...BASE_RECORDS, plan, ...records] })
  await pressButton(/^Turf food 24-0-6, Oct 2/)
  await pressButton('Edit')
  return result
}

/** A target of 0.96 takes 20 lb of the product. */
async function fillPlan() {
  await selectProduct('Turf food')
  await fillField('Target nitrogen', '0.96')
}

const readPlans = async ({ storage }) =>
  listOpenPlans(await readStoredDatabase(storage), PROPERTY_ID)

it('saves the date, product and target rate', async () => {
  const { services } = await renderForm()
  await fillPlan()
  await pickDate(services, '2027-10-09')

  await pressButton('Save plan')

  expect(await readPlans(services)).toMatchObject([
    { date: '2027-10-09', productId: 'product-1', targetRate: 0.96, rateUnit: 'lb_n' },
  ])
})

it('shows the amount needed while the rate is typed', async () => {
  await renderForm()

  await fillPlan()

  expect(screen.getByText('20')).toBeVisible()
  expect(screen.getByText('For 5,000 sq ft · adds 0.96 lb N / 1,000')).toBeVisible()
})

it('does not check stock and caps again on a keystroke in the note', async () => {
  await renderForm()
  await fillPlan()
  const warningsSpy = jest.spyOn(planDraft, 'previewPlanWarnings')

  await fillField('Note', 'Edges')

  expect(warningsSpy).not.toHaveBeenCalled()
  warningsSpy.mockRestore()
})

it('names each missing field', async () => {
  await renderForm()

  await pressButton('Save plan')

  expect(screen.getByText('Choose what you’ll apply.')).toBeVisible()
  expect(screen.getByText('Enter the nitrogen you’re aiming for.')).toBeVisible()
})

it('clears the product error when a product is chosen', async () => {
  await renderForm()
  await pressButton('Save plan')

  await selectProduct('Turf food')

  expect(screen.queryByText('Choose what you’ll apply.')).toBeNull()
})

it('asks for a product rate when the product has no nitrogen', async () => {
  await renderForm([createProduct({ id: 'pgr', name: 'T-Nex', kind: 'pgr', nPct: 0, kPct: 0 })])

  await selectProduct('T-Nex')

  expect(screen.getByRole('radio', { name: 'Product rate' })).toBeChecked()
})

it('saves a one-off product', async () => {
  const { services } = await renderForm()
  await selectAdHocProduct()
  await fillField('Product name', 'Milorganite')
  await fillField('Nitrogen', '6')
  await fillField('Target nitrogen', '0.6')

  await pressButton('Save plan')

  expect(await readPlans(services)).toMatchObject([
    { productId: null, adHocProduct: { name: 'Milorganite', nPct: 6 } },
  ])
})

it('saves one plan for each repetition', async () => {
  const { services } = await renderForm()
  await fillPlan()
  await pressControl('switch', 'Repeat')
  await fillField('Days between', '10')
  await fillField('Times in all', '3')

  await pressButton('Save plan')

  const plans = await readPlans(services)
  expect(plans.map(({ date }) => date)).toEqual(['2027-09-12', '2027-09-22', '2027-10-02'])
})

it('notes the stock shortage of all repetitions', async () => {
  await renderForm()
  await fillPlan()

  await pressControl('switch', 'Repeat')

  expect(screen.getByText('10 lb short')).toBeVisible()
})

it('notes a cap that would be passed and still saves', async () => {
  const { services } = await renderForm([createCap({ capAmount: 3 })])
  await fillPlan()
  expect(screen.getByText('Would pass its cap')).toBeVisible()

  await pressButton('Save plan')

  expect(await readPlans(services)).toHaveLength(1)
})

it('leaves the stored version of an edited plan out of the cap check', async () => {
  await renderEditForm(createPlan({ targetRate: 4, rateUnit: 'lb' }), [createCap({ capAmount: 5 })])

  expect(screen.getByText('20')).toBeVisible()
  expect(screen.queryByText('Would pass its cap')).toBeNull()
})

it('replaces an edited plan', async () => {
  const { services } = await renderEditForm(createPlan({ id: 'plan-1' }))
  await fillField('Target nitrogen', '0.5')

  await pressButton('Save plan')

  expect(await readPlans(services)).toMatchObject([{ id: 'plan-1', targetRate: 0.5 }])
})

it('deletes an edited plan', async () => {
  const { services } = await renderEditForm(createPlan())

  await pressButton('Delete plan')

  expect(await readPlans(services)).toEqual([])
})

it('keeps the input when the save fails', async () => {
  const { services } = await renderForm()
  await fillPlan()
  services.storage.remainingWriteCount = 0

  await pressButton('Save plan')

  expect(screen.getByText('Not saved')).toBeVisible()
  expect(screen.getByLabelText('Target nitrogen')).toHaveDisplayValue('0.96')
})

it('adds an event with an alarm for each repetition when the reminder is on', async () => {
  const { services } = await renderForm()
  await fillPlan()
  await pressControl('switch', 'Reminder')
  await pressControl('switch', 'Repeat')

  await pressButton('Save plan')

  expect(services.calendar.listEvents()).toMatchObject([
    { date: '2027-09-12', reminder: true },
    { date: '2027-10-10', reminder: true },
    { date: '2027-11-07', reminder: true },
  ])
})

it('does not ask for calendar permission when the reminder is off', async () => {
  const { services } = await renderForm()
  await fillPlan()

  await pressButton('Save plan')

  expect(services.calendar.permissionRequestCount).toBe(0)
})
