import { expect } from '@playwright/test'

import { API_URL } from './support/environment'
import { launchApp } from './support/launchApp'
import { getButton } from './support/locators'
import { test } from './support/test'
import { pressButtons } from './support/userActions'

// The app bundle includes the images of the first three.
const EXPECTED_RECIPES = [
  { title: 'Napoletana', imageUrlPart: 'napoletana' },
  { title: 'Same Day', imageUrlPart: 'same-day' },
  { title: 'Type 405 Flour', imageUrlPart: 'type-405' },
  { title: 'After Work', imageUrlPart: `${API_URL}/images/after-work.webp` },
  { title: 'Pan Pizza', imageUrlPart: `${API_URL}/images/pan.webp` },
  { title: 'New York', imageUrlPart: `${API_URL}/images/new-york.webp` },
]

// The list renders only the cards in the viewport.
test.use({ viewport: { width: 390, height: 2200 } })

test('lists the six recipes of the server with loaded images', async ({ page }) => {
  await launchApp(page)

  await pressButtons(page, 'Recipes')

  await expect(getButton(page, /Hydration/)).toHaveCount(6)
  for (const { title, imageUrlPart } of EXPECTED_RECIPES) {
    const image = getButton(page, new RegExp(`^${title},`)).locator(`img[src*="${imageUrlPart}"]`)
    const isImageShown = element => element.naturalWidth > 0 && element.checkVisibility({ opacityProperty: true })
    await expect.poll(() => image.evaluate(isImageShown), `image of ${title}`).toBe(true)
  }
})
