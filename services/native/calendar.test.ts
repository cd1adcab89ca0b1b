import { runInThisContext } from 'node:vm'

import { Platform } from 'react-native'

import { createNativeCalendar } from './calendar'

// Only the native module is replaced, so the library's own JavaScript runs.
const mockModule = {
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventByIdAsync: jest.fn(),
  saveEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
}
jest.mock('../../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({
  __esModule: true,
  get default() {
    return mockModule
  },
}))

const PLAN = {
  planId: 'plan-1',
  title: 'Apply Urea · Front',
  description: '1.00 lb N per 1,000',
  date: '2027-09-18',
  reminder: true,
}
const PLAN_NOTES = '1.00 lb N per 1,000\n\n[Sward plan plan-1]'
const MISSING_EVENT_CODE = Platform.select({
  ios: 'ERR_EVENT_NOT_FOUND',
  android: 'E_EVENT_NOT_FOUND',
})
const PERMISSION_CODE = Platform.select({
  ios: 'ERR_MISSION_PERMISSIONS',
  android: 'E_MISSING_PERMISSIONS',
})

const calendar = createNativeCalendar()

const createCodedError = (code) => Object.assign(new Error(code), { code })
const getSavedEvent = () => mockModule.saveEventAsync.mock.lastCall[0]

function createCalendarRow(id, overrides = {}) {
  return {
    id,
    title: `Title ${id}`,
    source: { name: 'Account' },
    allowsModifications: true,
    ...overrides,
  }
}

beforeEach(() => {
  for (const method of Object.values(mockModule)) method.mockReset()
  mockModule.getEventByIdAsync.mockResolvedValue({ id: '7', notes: PLAN_NOTES })
  mockModule.getCalendarsAsync.mockResolvedValue([])
  mockModule.getDefaultCalendarAsync.mockRejectedValue(
    createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND'),
  )
})

describe('requestPermission', () => {
  it.each([true, false])('resolves with %s as the system answers', async (granted) => {
    mockModule.requestCalendarPermissionsAsync.mockResolvedValue({ granted })

    expect(await calendar.requestPermission()).toBe(granted)
  })
})

describe('listCalendars', () => {
  it('asks for event calendars only, which needs no reminders permission', async () => {
    await calendar.listCalendars()

    expect(mockModule.getCalendarsAsync).toHaveBeenCalledWith('event')
  })

  it('leaves out read-only calendars', async () => {
    mockModule.getCalendarsAsync.mockResolvedValue([
      createCalendarRow('1', { allowsModifications: false }),
      createCalendarRow('2'),
    ])

    expect(await calendar.listCalendars()).toEqual([
      { id: '2', title: 'Title 2', accountName: 'Account', isDefault: false },
    ])
  })

  it('marks the default calendar on iOS and the primary calendar on Android', async () => {
    mockModule.getCalendarsAsync.mockResolvedValue([
      createCalendarRow('other'),
      createCalendarRow('default'),
      createCalendarRow('primary', { isPrimary: true }),
    ])
    mockModule.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' })

    const calendars = await calendar.listCalendars()

    expect(calendars.filter(({ isDefault }) => isDefault).map(({ id }) => id)).toEqual([
      Platform.select({ ios: 'default', android: 'primary' }),
    ])
  })

  it('calls getDefaultCalendarAsync on iOS only', async () => {
    await calendar.listCalendars()

    expect(mockModule.getDefaultCalendarAsync).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 0 }),
    )
  })

  it('resolves with an empty list on a device without calendars', async () => {
    expect(await calendar.listCalendars()).toEqual([])
  })
})

describe('createEvent', () => {
  it('resolves with the id of the new event', async () => {
    mockModule.saveEventAsync.mockResolvedValue('7')

    expect(await calendar.createEvent(PLAN, '2')).toBe('7')
  })

  it('writes an all-day event with the plan id in its notes', async () => {
    await calendar.createEvent(PLAN, '2')

    expect(getSavedEvent()).toMatchObject({
      calendarId: '2',
      title: 'Apply Urea · Front',
      notes: PLAN_NOTES,
      allDay: true,
    })
  })

  it('sets an alarm 360 minutes before the date for a reminder', async () => {
    await calendar.createEvent(PLAN, '2')

    expect(getSavedEvent().alarms).toEqual([{ relativeOffset: -360, method: 'alert' }])
  })

  it('sets no alarm without a reminder', async () => {
    await calendar.createEvent({ ...PLAN, reminder: false }, '2')

    expect(getSavedEvent().alarms).toEqual([])
  })
})

// Daylight saving time ends in New York on 2027-11-07, which has 25 hours.
describe.each`
  timeZone                 | date            | localStart                    | localEnd                      | nextDate
  ${'Pacific/Auckland'}    | ${'2027-09-18'} | ${'2027-09-17T12:00:00.000Z'} | ${'2027-09-18T11:59:59.000Z'} | ${'2027-09-19'}
  ${'America/Los_Angeles'} | ${'2027-09-18'} | ${'2027-09-18T07:00:00.000Z'} | ${'2027-09-19T06:59:59.000Z'} | ${'2027-09-19'}
  ${'America/New_York'}    | ${'2027-11-07'} | ${'2027-11-07T04:00:00.000Z'} | ${'2027-11-08T04:59:59.000Z'} | ${'2027-11-08'}
`('in the time zone $timeZone', ({ timeZone, date, localStart, localEnd, nextDate }) => {
  // A Jest module gets a copy of `process.env`; only the real one changes the time zone.
  const { env } = runInThisContext('process')
  const originalTimeZone = env.TZ
  beforeAll(() => {
    env.TZ = timeZone
  })
  afterAll(() => {
    if (originalTimeZone === undefined) delete env.TZ
    else env.TZ = originalTimeZone
  })

  it('spans the local date on iOS and the UTC date on Android', async () => {
    await calendar.createEvent({ ...PLAN, date }, '2')

    const event = getSavedEvent()
    expect([event.startDate, event.endDate, event.timeZone]).toEqual(
      Platform.select({
        ios: [localStart, localEnd, undefined],
        android: [`${date}T00:00:00.000Z`, `${nextDate}T00:00:00.000Z`, 'UTC'],
      }),
    )
  })
})

describe('updateEvent', () => {
  it('sends every field that createEvent sends, except the calendar', async () => {
    await calendar.createEvent(PLAN, '2')
    const createdEvent = getSavedEvent()

    const result = await calendar.updateEvent('7', PLAN)

    expect(result).toBe('updated')
    expect(getSavedEvent()).toEqual({ ...createdEvent, calendarId: undefined, id: '7' })
  })

  it('resolves with "missing" for an unknown id', async () => {
    mockModule.getEventByIdAsync.mockRejectedValue(createCodedError(MISSING_EVENT_CODE))

    expect(await calendar.updateEvent('7', PLAN)).toBe('missing')
  })

  it('rejects on a permission error', async () => {
    mockModule.getEventByIdAsync.mockRejectedValue(createCodedError(PERMISSION_CODE))

    await expect(calendar.updateEvent('7', PLAN)).rejects.toThrow(PERMISSION_CODE)
  })
})

describe('deleteEvent', () => {
  it('deletes the event of the plan', async () => {
    await calendar.deleteEvent('7', 'plan-1')

    expect(mockModule.deleteEventAsync).toHaveBeenCalledWith({ id: '7' }, { futureEvents: false })
  })

  it('resolves without a delete for an unknown id', async () => {
    mockModule.getEventByIdAsync.mockRejectedValue(createCodedError(MISSING_EVENT_CODE))

    await calendar.deleteEvent('7', 'plan-1')

    expect(mockModule.deleteEventAsync).not.toHaveBeenCalled()
  })

  it('rejects on a permission error', async () => {
    mockModule.getEventByIdAsync.mockRejectedValue(createCodedError(PERMISSION_CODE))

    await expect(calendar.deleteEvent('7', 'plan-1')).rejects.toThrow(PERMISSION_CODE)
  })
})

describe.each([
  ['an unrelated appointment', 'Dentist, bring the insurance card'],
  ['an appointment without notes', null],
  ['the event of a plan with a longer id', '[Sward plan plan-10]'],
])('when the id names %s', (_description, notes) => {
  beforeEach(() => {
    mockModule.getEventByIdAsync.mockResolvedValue({ id: '7', notes })
  })

  it('reports the event as missing and does not update it', async () => {
    expect(await calendar.updateEvent('7', PLAN)).toBe('missing')
    expect(mockModule.saveEventAsync).not.toHaveBeenCalled()
  })

  it('does not delete it', async () => {
    await calendar.deleteEvent('7', 'plan-1')

    expect(mockModule.deleteEventAsync).not.toHaveBeenCalled()
  })
})
