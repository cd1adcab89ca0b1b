export type SyncFailureReason = 'timeout' | 'cloudRead' | 'cloudWrite' | 'deviceStorage'

export class SyncError extends Error {
  readonly reason: SyncFailureReason

  constructor(reason: SyncFailureReason, cause?: unknown) {
    super(`sync failed with reason "${reason}"`, { cause })
    this.reason = reason
  }
}

/** Rejects with a `SyncError` of `reason` when `operation` rejects. */
export function mapFailure<Result>(
  reason: SyncFailureReason,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((error: unknown) => {
    throw error instanceof SyncError ? error : new SyncError(reason, error)
  })
}
