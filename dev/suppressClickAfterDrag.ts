const MIN_DRAG_DISTANCE = 10

/**
 * On a phone, a swipe cancels the press under it. A browser still sends a click after a mouse
 * drag, which would open the row that was just swiped away.
 */
export function suppressClickAfterDrag(): void {
  let startX = 0
  window.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true })
  window.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard or a screen reader, which has no position.
      const isDrag = event.detail > 0 && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE
      if (isDrag) event.stopPropagation()
    },
    { capture: true },
  )
}
