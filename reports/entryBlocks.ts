import { groupByMonth, type HistoryEntry, type MonthGroup } from '@/domain/history'

export interface EntryBlock {
  month: MonthGroup
  /** False for the first block of `month`. */
  isContinuation: boolean
  entries: HistoryEntry[]
}

/** About a third of a page, which bounds the space that a page break leaves empty. */
const MAX_BLOCK_LINE_COUNT = 16
const NOTE_CHARACTERS_PER_LINE = 100

function estimateLineCount({ recordType, note }: HistoryEntry): number {
  return (recordType === 'mow' ? 1 : 2) + Math.ceil(note.length / NOTE_CHARACTERS_PER_LINE)
}

/**
 * Splits `entries`, sorted by date, into blocks that each fit on a page. WebKit, which prints on
 * iOS, neither repeats a `thead` nor keeps a `tr` whole, but it does keep a block whole. With one
 * table a block, every page starts with column headers on both platforms.
 */
export function splitIntoBlocks(entries: readonly HistoryEntry[]): EntryBlock[] {
  return groupByMonth(entries).flatMap((month) => {
    let block: EntryBlock = { month, isContinuation: false, entries: [] }
    const blocks = [block]
    let blockLineCount = 0
    for (const entry of month.entries) {
      const lineCount = estimateLineCount(entry)
      if (block.entries.length > 0 && blockLineCount + lineCount > MAX_BLOCK_LINE_COUNT) {
        block = { month, isContinuation: true, entries: [] }
        blocks.push(block)
        blockLineCount = 0
      }
      block.entries.push(entry)
      blockLineCount += lineCount
    }
    return blocks
  })
}
