import { useRef, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { useServices } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'

/** The toast to show after a save, or null when the user backed out and the form stays open. */
export type SaveResult = { message: string } | null

export type SaveStatus = 'idle' | 'saving' | 'invalid' | 'failed'

interface FormSaveOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>
  /** Rejects when the write fails. */
  onSave(values: Output): Promise<SaveResult>
  onSaved?(): void
}

/** Validates and saves. It ignores presses while a save is under way and after one succeeded. */
export function useFormSave<Values extends FieldValues, Output>({
  form,
  onSave,
  onSaved,
}: FormSaveOptions<Values, Output>): { status: SaveStatus; submitForm(): Promise<void> } {
  const { haptics } = useServices()
  const showToast = useShowToast()
  const [status, setStatus] = useState<SaveStatus>('idle')
  const isLocked = useRef(false)

  function unlockWithStatus(nextStatus: SaveStatus): void {
    isLocked.current = false
    setStatus(nextStatus)
  }

  async function saveValues(values: Output): Promise<void> {
    Keyboard.dismiss()
    setStatus('saving')
    const result = await onSave(values)
    if (!result) return unlockWithStatus('idle')
    haptics.notifySuccess()
    showToast(result)
    onSaved?.()
  }

  async function submitForm(): Promise<void> {
    if (isLocked.current) return
    isLocked.current = true
    // A repeated failure must change the status again, so that it is announced again.
    setStatus('idle')
    try {
      await form.handleSubmit(saveValues, () => unlockWithStatus('invalid'))()
    } catch {
      unlockWithStatus('failed')
    }
  }

  return { status, submitForm }
}
