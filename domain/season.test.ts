import { execFileSync } from 'node:child_process'

import { getSeasonLabel, getSeasonWindow, listSeasons } from './season'

it.each([
  ['the first day', '2027-09-01', 9, '2027-09-01', '2028-08-31'],
  ['the last day', '2027-08-31', 9, '2026-09-01', '2027-08-31'],
  ['a leap day', '2028-02-29', 3, '2027-03-01', '2028-02-29'],
  ['the end of February in a common year', '2027-02-28', 3, '2026-03-01', '2027-02-28'],
])('returns the season of %s', (_, date, seasonStartMonth, startDate, endDate) => {
  expect(getSeasonWindow(date, seasonStartMonth)).toEqual({ startDate, endDate })
})

it.each([
  [1, '2027'],
  [3, '2027–28'],
])('labels a season with start month %d as %s', (seasonStartMonth, expectedLabel) => {
  expect(getSeasonLabel(getSeasonWindow('2027-09-11', seasonStartMonth))).toBe(expectedLabel)
})

it('lists the current season and each season with a record, newest first', () => {
  const records = [{ date: '2023-05-01' }, { date: '2025-05-01' }, { date: '2025-06-01' }]

  expect(listSeasons(records, 1, '2027-09-11').map(getSeasonLabel)).toEqual([
    '2027',
    '2025',
    '2023',
  ])
})

describe('time zones', () => {
  /** Jest cannot change the time zone of its own process, so a child process computes these. */
  function getSeasonsInTimeZone(timeZone, instants) {
    const script = `
      const { toIsoDate } = require('./dates')
      const { getSeasonWindow } = require('./season')
      const seasons = process.argv.slice(1).map((instant) => getSeasonWindow(toIsoDate(new Date(instant)), 1))
      console.log(JSON.stringify(seasons))`
    const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' }
    const nodeArguments = ['--require', 'tsx/cjs', '--eval', script, ...instants]
    return JSON.parse(execFileSync(process.execPath, nodeArguments, options))
  }

  it.each([
    ['Pacific/Auckland', '+13:00'],
    ['America/Los_Angeles', '-08:00'],
  ])('starts the season at local midnight in %s', (timeZone, utcOffset) => {
    const instants = [`2027-12-31T23:59:59${utcOffset}`, `2028-01-01T00:00:00${utcOffset}`]

    expect(getSeasonsInTimeZone(timeZone, instants)).toEqual([
      { startDate: '2027-01-01', endDate: '2027-12-31' },
      { startDate: '2028-01-01', endDate: '2028-12-31' },
    ])
  })
})
