import { filterByName } from './search'

const ITEMS = [{ name: 'Müller Rasendünger' }, { name: 'O’Brien back yard' }, { name: 'Cesped' }]

it.each([
  ['case', 'BACK', 'O’Brien back yard'],
  ['an accent in the name', 'muller', 'Müller Rasendünger'],
  ['an accent in the query', 'césped', 'Cesped'],
  ['the kind of apostrophe', "o'brien", 'O’Brien back yard'],
  ['word order and spaces', ' yard  brien ', 'O’Brien back yard'],
])('ignores %s', (_description, query, expectedName) => {
  expect(filterByName(ITEMS, query)).toEqual([{ name: expectedName }])
})

it('requires every word', () => {
  expect(filterByName(ITEMS, 'back muller')).toEqual([])
})

it('keeps every item for a blank query', () => {
  expect(filterByName(ITEMS, ' ')).toEqual(ITEMS)
})
