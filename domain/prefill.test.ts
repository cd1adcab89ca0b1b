import { createApplication, PROPERTY_ID } from '@/test/factories'

import { createDatabase } from './database'
import { listRecentApplications } from './prefill'

describe('listRecentApplications', () => {
  it('treats ad hoc names that differ only in case as one product', () => {
    const adHocFields = { productId: null, productName: null }
    const database = createDatabase([
      createApplication({ ...adHocFields, id: 'earlier', adHocName: 'Urea', date: '2027-05-01' }),
      createApplication({ ...adHocFields, id: 'later', adHocName: 'urea', date: '2027-06-01' }),
    ])

    expect(listRecentApplications(database, PROPERTY_ID, 3)).toMatchObject([{ id: 'later' }])
  })
})
