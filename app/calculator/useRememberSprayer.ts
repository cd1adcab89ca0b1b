import { useEffect, useEffectEvent } from 'react'

import { createSprayerSchema } from '@/domain/calculatorInput'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useRunWrite } from '@/hooks/useRunWrite'
import { updateSettings } from '@/store/settingsActions'

import type { CalculatorForm } from './useCalculatorForm'

const DEBOUNCE_MS = 1000

/** Stores a valid carrier and tank size in the settings once the typing pauses. */
export function useRememberSprayer(form: CalculatorForm): void {
  const store = useAppStore()
  const formatter = useFormatter()
  const runWrite = useRunWrite()

  const saveSprayer = useEffectEvent(() => {
    const { data } = createSprayerSchema(formatter).safeParse(form.getValues())
    if (data) void runWrite(updateSettings(store, data))
  })

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = form.subscribe({
      name: ['carrierGalPer1k', 'tankSizeGal'],
      formState: { values: true },
      callback: ({ type }) => {
        if (type !== 'change') return
        clearTimeout(timer)
        timer = setTimeout(saveSprayer, DEBOUNCE_MS)
      },
    })
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [form])
}
