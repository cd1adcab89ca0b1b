import { SyncError } from './syncError'

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('sync was aborted: signal.aborted is true')
}

/**
 * Settles as `task` does, but rejects as soon as `controller` is aborted, and aborts it after
 * `timeoutMs`. A native call cannot be cancelled, so `task` must check the signal before it writes.
 */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  controller: AbortController,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>
  return new Promise<Result>((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new SyncError('timeout'))
      controller.abort()
    }, timeoutMs)
    controller.signal.addEventListener('abort', () => reject(new Error('sync was aborted')))
    task(controller.signal).then(resolve, reject)
  }).finally(() => clearTimeout(timer))
}
