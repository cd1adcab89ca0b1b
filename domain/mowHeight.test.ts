import { stepHeight } from './mowHeight'

it.each([
  [3.5, 1, 3.75],
  [3.5, -1, 3.25],
  [3.3, 1, 3.5],
  [3.3, -1, 3.25],
  [1, 1, 1.25],
  [1, -1, 0.875],
  [0.5, -1, 0.375],
])('steps %d in by direction %d to %d in', (heightIn, direction, expectedHeightIn) => {
  expect(stepHeight(heightIn, direction, 'us')).toBe(expectedHeightIn)
})

it.each([
  [88.9, 1, 90],
  [75, -1, 70],
  [25, -1, 24],
  [12, 1, 13],
])('steps %d mm by direction %d to %d mm', (heightMm, direction, expectedHeightMm) => {
  expect(stepHeight(heightMm / 25.4, direction, 'metric') * 25.4).toBeCloseTo(expectedHeightMm)
})

it.each([
  [6, 1, 6],
  [7, -1, 6],
  [0.125, -1, 0.1],
])('clamps a step from %d in by direction %d to %d in', (heightIn, direction, expectedHeightIn) => {
  expect(stepHeight(heightIn, direction, 'us')).toBe(expectedHeightIn)
})
