import { screen } from '@testing-library/react-native'

import { seedPrefs } from '../../../dev/seeds/seeds'
import { SERVER_RECIPES } from '../../../dev/seeds/serverRecipes'
import { HOUR_MS } from '../../support/durations'
import { launchApp } from '../../support/launch'
import { getImageSources, listButtonLabels } from '../../support/queries'
import { advanceTime, openRecipe, pressControl } from '../../support/userActions'

const [NAPOLETANA] = SERVER_RECIPES

describe('Napoletana', () => {
  let device

  beforeEach(async () => {
    device = await launchApp()
    await openRecipe('Napoletana')
  })

  it('shows the image, description, equipment and toppings', () => {
    expect(getImageSources(screen.root).at(-1)).toContain('napoletana')
    expect(screen.getByText(NAPOLETANA.description)).toBeVisible()
    expect(screen.getByText(NAPOLETANA.equipment)).toBeVisible()
    expect(screen.getByText(NAPOLETANA.toppings)).toBeVisible()
  })

  it('lists the ingredients in baker’s percentages', () => {
    expect(screen.getByLabelText('Tipo 00 flour: 100 %')).toBeVisible()
    expect(screen.getByLabelText('Water: 62 %')).toBeVisible()
    expect(screen.getByLabelText('Salt: 2.8 %')).toBeVisible()
    expect(screen.getByLabelText('Fresh yeast: 0.12 %')).toBeVisible()
    expect(screen.queryByText('Oil')).toBeNull()
  })

  it('recommends a rise time and temperatures', () => {
    expect(screen.getByLabelText('Rise time: 24 h')).toBeVisible()
    expect(screen.getByLabelText('Room: 20 °C')).toBeVisible()
    expect(screen.getByLabelText('Oven: 275 °C')).toBeVisible()
  })

  it('lists the steps with their durations', () => {
    const labels = listButtonLabels(/^Step/)

    expect(labels).toHaveLength(12)
    expect(labels.slice(3, 6)).toEqual(['Step 4: Rest, 30 min', 'Step 5: Fold', 'Step 6: First rise, 17 h 5 min'])
  })

  it('opens the text of a step with its placeholders filled', async () => {
    await pressControl('Step 7: Shape the balls')

    expect(screen.getByText(/^Weigh out the dough: 4 × 250 g\./)).toBeVisible()
  })

  it('is replaced by a message when a catalog update removes it', async () => {
    device.server.catalog = { version: 4, recipes: SERVER_RECIPES.slice(1) }

    await device.suspendApp(HOUR_MS)
    await advanceTime(100)

    expect(screen.getByText('This recipe is no longer available.')).toBeVisible()
  })
})

it('lists the oil of a recipe that has any', async () => {
  await launchApp()

  await openRecipe('New York')

  expect(screen.getByLabelText('Oil: 3 %')).toBeVisible()
})

it('shows temperatures in the user’s unit', async () => {
  await launchApp(seedPrefs({ tempUnit: 'F' }))

  await openRecipe('New York')

  expect(screen.getByLabelText('Room: 68 °F')).toBeVisible()
  expect(screen.getByLabelText('Oven: 500 °F')).toBeVisible()
})
