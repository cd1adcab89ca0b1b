export interface Scheduler<Result> {
  /** Resolves with the result of a run that starts no earlier than this call. */
  runNow(): Promise<Result>
  /** Replaces any earlier delayed run. */
  runAfter(delayMs: number): void
  cancelDelayedRun(): void
}

/** Runs `task` one at a time. Requests during a run share one further run. `task` must not reject. */
export function createScheduler<Result>(task: () => Promise<Result>): Scheduler<Result> {
  let lastRun: Promise<unknown> = Promise.resolve()
  let queuedRun: Promise<Result> | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  function cancelDelayedRun(): void {
    clearTimeout(timer)
  }

  function runNow(): Promise<Result> {
    cancelDelayedRun()
    queuedRun ??= lastRun.then(() => {
      queuedRun = undefined
      return task()
    })
    lastRun = queuedRun
    return queuedRun
  }

  function runAfter(delayMs: number): void {
    cancelDelayedRun()
    timer = setTimeout(runNow, delayMs)
  }

  return { runNow, runAfter, cancelDelayedRun }
}
