import type { SaveResult } from '@/components/form/useFormSave'
import { buildApplication, isCapUsageChanged } from '@/domain/applicationDraft'
import { getSeasonBaseline, previewCap } from '@/domain/applicationPreview'
import type { ApplicationValues } from '@/domain/applicationValidation'
import { formatCapUsage } from '@/domain/capText'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useRequestConfirmation } from '@/hooks/useOverlay'
import { saveApplication } from '@/store/applicationActions'

import { CapBar } from './CapBar'
import { describeSeason } from './previewText'
import type { FormPartProps } from './useApplicationForm'

/** Returns the form's `onSave`, which asks before an application takes a product above its cap. */
export function useSaveApplication({
  form,
  target,
}: FormPartProps): (values: ApplicationValues) => Promise<SaveResult> {
  const store = useAppStore()
  const formatter = useFormatter()
  const requestConfirmation = useRequestConfirmation()

  return async function saveValues(values) {
    const { database, today } = store.getState()
    const application = buildApplication(database, values, target)
    const baseline = getSeasonBaseline(database, target, application)
    const capPreview = previewCap(baseline, values.usage)

    if (capPreview?.status === 'exceeded' && isCapUsageChanged(application, target.original)) {
      store.services.haptics.notifyWarning()
      const choice = await requestConfirmation({
        title: 'Over your cap',
        message: `${values.name} would reach ${formatCapUsage(capPreview, formatter)} ${describeSeason(baseline, today)}. The entry will be flagged in History.`,
        detail: <CapBar preview={capPreview} />,
        confirmLabel: 'Log it anyway',
        cancelLabel: 'Change the amount',
        isDestructive: true,
      })
      if (choice !== 'confirmed') return null
      application.exceedsCap = true
    }

    const isDensityEntered = typeof form.getValues('analysis.densityLbPerGal') === 'string'
    await saveApplication(store, application, { isDensityEntered })
    return {
      message:
        application.nLbPer1k === null
          ? 'Saved. Its nitrogen counts once you add the density.'
          : 'Application saved',
    }
  }
}
