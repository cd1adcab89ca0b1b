import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod/v3'

import { DecimalField } from '@/components/form/DecimalField'
import { FormScreen } from '@/components/form/FormScreen'
import type { SaveResult } from '@/components/form/useFormSave'
import { Card } from '@/components/ui/Card'
import { createDecimalSchema, toDecimalInput } from '@/domain/fieldSchemas'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'
import { setCurrentGoal } from '@/store/limitActions'

import { GoalGuidance } from './GoalGuidance'
import { useSeasonSubtitle } from './useSeasonSubtitle'

export function GoalFormScreen(): ReactNode {
  const store = useAppStore()
  const formatter = useFormatter()
  const property = useSelectedProperty()
  const subtitle = useSeasonSubtitle()
  const runWrite = useRunWrite()
  const showToast = useShowToast()
  const { goalLbPer1k } = useSeasonSummary(useCurrentSeason())

  const measure = formatter.measures.nitrogenRate
  const goalSchema = createDecimalSchema(formatter, {
    measure,
    requiredMessage: 'Enter your goal for the season.',
  })
  const form = useForm({
    resolver: zodResolver(z.object({ nGoalLbPer1k: goalSchema })),
    defaultValues: { nGoalLbPer1k: toDecimalInput(goalLbPer1k) },
  })

  async function saveGoal({ nGoalLbPer1k }: { nGoalLbPer1k: number }): Promise<SaveResult> {
    await setCurrentGoal(store, property, nGoalLbPer1k)
    return { message: 'Goal saved' }
  }

  async function removeGoal(): Promise<boolean> {
    if (!(await runWrite(setCurrentGoal(store, property, null)))) return false
    showToast({
      message: 'Goal removed',
      action: {
        label: 'Undo',
        onPress: () => runWrite(setCurrentGoal(store, property, goalLbPer1k)),
      },
    })
    return true
  }

  return (
    <FormScreen
      title="Nitrogen goal"
      subtitle={subtitle}
      form={form}
      saveLabel="Save goal"
      onSave={saveGoal}
      deleteAction={
        goalLbPer1k === null ? undefined : { label: 'Remove goal', onDelete: removeGoal }
      }
    >
      <Card>
        <DecimalField
          control={form.control}
          name="nGoalLbPer1k"
          label="Season goal"
          measure={measure}
          hint="It carries into next season. Finished seasons keep the goal they had."
          isLarge
        />
      </Card>
      <GoalGuidance />
    </FormScreen>
  )
}
