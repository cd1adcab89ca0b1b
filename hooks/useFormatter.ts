import { useMemo } from 'react'

import { createFormatter, type Formatter } from '@/domain/formatter'

import { useAppState, useServices } from './useAppStore'

export function useFormatter(): Formatter {
  const { locale } = useServices()
  const unitSystem = useAppState((state) => state.settings.unitSystem) ?? locale.defaultUnitSystem
  return useMemo(() => createFormatter({ ...locale, unitSystem }), [locale, unitSystem])
}
