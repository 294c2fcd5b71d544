import { screen } from '@testing-library/react-native'

import { SERVER_RECIPES } from '../../../dev/seeds/serverRecipes'
import { getButton, getImageSources } from '../../support/queries'
import { TestDevice } from '../../support/TestDevice'
import { advanceTime, loadTopImage, pressControl, pullToRefresh } from '../../support/userActions'
import { BUNDLED_TITLES, listRecipeTitles, SERVER_TITLES } from './recipeTitles'

const DOWNLOAD_MESSAGE = 'Recipes need one connection to download'

async function launchAndOpenRecipes(serverSettings) {
  const device = new TestDevice()
  Object.assign(device.server, serverSettings)
  await device.launchApp()
  await pressControl('Recipes')
  return device
}

describe('cards', () => {
  it('lists every catalog recipe with no download message', async () => {
    await launchAndOpenRecipes()

    expect(listRecipeTitles()).toEqual(SERVER_TITLES)
    expect(screen.queryByText(DOWNLOAD_MESSAGE)).toBeNull()
  })

  it('shows the title, difficulty, style, time range and hydration', async () => {
    await launchAndOpenRecipes()

    expect(getButton(/^Napoletana,/)).toHaveTextContent(
      ['Napoletana', 'Medium', 'Neapolitan', '8–48 h', '62 %'].join(''),
    )
  })

  it('shows the placeholder for an image that has not loaded', async () => {
    await launchAndOpenRecipes()

    expect(getImageSources(getButton(/^Pan Pizza,/))).toEqual([expect.stringContaining('dough-ball')])
  })

  it('loads a root-relative image from the server', async () => {
    await launchAndOpenRecipes()
    const card = getButton(/^Pan Pizza,/)

    await loadTopImage(card)

    expect(getImageSources(card).at(-1)).toBe('https://api.panetto.test/images/pan.webp')
  })

  it('shows the image of a bundled recipe offline', async () => {
    await launchAndOpenRecipes({ networkState: 'offline' })

    expect(getImageSources(getButton(/^Napoletana,/))).toEqual([expect.stringContaining('napoletana')])
  })
})

describe('filters', () => {
  it.each([
    ['Same day (<12 h)', ['Same Day', 'Type 405 Flour', 'After Work']],
    ['Long ferment', ['Napoletana', 'Pan Pizza', 'New York']],
  ])('selects "%s" by recommended rise time', async (filter, expectedTitles) => {
    await launchAndOpenRecipes()

    await pressControl(filter, 'radio')

    // FlashList recycles rows, so their order in the tree is not their order on screen.
    expect(new Set(listRecipeTitles())).toEqual(new Set(expectedTitles))
  })

  it('resets a filter that matches no recipe on "Show all recipes"', async () => {
    await launchAndOpenRecipes({ catalog: { version: 3, recipes: SERVER_RECIPES.slice(0, 1) } })
    await pressControl('Same day (<12 h)', 'radio')
    expect(screen.getByText('No recipes like that yet.')).toBeVisible()

    await pressControl('Show all recipes')

    expect(listRecipeTitles()).toEqual(['Napoletana'])
  })
})

describe('before the first download', () => {
  it('shows the bundled recipes above the loading indicator', async () => {
    await launchAndOpenRecipes({ networkState: 'unresponsive' })

    expect(listRecipeTitles()).toEqual(BUNDLED_TITLES)
    expect(screen.root).toHaveTextContent(/Type 405 Flour.*Looking for more recipes…/)
    expect(screen.queryByText(DOWNLOAD_MESSAGE)).toBeNull()
  })

  it('shows the download message after the 10 s timeout', async () => {
    await launchAndOpenRecipes({ networkState: 'unresponsive' })
    await advanceTime(9000)
    expect(screen.queryByText(DOWNLOAD_MESSAGE)).toBeNull()

    await advanceTime(1000)

    expect(screen.getByText(DOWNLOAD_MESSAGE)).toBeVisible()
  })

  it('shows the download message and Retry above the bundled recipes when offline', async () => {
    await launchAndOpenRecipes({ networkState: 'offline' })

    expect(screen.root).toHaveTextContent(/Recipes need one connection to download.*Retry.*Napoletana/)
    expect(listRecipeTitles()).toEqual(BUNDLED_TITLES)
  })

  it.each([404, 500])('shows the download message after status %i', async status => {
    await launchAndOpenRecipes({ forcedResponse: { status, data: '' } })

    expect(screen.getByText(DOWNLOAD_MESSAGE)).toBeVisible()
  })

  it('downloads the catalog on Retry', async () => {
    const device = await launchAndOpenRecipes({ networkState: 'offline' })
    device.server.networkState = 'online'

    await pressControl('Retry')

    expect(listRecipeTitles()).toEqual(SERVER_TITLES)
    expect(screen.queryByText(DOWNLOAD_MESSAGE)).toBeNull()
  })

  it('keeps the download message when Retry fails', async () => {
    await launchAndOpenRecipes({ networkState: 'offline' })

    await pressControl('Retry')

    expect(screen.getByText(DOWNLOAD_MESSAGE)).toBeVisible()
  })
})

describe('pull to refresh', () => {
  it('shows newly published recipes', async () => {
    const device = await launchAndOpenRecipes({ catalog: { version: 3, recipes: SERVER_RECIPES.slice(0, 4) } })
    device.server.catalog = { version: 4, recipes: SERVER_RECIPES }

    await pullToRefresh()

    expect(listRecipeTitles()).toEqual(SERVER_TITLES)
  })
})
