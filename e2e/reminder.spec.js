import { expect } from '@playwright/test'

import { STEP } from '../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../dev/seeds/seeds'
import { advanceClock } from './support/clock'
import { launchApp } from './support/launchApp'
import { getButton, getHeading } from './support/locators'
import { test } from './support/test'
import { pressButtons, pressGuardedButton } from './support/userActions'

const REMINDER_LABEL = 'Dough ready to fold Napoletana: fold'

test.beforeEach(async ({ page }) => {
  await launchApp(page, { storage: seedActiveBake({ stepIndex: STEP.rest }) })
  await pressGuardedButton(page, 'Start timer')
})

test('shows the reminder when the timer expires, and no earlier', async ({ page }) => {
  await advanceClock(page, 25)
  await expect(page.getByRole('timer')).toHaveText('5:00')
  await expect(getButton(page, REMINDER_LABEL)).toBeHidden()

  await advanceClock(page, 5)

  await expect(getButton(page, REMINDER_LABEL)).toBeVisible()
})

test('opens the step of a reminder that is tapped on another screen', async ({ page }) => {
  await pressButtons(page, 'Back', 'Settings')
  await expect(getHeading(page, 'Settings')).toBeVisible()
  await advanceClock(page, 30)

  await pressButtons(page, REMINDER_LABEL)

  await expect(getHeading(page, 'Rest')).toBeInViewport()
  await expect(getButton(page, 'Next: Fold')).toBeVisible()
})
