import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod/v3'

import { createEntryDateSchema, noteSchema, type DecimalInput } from '@/domain/fieldSchemas'
import { createHeightSchema, getInitialHeight } from '@/domain/mowHeight'
import { CLIPPINGS, type MowEntry } from '@/domain/records'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

export type MowValues = Pick<MowEntry, 'date' | 'heightIn' | 'clippings' | 'note'>
type MowInput = Omit<MowValues, 'heightIn'> & { heightIn: DecimalInput }
export type MowForm = UseFormReturn<MowInput, unknown, MowValues>

/** Without `editedMow`, the height and clippings start from `previousMow`. */
export function useMowForm(editedMow?: MowEntry, previousMow?: MowEntry): MowForm {
  const formatter = useFormatter()
  const today = useToday()
  const sourceMow = editedMow ?? previousMow
  return useForm({
    resolver: zodResolver(
      z.object({
        date: createEntryDateSchema(today),
        heightIn: createHeightSchema(formatter),
        clippings: z.enum(CLIPPINGS),
        note: noteSchema,
      }),
    ),
    defaultValues: {
      date: editedMow?.date ?? today,
      heightIn: sourceMow?.heightIn ?? getInitialHeight(formatter.unitSystem),
      clippings: sourceMow?.clippings ?? 'mulched',
      note: editedMow?.note ?? '',
    },
  })
}
