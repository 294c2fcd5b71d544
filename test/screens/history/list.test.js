import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, within } from '@testing-library/react-native'

import { seedHistory } from '../../../dev/seeds/seeds'
import { launchApp } from '../../support/launch'
import { getButton, getHeading, listButtonLabels, queryButton } from '../../support/queries'
import { pressControl, requestBakeDeletion } from '../../support/userActions'

const BAKES = [
  { recipeId: 'pan', daysAgo: 20, isAbandoned: true },
  { recipeId: 'napoletana', daysAgo: 1, rating: 4, inputs: { pizzaCount: 6, ballWeightG: 280 } },
  { recipeId: 'same-day', daysAgo: 3 },
]

async function launchAndOpenHistory(storageEntries) {
  const device = await launchApp(storageEntries)
  await pressControl('History')
  return device
}

function listBakeTitles() {
  return listButtonLabels(/%/).map(label => label.split(',')[0])
}

it('navigates from the empty state to Recipes', async () => {
  await launchAndOpenHistory()
  expect(screen.getByText('No bakes yet.')).toBeVisible()

  await pressControl('Start a bake')

  expect(getHeading('Recipes')).toBeVisible()
})

it('lists the bakes newest first', async () => {
  await launchAndOpenHistory(seedHistory(BAKES))

  expect(listBakeTitles()).toEqual(['Napoletana', 'Same Day', 'Pan Pizza'])
})

it('shows the date, amounts and rating of a bake', async () => {
  await launchAndOpenHistory(seedHistory(BAKES))

  const row = within(getButton(/^Napoletana,/))
  expect(row.getByText(/^Fri,? 8 Jan$/)).toBeVisible()
  expect(row.getByText('6 × 280 g · 62 % · 24 h')).toBeVisible()
  expect(row.getByRole('img', { name: '4 stars' })).toBeVisible()
})

it('marks an abandoned bake', async () => {
  await launchAndOpenHistory(seedHistory(BAKES))

  expect(getButton(/^Pan Pizza,/)).toHaveTextContent(/Abandoned/)
})

describe('deleting', () => {
  let device

  beforeEach(async () => {
    device = await launchAndOpenHistory(seedHistory(BAKES))
    await requestBakeDeletion(/^Same Day,/)
  })

  it('removes only that bake, also after a restart', async () => {
    await pressControl('Delete bake')
    expect(queryButton(/^Same Day,/)).toBeNull()

    await device.restartApp()
    await pressControl('History')

    expect(listBakeTitles()).toEqual(['Napoletana', 'Pan Pizza'])
  })

  it('keeps the bake when the confirmation is cancelled', async () => {
    await pressControl('Cancel')

    expect(getButton(/^Same Day,/)).toBeVisible()
  })

  it('reports a storage failure and keeps the bake', async () => {
    device.storageFaults.unwritableKeyPattern = /^bake:/

    await pressControl('Delete bake')

    expect(screen.getByText('That didn’t work')).toBeVisible()
    expect(getButton(/^Same Day,/)).toBeVisible()
  })
})

it('offers a retry after a failed read', async () => {
  await launchApp(seedHistory(BAKES))
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('multiGet failed'))
  await pressControl('History')

  await pressControl('Try again')

  expect(listBakeTitles()).toHaveLength(3)
})

it('reports a corrupt bake and lists the others', async () => {
  await launchAndOpenHistory({ ...seedHistory(BAKES), 'bake:2026-01-01T00:00:00.000Z:corrupt': '{"id":' })

  expect(screen.getByText('One bake is damaged and can’t be shown.')).toBeVisible()
  expect(listBakeTitles()).toHaveLength(3)
})
