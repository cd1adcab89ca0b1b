import { useMemo, type ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'

import { createGrassPath, type GrassOptions } from './grassBlades'

interface GrassProps {
  /** Back to front. Pass a constant: a new array draws every blade again. */
  layers: readonly (Omit<GrassOptions, 'width' | 'baselineY'> & { color: string })[]
  width: number
  height: number
}

/** Draws the lowest `height` points of the grass. */
export function Grass({ layers, width, height }: GrassProps): ReactNode {
  const paths = useMemo(
    () =>
      layers.map((layer) => ({
        color: layer.color,
        path: createGrassPath({ ...layer, width, baselineY: height }),
      })),
    [layers, width, height],
  )
  return (
    <Svg width={width} height={height}>
      {paths.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  )
}
