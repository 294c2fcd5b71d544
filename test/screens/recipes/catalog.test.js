import { act, screen } from '@testing-library/react-native'

import bundledCatalog from '../../../app/catalog/generated/bundledCatalog.json'
import { SERVER_RECIPES } from '../../../dev/seeds/serverRecipes'
import { setLocalization } from '../../fakes/fakeLocalization'
import { MINIMAL_RECIPE } from '../../support/domainFixtures'
import { DAY_MS } from '../../support/durations'
import { getButton, getHeading, queryButton } from '../../support/queries'
import { TestDevice } from '../../support/TestDevice'
import { advanceTime, openRecipe, pressControl, pullToRefresh, startBake } from '../../support/userActions'
import { BUNDLED_TITLES, listRecipeTitles, SERVER_TITLES } from './recipeTitles'

let device

beforeEach(() => {
  device = new TestDevice()
})

function launchWithCatalog(recipes, version = 3) {
  device.server.catalog = { version, recipes }
  return device.launchApp()
}

describe('cached copy', () => {
  beforeEach(async () => {
    await device.launchApp()
    await pressControl('Recipes')
  })

  describe.each([
    ['a 10 s timeout', { networkState: 'unresponsive' }],
    ['a rejected connection', { networkState: 'offline' }],
    ['status 404', { forcedResponse: { status: 404, data: '{"detail":"Not Found"}' } }],
    ['status 500', { forcedResponse: { status: 500, data: 'Internal Server Error' } }],
    ['HTML with status 200', { forcedResponse: { status: 200, data: '<html>Sign in to Wi-Fi</html>' } }],
    ['truncated JSON', { forcedResponse: { status: 200, data: '{"version":9,"recipes":[{"id":"napo' } }],
  ])('after a refresh that fails with %s', (_, serverSettings) => {
    beforeEach(async () => {
      Object.assign(device.server, serverSettings)
      await pullToRefresh()
      await advanceTime(10_000)
    })

    it('is listed with a notice', () => {
      expect(screen.getByText('Couldn’t check for new recipes')).toBeVisible()
      expect(listRecipeTitles()).toEqual(SERVER_TITLES)
    })

    it('is listed with no notice after a restart 30 days later', async () => {
      await device.restartApp({ downtimeMs: 30 * DAY_MS })
      await pressControl('Recipes')

      expect(listRecipeTitles()).toEqual(SERVER_TITLES)
      expect(queryButton('Retry')).toBeNull()
    })
  })

  it('is listed with no loading indicator while the request is pending', async () => {
    device.server.networkState = 'unresponsive'
    await device.restartApp()

    await pressControl('Recipes')

    expect(listRecipeTitles()).toEqual(SERVER_TITLES)
    expect(screen.queryByText('Looking for more recipes…')).toBeNull()
  })

  it('is kept by a launch that fails to read it', async () => {
    device.server.networkState = 'offline'
    device.storageFaults.unreadableKeyPattern = /catalogCache/
    await device.restartApp()
    device.storageFaults.reset()

    await device.restartApp()
    await pressControl('Recipes')

    expect(listRecipeTitles()).toEqual(SERVER_TITLES)
  })
})

describe('downloaded catalog', () => {
  it.each([
    ['replaces the bundled one at a higher version', 1, ['Downloaded']],
    ['replaces the bundled one at the same version', 0, ['Downloaded']],
    ['is ignored at a lower version', -1, BUNDLED_TITLES],
  ])('%s', async (_, versionOffset, expectedTitles) => {
    await launchWithCatalog([{ ...MINIMAL_RECIPE, title: 'Downloaded' }], bundledCatalog.version + versionOffset)

    await pressControl('Recipes')

    expect(listRecipeTitles()).toEqual(expectedTitles)
  })

  it.each([
    ['an invalid recipe', [{ id: 'invalid', title: 'Invalid' }, MINIMAL_RECIPE]],
    ['an unknown field', [{ ...MINIMAL_RECIPE, fridgeHours: 12 }]],
  ])('loads despite %s', async (_, recipes) => {
    await launchWithCatalog(recipes)

    await pressControl('Recipes')

    expect(listRecipeTitles()).toEqual(['Napoletana'])
  })

  it('changes language offline', async () => {
    await device.launchApp()
    await pressControl('Recipes')
    device.server.networkState = 'offline'

    await act(() => setLocalization({ languageTag: 'de-DE' }))

    expect(screen.getByText('Pfannenpizza')).toBeVisible()
  })
})

describe('recipe with only the required fields', () => {
  it.each([
    [48, '24 h'],
    [12, '12 h'],
  ])('with a maxRiseH of %i h recommends %s at 20 °C', async (maxRiseH, expectedRiseTime) => {
    await launchWithCatalog([{ ...MINIMAL_RECIPE, maxRiseH }])

    await openRecipe('Napoletana')

    expect(screen.getByLabelText(`Rise time: ${expectedRiseTime}`)).toBeVisible()
    expect(screen.getByLabelText('Room: 20 °C')).toBeVisible()
  })

  it('titles a step by its kind', async () => {
    await launchWithCatalog([MINIMAL_RECIPE])

    await startBake('Napoletana')

    expect(getHeading('Mix')).toBeVisible()
    expect(screen.getByText('Mix flour and water.')).toBeVisible()
  })

  it('can be baked to the end', async () => {
    await launchWithCatalog([MINIMAL_RECIPE])
    await startBake('Napoletana')

    await pressControl('Finish bake')
    await pressControl('Save bake')

    expect(getHeading('Your last bake')).toBeVisible()
    expect(getButton(/^Napoletana,/)).toHaveTextContent(/4 × 250 g · 62 % · 24 h/)
  })
})

describe('update during an active bake', () => {
  it('changes nothing in that bake', async () => {
    await device.launchApp()
    await startBake('Napoletana')
    device.server.catalog = { version: 4, recipes: [{ ...MINIMAL_RECIPE, title: 'Updated', defaultHydration: 70 }] }

    await device.restartApp()
    await pressControl('Back')
    await pressControl('Recipes')
    expect(listRecipeTitles()).toEqual(['Updated'])
    await pressControl('Back')
    await pressControl('Continue')

    expect(getHeading('Napoletana')).toBeVisible()
    expect(screen.getByText('Step 1 of 12')).toBeVisible()
    expect(screen.getByText(SERVER_RECIPES[0].steps[0].text)).toBeVisible()
    expect(screen.getByLabelText('Water: 376 g')).toBeVisible()
  })
})
