import { expect } from '@playwright/test'

import { seedHistory } from '../dev/seeds/seeds'
import { swipeLeft } from './support/gestures'
import { launchApp } from './support/launchApp'
import { getButton, getHeading, getTextField } from './support/locators'
import { test } from './support/test'
import { pressButtons } from './support/userActions'

const SAME_DAY_INPUTS = {
  pizzaCount: 7,
  ballWeightG: 280,
  hydrationPct: 68,
  saltPct: 2.2,
  roomTempC: 23,
  riseHours: 6.5,
  yeastType: 'instant',
}

test.beforeEach(async ({ page }) => {
  const storage = seedHistory([
    { recipeId: 'napoletana', daysAgo: 1 },
    { recipeId: 'same-day', daysAgo: 2, inputs: SAME_DAY_INPUTS },
  ])
  await launchApp(page, { storage })
  await pressButtons(page, 'History')
})

test('permanently deletes only the swiped bake', async ({ page }) => {
  await swipeLeft(getButton(page, /^Same Day,/))
  await pressButtons(page, 'Delete', 'Delete bake')

  const bakeRows = getButton(page, /%/)
  await expect(bakeRows).toHaveText([/^Napoletana/])
  await page.reload()
  await pressButtons(page, 'History')
  await expect(bakeRows).toHaveText([/^Napoletana/])
})

test('keeps a swiped bake when the deletion is cancelled', async ({ page }) => {
  await swipeLeft(getButton(page, /^Same Day,/))
  await pressButtons(page, 'Delete', 'Cancel')

  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(getButton(page, /^Same Day,/)).toBeEnabled()
})

test('opens the Calculator with the recipe and inputs of a bake on "Bake again"', async ({ page }) => {
  await pressButtons(page, /^Same Day,/, 'Bake again')

  await expect(getHeading(page, 'Same Day')).toBeVisible()
  await expect(getTextField(page, 'Pizzas')).toHaveValue('7')
  await expect(getTextField(page, 'Ball weight')).toHaveValue('280')
  await expect(getTextField(page, 'Hydration')).toHaveValue('68')
  await expect(getTextField(page, 'Salt')).toHaveValue('2.2')
  await expect(getTextField(page, 'Room temperature')).toHaveValue('23')
  await expect(getTextField(page, 'Rise time')).toHaveValue('6.5')
  await expect(page.getByRole('radio', { name: 'Instant dry' })).toBeChecked()
})
