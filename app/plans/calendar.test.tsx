import { screen } from '@testing-library/react-native'

import { MemoryStorage } from '@/dev/memoryStorage'
import { CALENDAR_LINKS_KEY } from '@/store/calendarLinks'
import { createPlan, createProduct, createProperty } from '@/test/factories'
import {
  advanceTime,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  selectOption,
} from '@/test/renderApp'
import { openPlanSheet } from '@/test/renderPlanTab'

const RECORDS = [createProperty(), createProduct(), createPlan()]

const waitForReconciliation = () => advanceTime(500)

async function renderWithCalendar(calendarState = {}) {
  const { services } = await renderApp({ records: RECORDS })
  Object.assign(services.calendar, calendarState)
  return services
}

async function addToCalendar() {
  await openTab('Plan')
  await pressButton(/^Add to Calendar/)
}

async function renderLinkedPlan() {
  const services = await renderWithCalendar()
  await addToCalendar()
  return services
}

async function movePlan(services, date) {
  await openPlanSheet()
  await pressButton('Edit')
  await pickDate(services, date)
  await pressButton('Save plan')
  await waitForReconciliation()
}

describe('Add to Calendar', () => {
  it('writes the event and shows that on the plan', async () => {
    const { calendar } = await renderLinkedPlan()

    expect(calendar.listEvents()).toMatchObject([{ date: '2027-10-02', reminder: false }])
    expect(screen.getByRole('button', { name: /In your calendar$/ })).toBeVisible()
  })

  it('links to system settings when permission is denied', async () => {
    const services = await renderWithCalendar({ permission: 'denied' })
    await addToCalendar()

    await pressButton('Open Settings')

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  it('explains that the device has no writable calendar', async () => {
    await renderWithCalendar({ calendars: [] })

    await addToCalendar()

    expect(screen.getByText(/^Your plan is saved\. This phone has no calendar/)).toBeVisible()
  })

  it('can be retried after a failure', async () => {
    const { calendar } = await renderWithCalendar({ shouldFail: true })
    await addToCalendar()
    calendar.shouldFail = false

    await pressButton('Try again')

    expect(calendar.events.size).toBe(1)
  })
})

describe('a linked plan', () => {
  it('moves its event when it is edited', async () => {
    const services = await renderLinkedPlan()

    await movePlan(services, '2027-10-09')

    expect(services.calendar.listEvents()).toMatchObject([{ date: '2027-10-09' }])
  })

  it('loses its event on Skip and gets it back on Undo', async () => {
    const { calendar } = await renderLinkedPlan()
    await openPlanSheet()
    await pressButton('Skip')
    await waitForReconciliation()
    expect(calendar.events.size).toBe(0)

    await pressButton('Undo')
    await waitForReconciliation()

    expect(calendar.events.size).toBe(1)
  })

  it('loses its event on "Remove from Calendar"', async () => {
    const { calendar } = await renderLinkedPlan()
    await openPlanSheet()

    await pressButton('Remove from Calendar')

    expect(calendar.events.size).toBe(0)
  })

  it('offers "Add to Calendar" again, without a message, when its event is missing', async () => {
    const services = await renderLinkedPlan()
    services.calendar.events.clear()

    await movePlan(services, '2027-10-09')

    expect(screen.getByRole('button', { name: /^Add to Calendar/ })).toBeVisible()
    expect(screen.queryByText(/updated/)).toBeNull()
  })

  it('stays saved, with a message, when its event cannot be updated', async () => {
    const services = await renderLinkedPlan()
    services.calendar.shouldFail = true

    await movePlan(services, '2027-10-09')

    expect(screen.getByRole('button', { name: /^Turf food 24-0-6, Oct 9/ })).toBeVisible()
    expect(screen.getByText('Saved, but your calendar wasn’t updated.')).toBeVisible()
  })

  it('updates its event from the banner after a failure', async () => {
    const services = await renderLinkedPlan()
    services.calendar.shouldFail = true
    await movePlan(services, '2027-10-09')
    services.calendar.shouldFail = false

    await pressButton('Update')

    expect(services.calendar.listEvents()).toMatchObject([{ date: '2027-10-09' }])
    expect(screen.queryByText('Calendar not updated')).toBeNull()
  })

  it('keeps Undo available when its event cannot be removed', async () => {
    const { calendar } = await renderLinkedPlan()
    calendar.shouldFail = true

    await openPlanSheet()
    await pressButton('Skip')
    await waitForReconciliation()

    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible()
  })
})

describe('start-up', () => {
  it('reads the links only after the first screen is shown', async () => {
    const storage = new MemoryStorage(RECORDS)
    const getItems = jest.spyOn(storage, 'getItems')
    await renderApp({ storage })
    expect(getItems).not.toHaveBeenCalledWith([CALENDAR_LINKS_KEY])

    await waitForReconciliation()

    expect(getItems).toHaveBeenCalledWith([CALENDAR_LINKS_KEY])
  })
})

describe('calendar choice', () => {
  async function openCalendarChoice() {
    await pressButton('Settings')
    await pressButton(/^Calendar for plans/)
  }

  it('shows the chosen calendar', async () => {
    await renderWithCalendar()
    await openCalendarChoice()

    await selectOption('Work, Exchange')

    expect(screen.getByRole('button', { name: 'Calendar for plans, Work' })).toBeVisible()
  })

  it('explains a denied permission', async () => {
    await renderWithCalendar({ permission: 'denied' })

    await openCalendarChoice()

    expect(screen.getByText(/^Sward doesn’t have access to your calendar/)).toBeVisible()
  })

  it('explains that the device has no writable calendar', async () => {
    await renderWithCalendar({ calendars: [] })

    await openCalendarChoice()

    expect(screen.getByText(/^This phone has no calendar/)).toBeVisible()
  })
})
