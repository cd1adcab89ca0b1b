import type { IsoDate } from '@/domain/dates'

export interface CalendarPlan {
  planId: string
  title: string
  date: IsoDate
  reminder: boolean
}

export interface CalendarService {
  requestPermission(): Promise<boolean>
  listCalendars(): Promise<{ id: string; title: string }[]>
  createEvent(plan: CalendarPlan): Promise<string>
  updateEvent(id: string, plan: CalendarPlan): Promise<void>
  deleteEvent(id: string): Promise<void>
}
