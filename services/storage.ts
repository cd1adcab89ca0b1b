export interface KeyValueStorage {
  /** Resolves with one value per key, in order; null for a missing key. Rejects on a failed read. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>
  setItem(key: string, value: string): Promise<void>
  removeItems(keys: readonly string[]): Promise<void>
  getAllKeys(): Promise<readonly string[]>
}
