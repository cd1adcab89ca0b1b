import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState, type ReactNode } from 'react'

import { SaveButton } from '@/components/form/SaveButton'
import { useFormSave } from '@/components/form/useFormSave'
import { Button } from '@/components/ui/Button'
import { Column, Row } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useAppStore, useNewRecordId } from '@/hooks/useAppStore'
import { useTheme } from '@/hooks/useTheme'
import { addProperty } from '@/store/propertyActions'

import { OnboardingBanner } from './OnboardingBanner'
import { StatusBarBackground } from './StatusBarBackground'
import type { ScreenProps } from '../navigation/routes'
import { PropertyFields } from '../properties/PropertyFields'
import { usePropertyForm } from '../properties/usePropertyForm'

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const store = useAppStore()
  const { colors } = useTheme()
  const id = useNewRecordId()
  const form = usePropertyForm()
  const [isScrolled, setIsScrolled] = useState(false)
  const { status, submitForm } = useFormSave({
    form,
    async onSave(values) {
      await addProperty(store, { ...values, recordType: 'property', id })
      return { message: 'Lawn added' }
    },
  })

  return (
    <>
      <Screen
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        footer={<SaveButton label="Add lawn" status={status} onPress={submitForm} />}
      >
        <OnboardingBanner />
        <PropertyFields control={form.control} />
        <Column gap="none">
          <Row gap="sm" justify="center">
            <ShieldCheck size={16} color={colors.textSecondary} />
            <Text variant="caption" color="textSecondary">
              No account. No tracking.
            </Text>
          </Row>
          <Button
            variant="text"
            size="small"
            label="I already use Sward"
            onPress={() => navigation.navigate('ExistingData')}
          />
        </Column>
      </Screen>
      {isScrolled && <StatusBarBackground />}
    </>
  )
}
