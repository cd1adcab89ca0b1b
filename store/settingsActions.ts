import { assertLoaded, type AppStore } from './appStore'
import type { Settings } from './settings'
import { encodeSettings, SETTINGS_KEY } from './storageFormat'

/** Pass a function when the change depends on the current settings. */
export function updateSettings(
  store: AppStore,
  change: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
): Promise<void> {
  return store.enqueueWrite(async () => {
    assertLoaded(store)
    const previous = store.getState().settings
    const settings = { ...previous, ...(typeof change === 'function' ? change(previous) : change) }
    await store.services.storage.setItem(SETTINGS_KEY, encodeSettings(settings))
    store.setState({ settings })
  })
}
