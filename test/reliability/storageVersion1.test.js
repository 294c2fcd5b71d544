import { screen } from '@testing-library/react-native'

import storedValues from '../fixtures/storageVersion1.json'
import { getButton } from '../support/queries'
import { readAllEntries } from '../support/storedState'
import { TestDevice } from '../support/TestDevice'
import { pressControl } from '../support/userActions'

// The fixture is what the first release stores on users' phones. A new storage format needs a migration and its own
// fixture: this one must never be edited or captured again.
const ENTRIES = Object.fromEntries(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]))

let device

beforeEach(() => {
  device = new TestDevice()
  device.reminders.permissionStatus = 'granted'
  device.server.networkState = 'offline'
})

async function launchAndOpen(shortcutName, entries = ENTRIES) {
  await device.launchApp(entries)
  await pressControl('Back')
  await pressControl(shortcutName)
}

it('resumes the active bake in Guide, with its running timer and reminder', async () => {
  await device.launchApp(ENTRIES)

  expect(screen.getByText('Step 2 of 5')).toBeVisible()
  expect(screen.getByRole('timer')).toHaveTextContent('0:45')
  expect(device.reminders.pendingReminders).toMatchObject([{ stepIndex: 1, endsAt: '2027-01-09T08:41:45.000Z' }])
})

it('shows the preferences', async () => {
  await launchAndOpen('Settings')

  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked()
  expect(screen.getByRole('radio', { name: 'Instant dry' })).toBeChecked()
})

it('shows the calculator settings', async () => {
  await launchAndOpen('Calculator')

  expect(screen.getByLabelText('Pizzas')).toHaveDisplayValue('6')
  expect(screen.getByLabelText('Ball weight')).toHaveDisplayValue('280')
  expect(screen.getByLabelText('Room temperature')).toHaveDisplayValue('71')
})

it('lists the abandoned bake', async () => {
  await launchAndOpen('History')

  expect(getButton(/^Napoletana, .*, Abandoned$/)).toBeVisible()
})

it('opens the done bake with its rating and note', async () => {
  await launchAndOpen('History')

  await pressControl(/^Quick Fold, .*, 4 stars$/)

  expect(screen.getByText('Crisp base, pale rim.')).toBeVisible()
})

it('lists the cached recipes while offline', async () => {
  await launchAndOpen('Recipes')

  expect(getButton(/^Quick Fold,/)).toBeVisible()
})

it.each([
  ['truncated JSON', ENTRIES.catalogCache.slice(0, 200)],
  ['of a wrong shape', '{"schemaVersion":1,"version":3,"recipes":[{}]}'],
  ['of an unknown schemaVersion', JSON.stringify({ ...storedValues.catalogCache, schemaVersion: 2 })],
])('lists the bundled recipes and keeps a catalog cache that is %s', async (_, catalogCache) => {
  await launchAndOpen('Recipes', { ...ENTRIES, catalogCache })

  expect(getButton(/^Same Day,/)).toBeVisible()
  expect(await readAllEntries()).toMatchObject({ catalogCache, timerState: ENTRIES.timerState })
})

it('uploads the queued events once online', async () => {
  device.server.networkState = 'online'

  await device.launchApp(ENTRIES)

  expect(device.server.receivedEvents).toHaveLength(8)
  expect(device.server.receivedEvents).toEqual(storedValues.eventQueue.events)
})
