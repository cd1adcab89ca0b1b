import { useNavigation } from '@react-navigation/native'

import { createPlanPrefill } from '@/domain/planPrefill'
import { getDoneApplicationId } from '@/domain/recordIds'
import type { PlannedApplication } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo'
import { useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { setPlanStatus } from '@/store/planActions'

interface PlanActions {
  /** Opens the application form; the plan is done once that form is saved. */
  markDone(): void
  editPlan(): void
  openApplication(): void
  skipPlan(): Promise<void>
  reopenPlan(): Promise<void>
  deletePlan(): Promise<boolean>
}

export function usePlanActions(plan: PlannedApplication): PlanActions {
  const navigation = useNavigation()
  const store = useAppStore()
  const runWrite = useRunWrite()
  const showToast = useShowToast()
  const deleteWithUndo = useDeleteWithUndo()
  const planId = plan.id

  async function reopenPlan(): Promise<void> {
    if (await runWrite(setPlanStatus(store, planId, 'planned')))
      showToast({ message: 'Plan reopened' })
  }

  async function skipPlan(): Promise<void> {
    if (await runWrite(setPlanStatus(store, planId, 'skipped')))
      showToast({ message: 'Plan skipped', action: { label: 'Undo', onPress: reopenPlan } })
  }

  return {
    markDone: () =>
      navigation.navigate('ApplicationForm', { prefill: createPlanPrefill(plan), planId }),
    editPlan: () => navigation.navigate('PlanForm', { planId }),
    openApplication: () =>
      navigation.navigate('ApplicationForm', { applicationId: getDoneApplicationId(planId) }),
    skipPlan,
    reopenPlan,
    deletePlan: () => deleteWithUndo(plan, 'Plan deleted'),
  }
}
