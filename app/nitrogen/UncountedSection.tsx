import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'

import { ApplicationRow } from '@/components/ApplicationRow'
import { AlertRow } from '@/components/ui/AlertRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { describeUncounted } from '@/domain/nitrogenText'
import type { SeasonSummary } from '@/domain/seasonSummary'

import { DensitySheet } from './DensitySheet'

/** Lists the applications that lack a density, with one action that counts them all. */
export function UncountedSection({ summary }: { summary: SeasonSummary }): ReactNode {
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { uncountedApplications } = summary

  return (
    <>
      {uncountedApplications.length > 0 && (
        <>
          <AlertRow
            tone="warning"
            title={describeUncounted(uncountedApplications.length)}
            message="A liquid needs its density"
            action={{ label: 'Add density', onPress: () => setIsSheetOpen(true) }}
          />
          <RowGroup>
            {[...uncountedApplications].reverse().map((application) => (
              <ApplicationRow
                key={application.id}
                application={application}
                value={undefined}
                valueCaption={undefined}
                hasChevron
                onPress={() =>
                  navigation.navigate('ApplicationForm', { applicationId: application.id })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {/* Outlives the list, which a partly failed save can already have emptied. */}
      {isSheetOpen && <DensitySheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
