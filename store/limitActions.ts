import { getGoalEffectiveDate } from '@/domain/goalEffectiveDate'
import { getOwnedRecords } from '@/domain/queries'
import type { Property } from '@/domain/records'
import { getSeasonWindow } from '@/domain/season'

import type { AppStore } from './appStore'
import { setSeasonGoal } from './propertyActions'

/** Sets the goal of the current season and those after it; null removes it. */
export function setCurrentGoal(
  store: AppStore,
  property: Property,
  nGoalLbPer1k: number | null,
): Promise<void> {
  const { database, today } = store.getState()
  const effectiveDate = getGoalEffectiveDate(
    getOwnedRecords(database, 'seasonGoal', property.id),
    getSeasonWindow(today, property.seasonStartMonth),
    today,
  )
  return setSeasonGoal(store, { propertyId: property.id, effectiveDate, nGoalLbPer1k })
}
