import type { CalendarPlan } from '@/domain/calendarPlan'
import type { CalendarService, DeviceCalendar } from '@/services/calendar'

type FakeEvent = CalendarPlan & { calendarId: string }

/** Holds events in memory. Remove an entry of `events` to simulate its deletion by the user. */
export class FakeCalendar implements CalendarService {
  readonly events = new Map<string, FakeEvent>()
  calendars: DeviceCalendar[] = [
    { id: 'family', title: 'Family', accountName: 'iCloud', isDefault: false },
    { id: 'home', title: 'Home', accountName: 'iCloud', isDefault: true },
    { id: 'work', title: 'Work', accountName: 'Exchange', isDefault: false },
  ]
  /** A request turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined'
  permissionRequestCount = 0
  /** Makes every method except `requestPermission` reject. */
  shouldFail = false
  private createdEventCount = 0

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1
    if (this.permission === 'undetermined') this.permission = 'granted'
    return this.permission === 'granted'
  }

  async listCalendars(): Promise<DeviceCalendar[]> {
    this.assertAvailable()
    return this.calendars
  }

  async createEvent(plan: CalendarPlan, calendarId: string): Promise<string> {
    this.assertAvailable()
    this.createdEventCount += 1
    const id = `event-${this.createdEventCount}`
    this.events.set(id, { ...plan, calendarId })
    return id
  }

  async updateEvent(id: string, plan: CalendarPlan): Promise<'updated' | 'missing'> {
    this.assertAvailable()
    const event = this.events.get(id)
    if (event?.planId !== plan.planId) return 'missing'
    this.events.set(id, { ...event, ...plan })
    return 'updated'
  }

  async deleteEvent(id: string, planId: string): Promise<void> {
    this.assertAvailable()
    if (this.events.get(id)?.planId === planId) this.events.delete(id)
  }

  listEvents(): FakeEvent[] {
    return [...this.events.values()]
  }

  private assertAvailable(): void {
    if (this.permission !== 'granted')
      throw new Error(`permission must be "granted", received "${this.permission}"`)
    if (this.shouldFail) throw new Error('calendar call failed: shouldFail is true')
  }
}
