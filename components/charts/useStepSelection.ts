import { useMemo, useState } from 'react'
import type { AccessibilityActionEvent } from 'react-native'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'

import { findNearestStepIndex, type Point } from '@/domain/seasonChart'

/** A drag of this many points decides between selecting steps and scrolling the page. */
const DRAG_THRESHOLD = 8

interface StepSelection {
  selectedIndex: number | null
  gesture: ComposedGesture
  handleAccessibilityAction(event: AccessibilityActionEvent): void
}

/** A tap selects the nearest step or clears it, and a horizontal drag moves the selection. */
export function useStepSelection(steps: readonly Point[]): StepSelection {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)

  const gesture = useMemo(() => {
    const selectStep = ({ x }: Point): void => setSelectedIndex(findNearestStepIndex(steps, x))
    // A vertical drag fails both gestures, which leaves the touch to the scroll view.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(selectStep)
      .onUpdate(selectStep)
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .maxDuration(5000)
      .onStart(({ x }) => {
        const nearestIndex = findNearestStepIndex(steps, x)
        setSelectedIndex((index) => (index === nearestIndex ? null : nearestIndex))
      })
    return Gesture.Race(pan, tap)
  }, [steps])

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const lastIndex = steps.length - 1
    if (nativeEvent.actionName === 'increment') {
      setSelectedIndex(Math.min(lastIndex, (selectedIndex ?? -1) + 1))
    } else if (nativeEvent.actionName === 'decrement') {
      setSelectedIndex(Math.max(0, (selectedIndex ?? steps.length) - 1))
    }
  }

  return { selectedIndex, gesture, handleAccessibilityAction }
}
