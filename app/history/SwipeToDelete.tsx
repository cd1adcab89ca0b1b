import Trash from 'lucide-react-native/icons/trash'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

interface SwipeToDeleteProps {
  /** A change closes the row, because FlashList recycles a row's views for another record. */
  recordId: string
  /** The row closes once this settles, so it returns when the delete fails. */
  onDelete(): Promise<unknown>
  children: ReactNode
}

/** A shorter drag, in points, springs back. */
const DELETE_THRESHOLD = 110

function DeletePanel(): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.panel}>
      <Trash size={18} color={colors.surface} />
      <Text variant="label" color="surface">
        Delete
      </Text>
    </View>
  )
}

export function SwipeToDelete({ recordId, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null)
  useLayoutEffect(() => swipeableRef.current?.reset(), [recordId])

  async function deleteAndClose(): Promise<void> {
    await onDelete()
    swipeableRef.current?.close()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={() => <DeletePanel />}
      onSwipeableOpen={deleteAndClose}
    >
      {children}
    </Swipeable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.danger,
  },
}))
