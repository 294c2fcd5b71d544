import { screen } from '@testing-library/react-native'

import { seedHistory, seedPrefs } from '../../../dev/seeds/seeds'
import { SERVER_RECIPES } from '../../../dev/seeds/serverRecipes'
import { getHeading, getHostElements, getInputValues, listButtonLabels } from '../../support/queries'
import { TestDevice } from '../../support/TestDevice'
import { enterText, pressControl, pressControls } from '../../support/userActions'

const INPUTS = {
  pizzaCount: 6,
  ballWeightG: 283,
  hydrationPct: 66.5,
  saltPct: 2.25,
  roomTempC: 22.5,
  riseHours: 12.5,
  yeastType: 'instant',
}
const INPUT_VALUES = {
  pizzas: '6',
  ballWeight: '283',
  hydration: '66.5',
  salt: '2.25',
  roomTemp: '22.5',
  riseTime: '12.5',
}

let device

beforeEach(() => {
  device = new TestDevice()
})

async function launchAndOpenSummary(description) {
  await device.launchApp(seedHistory([description]))
  await pressControl('History')
  await pressControl(/%/)
}

it('shows the inputs, amounts, rating and note', async () => {
  await launchAndOpenSummary({ rating: 4, note: 'More salt' })

  expect(screen.getByLabelText('Pizzas: 4 × 250 g')).toBeVisible()
  expect(screen.getByLabelText('at 20 °C: 24 h')).toBeVisible()
  expect(screen.getByLabelText('Tipo 00 flour: 606 g')).toBeVisible()
  expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible()
  expect(screen.getByText('More salt')).toBeVisible()
})

it('is read-only', async () => {
  await launchAndOpenSummary({ rating: 4, note: 'More salt' })

  expect(listButtonLabels()).toEqual(['Back', 'Delete', 'Bake again'])
  expect(screen.queryByRole('radio')).toBeNull()
  expect(getHostElements('TextInput')).toEqual([])
})

it('deletes the bake after a confirmation, and returns to History', async () => {
  await launchAndOpenSummary({})

  await pressControl('Delete')
  await pressControl('Delete bake')

  expect(screen.getByText('No bakes yet.')).toBeVisible()
})

describe('"Bake again"', () => {
  it('restores the recipe and the exact inputs', async () => {
    await launchAndOpenSummary({ recipeId: 'pan', inputs: INPUTS })

    await pressControl('Bake again')

    expect(getHeading('Pan Pizza')).toBeVisible()
    expect(getInputValues()).toEqual(INPUT_VALUES)
    expect(screen.getByRole('radio', { name: 'Instant dry' })).toBeChecked()
  })

  it('opens generic mode with a notice if the recipe is no longer in the catalog', async () => {
    device.server.catalog.recipes = SERVER_RECIPES.filter(({ id }) => id !== 'pan')
    await launchAndOpenSummary({ recipeId: 'pan', inputs: INPUTS })

    await pressControl('Bake again')

    expect(getHeading('Basic dough')).toBeVisible()
    expect(screen.getByText(/^That recipe is no longer available/)).toBeVisible()
    expect(getInputValues()).toEqual(INPUT_VALUES)
  })

  it('restores 71 °F as 71 °F', async () => {
    await device.launchApp(seedPrefs({ tempUnit: 'F' }))
    await pressControl('Calculator')
    await enterText('Room temperature', '71')
    await pressControls(['Start bake with these amounts', 'More options', 'Abandon bake', 'Abandon bake', 'Calculator'])
    await enterText('Room temperature', '60')

    await pressControls(['Back', /^Basic dough,/, 'Bake again'])

    expect(getInputValues().roomTemp).toBe('71')
  })
})
