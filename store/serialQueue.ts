/** Runs `task` after every earlier task has settled. A rejection reaches only its own caller. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve()
  return function enqueueTask(task) {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
