import { z } from 'zod/v3'

import type { Database } from './database'
import { formatDate } from './dateFormat'
import type { DateRange, IsoDate } from './dates'
import type { FieldSchema } from './fieldSchemas'
import { findRecord } from './queries'
import type { Product } from './records'
import { isNitrogenFertilizer } from './remainingNitrogen'
import {
  countRequiredApplications,
  getEarliestLastDate,
  createProposal,
  type ProposalDates,
  type Proposal,
} from './seasonPlanner'

export interface PlannerInput extends ProposalDates {
  productId: string | null
}

export interface PlannerValues extends Proposal {
  product: Product
}

export interface PlannerTarget {
  /** The goal less what is applied and planned. */
  remainingLbPer1k: number
  /** From today to the last day of the season. */
  range: DateRange
}

function getRangeMessage(date: IsoDate, { startDate, endDate }: DateRange): string | null {
  if (date < startDate) return 'Choose today or a later date.'
  return date > endDate ? `This season ends on ${formatDate(endDate, startDate)}.` : null
}

function getIntervalMessage(
  { firstDate, lastDate }: ProposalDates,
  applicationCount: number,
  range: DateRange,
): string | null {
  const earliestLastDate = getEarliestLastDate(firstDate, applicationCount)
  if (lastDate >= earliestLastDate) return null
  const advice =
    earliestLastDate > range.endDate
      ? 'Start earlier.'
      : `Choose ${formatDate(earliestLastDate, range.startDate)} or later.`
  return `Too close together. ${advice}`
}

export function createPlannerSchema(
  database: Database,
  { remainingLbPer1k, range }: PlannerTarget,
): FieldSchema<PlannerValues, PlannerInput> {
  const applicationCount = countRequiredApplications(remainingLbPer1k)
  return z.custom<PlannerInput>().transform((input, context) => {
    const product = findRecord(database, 'product', input.productId)
    const hasFertilizer = product !== undefined && isNitrogenFertilizer(product)
    const messages = {
      productId: hasFertilizer ? null : 'Choose a fertilizer that has nitrogen.',
      firstDate: getRangeMessage(input.firstDate, range),
      // A single application has no last date.
      lastDate:
        applicationCount === 1
          ? null
          : (getRangeMessage(input.lastDate, range) ??
            getIntervalMessage(input, applicationCount, range)),
    }

    for (const [name, message] of Object.entries(messages)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message })
    }
    return hasFertilizer ? { product, ...createProposal(remainingLbPer1k, input) } : z.NEVER
  })
}
