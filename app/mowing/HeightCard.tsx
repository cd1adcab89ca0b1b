import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { AccessibilityInfo } from 'react-native'

import { FieldError } from '@/components/form/FieldError'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { formatDate } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import { readDecimal } from '@/domain/fieldSchemas'
import type { Formatter } from '@/domain/formatter'
import { clampHeight, getInitialHeight, stepHeight } from '@/domain/mowHeight'
import type { MowEntry } from '@/domain/records'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { CutGrassDrawing } from './CutGrassDrawing'
import { HeightInput } from './HeightInput'
import type { MowForm } from './useMowForm'

const LABEL = 'Height of cut'

function describePreviousMow(
  previousMow: MowEntry,
  heightIn: number,
  formatter: Formatter,
  today: IsoDate,
): string {
  const dateText = previousMow.date === today ? 'today' : formatDate(previousMow.date, today)
  const previousHeightText = formatter.formatMeasure(previousMow.heightIn, 'height')
  return formatter.formatMeasure(heightIn, 'height') === previousHeightText
    ? `Same as your last mow, ${dateText}`
    : `Your last mow was ${previousHeightText}, ${dateText}`
}

export function HeightCard({
  control,
  previousMow,
}: Pick<MowForm, 'control'> & { previousMow?: MowEntry }): ReactNode {
  const formatter = useFormatter()
  const today = useToday()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'heightIn' })
  const error = fieldState.error?.message
  const heightIn =
    readDecimal(value, formatter, formatter.measures.height) ??
    previousMow?.heightIn ??
    getInitialHeight(formatter.unitSystem)

  function applyStep(direction: 1 | -1): void {
    const nextHeightIn = stepHeight(heightIn, direction, formatter.unitSystem)
    onChange(nextHeightIn)
    AccessibilityInfo.announceForAccessibility(formatter.formatMeasure(nextHeightIn, 'height'))
  }

  return (
    <Card>
      <Text aria-hidden variant="overline" color="textSecondary" align="center">
        {LABEL}
      </Text>
      <Row justify="center" gap="lg">
        <IconButton
          icon={Minus}
          variant="muted"
          accessibilityLabel="Lower the cut"
          onPress={() => applyStep(-1)}
        />
        <HeightInput ref={ref} label={LABEL} value={value} error={error} onChangeText={onChange} />
        <IconButton
          icon={Plus}
          variant="muted"
          accessibilityLabel="Raise the cut"
          onPress={() => applyStep(1)}
        />
      </Row>
      {!!error && <FieldError align="center">{error}</FieldError>}
      <CutGrassDrawing heightIn={clampHeight(heightIn)} />
      <Text variant="caption" color="textSecondary" align="center">
        {previousMow
          ? describePreviousMow(previousMow, heightIn, formatter, today)
          : 'Tap the number to type an exact height'}
      </Text>
    </Card>
  )
}
