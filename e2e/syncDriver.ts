import { readFileSync } from 'node:fs'
import path from 'node:path'

const { records: FIXTURE_RECORDS, ...ENVELOPE } = JSON.parse(
  readFileSync(path.join(__dirname, '../test/fixtures/version1/snapshot.json'), 'utf8'),
)

/** Writes another device's snapshot to the dev cloud, and syncs as on a return to the foreground. */
function receiveRecords(page, records) {
  return page.evaluate(
    (text) => {
      localStorage.setItem(`cloud-1/sward-${crypto.randomUUID()}.json`, text)
      document.dispatchEvent(new Event('visibilitychange'))
    },
    JSON.stringify({ ...ENVELOPE, records }),
  )
}

/** Needs an app without `scenario`. The fixture has `property-1` and its product, `product-1`. */
export const receiveFixture = (page) => receiveRecords(page, FIXTURE_RECORDS)

export const receiveDeletion = (page, id) =>
  receiveRecords(page, [{ id, updatedAt: '2028-01-01T00:00:00.000Z', deleted: true }])
