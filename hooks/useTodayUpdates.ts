import { useEffect } from 'react'
import { AppState } from 'react-native'

import { getMillisecondsUntilMidnight, toIsoDate } from '@/domain/dates'
import type { AppStore } from '@/store/appStore'

/** Keeps `today` current across midnight and across time spent in the background. */
export function useTodayUpdates(store: AppStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    function updateToday(): void {
      const now = store.services.getCurrentTime()
      store.setState({ today: toIsoDate(now) })
      clearTimeout(timer)
      timer = setTimeout(updateToday, getMillisecondsUntilMidnight(now))
    }

    updateToday()
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateToday()
    })
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [store])
}
