import * as fc from 'fast-check'

import { getProductStock } from '@/domain/inventory'
import { PRODUCT_ID } from '@/test/factories'
import { SyncSimulation } from '@/test/syncSimulation'

const DAY_MS = 24 * 60 * 60 * 1000
const AWAY_DEVICE_INDEX = 2

const ACTION_WEIGHTS = {
  addApplication: 3,
  editApplication: 4,
  deleteApplication: 2,
  addRestock: 1,
  syncOnline: 5,
  disconnectDevice: 2,
  syncWithTimeout: 1,
  truncateFile: 1,
  removeFile: 1,
  restartDevice: 1,
  advanceClock: 2,
}

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    deviceIndex: fc.nat(2),
    targetIndex: fc.nat(20),
    amount: fc.integer({ min: 10, max: 99 }),
  }),
  { minLength: 10, maxLength: 30 },
)

const clockSkewMs = fc.constantFrom(0, 1, -90_000, 3_600_000, -2 * DAY_MS)

const scenarios = fc.record({
  clockSkewsMs: fc.tuple(clockSkewMs, clockSkewMs, clockSkewMs),
  stepsBeforeAbsence: steps,
  stepsDuringAbsence: steps,
  stepsAfterAbsence: steps,
})

async function runSteps(simulation, stepList) {
  for (const step of stepList) await simulation[step.action](step)
}

async function syncDevices(simulation, deviceIndexes) {
  for (const deviceIndex of deviceIndexes) await simulation.syncOnline({ deviceIndex })
}

/** One device is away for 200 days, in which the others delete records and purge the tombstones. */
async function runScenario(scenario) {
  jest.useFakeTimers({ now: new Date('2027-09-11T12:00:00Z') })
  jest.clearAllTimers()
  const simulation = new SyncSimulation()
  await simulation.launchDevices(scenario.clockSkewsMs)
  await runSteps(simulation, scenario.stepsBeforeAbsence)

  simulation.devices[AWAY_DEVICE_INDEX].stop()
  await jest.advanceTimersByTimeAsync(10 * DAY_MS)
  await runSteps(
    simulation,
    scenario.stepsDuringAbsence.map((step) => ({ ...step, deviceIndex: step.deviceIndex % 2 })),
  )
  await jest.advanceTimersByTimeAsync(190 * DAY_MS)
  await syncDevices(simulation, [0, 1, 0])

  await simulation.restartDevice({ deviceIndex: AWAY_DEVICE_INDEX })
  await runSteps(simulation, scenario.stepsAfterAbsence)
  await syncDevices(simulation, [0, 1, 2, 0, 1, 2, 0, 1, 2])
  return simulation
}

function assertAfterScenarios(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => assertOutcome(await runScenario(scenario))),
    { seed: 20_270_911, numRuns: 50 },
  )
}

describe('three devices with offline edits, clock skew, timeouts and damaged files', () => {
  it('converge on identical records', () =>
    assertAfterScenarios(({ devices: [first, second, third] }) => {
      expect(second.listRecords()).toEqual(first.listRecords())
      expect(third.listRecords()).toEqual(first.listRecords())
    }))

  it('lose no record and bring back no deleted one', () =>
    assertAfterScenarios((simulation) => {
      const liveIds = simulation.listApplications(AWAY_DEVICE_INDEX).map(({ id }) => id)
      expect(liveIds.sort()).toEqual(simulation.model.listLiveIds().sort())
    }))

  it('hold the stock of an independent model', () =>
    assertAfterScenarios(({ devices, model }) => {
      for (const { store, findRecord } of devices) {
        const { onHand } = getProductStock(store.getState().database, findRecord(PRODUCT_ID))
        expect(onHand).toBe(model.calculateStock())
      }
    }))
})
