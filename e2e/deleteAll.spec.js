import { expect } from '@playwright/test'

import { STEP } from '../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator, seedLongHistory } from '../dev/seeds/seeds'
import { advanceClock } from './support/clock'
import { launchApp } from './support/launchApp'
import { getButton, getHeading, getTextField } from './support/locators'
import { test } from './support/test'
import { pressButtons } from './support/userActions'

const FIRST_LAUNCH_HINT = 'Good pizza starts with dough.'

test.beforeEach(async ({ page }) => {
  const storage = {
    ...seedLongHistory(3),
    ...seedCalculator('napoletana', { pizzaCount: 9 }),
    ...seedActiveBake({ stepIndex: STEP.rest, remainingSec: 600, isGuideOpen: false }),
  }
  await launchApp(page, { storage })
  await expect(page.getByRole('timer')).toHaveText('10:00')
  await pressButtons(page, 'Settings', 'Delete all my data', 'Delete everything')
  await expect(getHeading(page, FIRST_LAUNCH_HINT)).toBeVisible()
})

test('restores no bake or calculator input on the launch after delete-all', async ({ page }) => {
  await page.reload()

  await expect(getHeading(page, FIRST_LAUNCH_HINT)).toBeVisible()
  await pressButtons(page, 'History')
  await expect(getHeading(page, 'No bakes yet.')).toBeVisible()
  await pressButtons(page, 'Back', 'Calculator')
  await expect(getTextField(page, 'Pizzas')).toHaveValue('4')
})

test('delivers no reminder after delete-all', async ({ page }) => {
  await advanceClock(page, 10)
  await pressButtons(page, 'History')

  await expect(getButton(page, /^Dough ready to fold/)).toBeHidden()
})
