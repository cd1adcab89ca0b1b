export interface GrassOptions {
  width: number
  /** Blades grow upward from this y coordinate. */
  baselineY: number
  minHeight: number
  maxHeight: number
  /** Average distance between blades. */
  spacing: number
  /** The same seed always draws the same grass. */
  seed: number
}

/** Returns an SVG path of curved grass blades. */
export function createGrassPath({
  width,
  baselineY,
  minHeight,
  maxHeight,
  spacing,
  seed,
}: GrassOptions): string {
  let state = seed
  function getRandomRatio(): number {
    state = (state * 48_271 + 11) % 2_147_483_647
    return (state % 1000) / 1000
  }

  let path = ''
  for (let x = -spacing; x < width + spacing; x += spacing * (0.6 + getRandomRatio() * 0.8)) {
    const height = Math.round(minHeight + getRandomRatio() * (maxHeight - minHeight))
    const lean = Math.round((getRandomRatio() - 0.5) * height * 0.45)
    const bladeWidth = Math.round(7 + getRandomRatio() * 4)
    path += `M${Math.round(x)} ${baselineY}q1 ${-height * 0.6} ${lean + bladeWidth / 2} ${-height}`
    path += `q${bladeWidth / 2 - lean - 1} ${height * 0.45} ${bladeWidth / 2 - lean} ${height}z`
  }
  return path
}
