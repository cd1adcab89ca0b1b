import { execSync } from 'node:child_process'

const LOOKUP_COMMAND =
  'command -v chromium || command -v chromium-browser || command -v google-chrome'

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? execSync(LOOKUP_COMMAND).toString().trim()
}
