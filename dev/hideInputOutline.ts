/** Removes the browser's focus outline from text inputs, which a phone does not draw. */
export function hideInputOutline(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>')
}
