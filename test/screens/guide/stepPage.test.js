import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedPrefs } from '../../../dev/seeds/seeds'
import { SERVER_RECIPES } from '../../../dev/seeds/serverRecipes'
import { launchApp } from '../../support/launch'
import { getHeading, getImageSources, queryButton } from '../../support/queries'
import { TestDevice } from '../../support/TestDevice'
import { loadTopImage, pressControl, startBake } from '../../support/userActions'

const [NAPOLETANA] = SERVER_RECIPES
const DILUTION_LABEL = 'Too little yeast for your scale?'

describe('content', () => {
  it('shows the instruction, the readiness cue and the progress', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.fold }))

    expect(getHeading('Fold')).toBeVisible()
    expect(screen.getByText(NAPOLETANA.steps[STEP.fold].text)).toBeVisible()
    expect(screen.getByText(`Ready when ${NAPOLETANA.steps[STEP.fold].readinessText}`)).toBeVisible()
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: 'Step 5 of 12' })
    expect(screen.queryByRole('timer')).toBeNull()
  })

  it('opens troubleshooting on request', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.fold }))
    expect(screen.queryByText('Slumps straight away?')).toBeNull()

    await pressControl('Not looking right?')

    expect(screen.getByText('Slumps straight away?')).toBeVisible()
  })

  it('fills in the bake’s pizza count and ball weight', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.ball, inputs: { pizzaCount: 6, ballWeightG: 280 } }))

    expect(screen.getByText(/6 × 280 g/)).toBeVisible()
  })

  it.each([
    ['C', /260 °C/],
    ['F', /500 °F/],
  ])('fills in the oven temperature in °%s', async (tempUnit, expectedText) => {
    await launchApp({ ...seedPrefs({ tempUnit }), ...seedActiveBake({ recipeId: 'new-york', stepIndex: 8 }) })

    expect(screen.getByText(expectedText)).toBeVisible()
  })
})

describe('image', () => {
  it.each([
    ['its illustration', STEP.fold, 'fold'],
    ['the recipe’s image on the bake step', STEP.bake, 'napoletana'],
  ])('is %s', async (_, stepIndex, expectedName) => {
    await launchApp(seedActiveBake({ stepIndex }))

    expect(getImageSources(screen.getByTestId('pager'))).toEqual([expect.stringContaining(expectedName)])
  })

  it('is the step’s own image once that has loaded', async () => {
    const device = new TestDevice()
    device.server.catalog.recipes = [
      { ...NAPOLETANA, steps: [{ ...NAPOLETANA.steps[0], imageUrl: '/images/mix.webp' }] },
    ]
    await device.launchApp()
    await startBake('Napoletana')

    await loadTopImage(screen.getByTestId('pager'))

    expect(getImageSources(screen.getByTestId('pager')).at(-1)).toBe('https://api.panetto.test/images/mix.webp')
  })
})

describe('amounts', () => {
  it('are listed on the first mix step, in the selected yeast type', async () => {
    await launchApp(seedActiveBake({ inputs: { yeastType: 'instant' } }))

    expect(screen.getByLabelText('Tipo 00 flour: 606 g')).toBeVisible()
    expect(screen.getByLabelText('Water: 376 g')).toBeVisible()
    expect(screen.getByLabelText('Salt: 17.0 g')).toBeVisible()
    expect(screen.getByLabelText('Instant dry yeast: 0.24 g')).toBeVisible()
  })

  it('are not repeated on a later mix step', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.knead }))

    expect(screen.queryByLabelText(/^Water/)).toBeNull()
  })
})

describe('small-yeast method', () => {
  it.each([
    { yeastG: 2.2, inputs: { riseHours: 8 }, waterG: 45, portionG: 22, remainingWaterG: 353 },
    { yeastG: 0.73, inputs: {}, waterG: 195, portionG: 29, remainingWaterG: 347 },
    { yeastG: 0.18, inputs: { pizzaCount: 1 }, waterG: 495, portionG: 18, remainingWaterG: 76 },
  ])('measures $yeastG g as $portionG g of 5 g in $waterG g', async ({ inputs, waterG, portionG, remainingWaterG }) => {
    await launchApp(seedActiveBake({ inputs }))

    await pressControl(DILUTION_LABEL)

    expect(screen.getByText(`stir 5 g of your yeast into ${waterG} g`, { exact: false })).toBeVisible()
    expect(screen.getByLabelText(`Yeast water: ${portionG} g`)).toBeVisible()
    expect(screen.getByLabelText(`Plain water: ${remainingWaterG} g`)).toBeVisible()
  })

  it('is not offered from 3 g on', async () => {
    await launchApp(seedActiveBake({ inputs: { pizzaCount: 17 } }))

    expect(screen.getByLabelText('Fresh yeast: 3.1 g')).toBeVisible()
    expect(queryButton(DILUTION_LABEL)).toBeNull()
  })
})
