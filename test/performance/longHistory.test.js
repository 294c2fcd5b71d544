import { seedLongHistory } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { getHeading, listButtonLabels } from '../support/queries'
import { TestDevice } from '../support/TestDevice'
import { pressControl } from '../support/userActions'
import { countReads } from './storageCalls'

const LONG_HISTORY = seedLongHistory(2000)

it('launches with the same storage reads for 2,000 bakes as for one', async () => {
  const device = await launchApp(seedLongHistory(1))
  const readsForOneBake = countReads()
  await device.killApp()
  jest.clearAllMocks()

  await device.launchApp(LONG_HISTORY)

  expect(getHeading('Your last bake')).toBeVisible()
  expect(countReads()).toEqual(readsForOneBake)
})

it('launches to Home without waiting for an unresponsive server', async () => {
  const device = new TestDevice()
  device.server.networkState = 'unresponsive'

  await device.launchApp(LONG_HISTORY)

  expect(device.server.requests).toMatchObject([{ url: '/catalog.json' }])
  expect(getHeading('Your last bake')).toBeVisible()
})

it('stores 2,000 bakes in under 2 MB', () => {
  const byteCount = Buffer.byteLength(Object.entries(LONG_HISTORY).flat().join(''))

  expect(byteCount).toBeLessThan(2_000_000)
})

it('reads 2,000 bakes for History in one request', async () => {
  await launchApp(LONG_HISTORY)
  jest.clearAllMocks()

  await pressControl('History')

  expect(countReads()).toEqual({ keyListCount: 0, requestCount: 1, valueCount: 2000 })
})

it('renders only the visible rows of 2,000', async () => {
  await launchApp(LONG_HISTORY)

  await pressControl('History')

  // In FlashList's test layout 9 rows are visible, and it draws a few ahead.
  const rowCount = listButtonLabels(/%/).length
  expect(rowCount).toBeGreaterThanOrEqual(9)
  expect(rowCount).toBeLessThanOrEqual(20)
})
