import { createMow } from '@/test/factories'

import { splitIntoBlocks } from './entryBlocks'

function listBlockSizes(entries) {
  return splitIntoBlocks(entries).map((block) => block.entries.length)
}

it('starts a block for each month', () => {
  const entries = ['2027-05-01', '2027-05-31', '2027-06-01'].map((date) => createMow({ date }))

  expect(listBlockSizes(entries)).toEqual([2, 1])
})

it('continues a long month in further blocks', () => {
  const blocks = splitIntoBlocks(Array.from({ length: 40 }, () => createMow()))

  expect(blocks.map(({ isContinuation, entries }) => [isContinuation, entries.length])).toEqual([
    [false, 16],
    [true, 16],
    [true, 8],
  ])
})

it('gives an entry with a note of the maximum length its own block', () => {
  const entries = [createMow({ note: 'x'.repeat(2000) }), createMow()]

  expect(listBlockSizes(entries)).toEqual([1, 1])
})
