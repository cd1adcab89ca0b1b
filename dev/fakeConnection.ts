/** The network conditions of one simulated device. */
export class FakeConnection {
  isSignedIn = true
  /** Makes every request reject, as in airplane mode. */
  shouldFail = false
  /** The duration of each request. */
  delayMs = 0

  async isAvailable(): Promise<boolean> {
    return this.isSignedIn
  }

  protected async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs))
    if (!this.isSignedIn) throw new Error('request failed: isSignedIn is false')
    if (this.shouldFail) throw new Error('request failed: shouldFail is true')
  }
}
