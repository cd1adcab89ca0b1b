import { nativeStorage } from './storage'

it('returns values in key order, with null for a missing key', async () => {
  await nativeStorage.setItem('first', '1')
  await nativeStorage.setItem('second', '2')

  expect(await nativeStorage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1'])
})

it('removes only the given keys', async () => {
  await nativeStorage.setItem('kept', '1')
  await nativeStorage.setItem('removed', '2')

  await nativeStorage.removeItems(['removed'])

  expect(await nativeStorage.getItems(['kept', 'removed'])).toEqual(['1', null])
})
