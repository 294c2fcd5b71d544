import { expect } from '@playwright/test'

import { advanceClock } from './support/clock'
import { API_URL } from './support/environment'
import { launchApp } from './support/launchApp'
import { getButton, getHeading, getTextField } from './support/locators'
import { test } from './support/test'
import { pressButtons, pressGuardedButton } from './support/userActions'

async function advanceToStep(page, title) {
  await pressGuardedButton(page, `Next: ${title}`)
  await expect(getHeading(page, title)).toBeInViewport({ ratio: 1 })
}

async function runTimer(page, durationMin, expectedAlert, startLabel = 'Start timer') {
  await pressGuardedButton(page, startLabel)
  await advanceClock(page, durationMin - 1)
  await expect(page.getByRole('timer')).toHaveText('1:00')
  await advanceClock(page, 1)
  await expect(page.getByRole('alert')).toHaveText(expectedAlert)
}

test('guides a Napoletana from first launch to a saved, rated bake', async ({ page }) => {
  test.slow()
  await launchApp(page)

  await test.step('calculate the dough', async () => {
    await pressButtons(page, 'Start a bake', /^Napoletana,/, 'Calculate')
    await getTextField(page, 'Hydration').fill('65')
    await getTextField(page, 'Salt').fill('3')
    for (const amount of ['Flour: 595 g', 'Water: 387 g', 'Salt: 17.8 g', 'Fresh yeast: 0.72 g']) {
      await expect(page.getByLabel(amount)).toBeVisible()
    }
    await pressGuardedButton(page, 'Start bake with these amounts')
    await expect(getHeading(page, 'Mix')).toBeVisible()
  })

  await test.step('mix, knead and fold', async () => {
    await advanceToStep(page, 'Rest')
    await runTimer(page, 20, 'Time’s up')
    await advanceToStep(page, 'Knead')
    await advanceToStep(page, 'Rest')
    await runTimer(page, 30, 'Ready to fold')
    await advanceToStep(page, 'Fold')
  })

  await test.step('reload during the first rise', async () => {
    await advanceToStep(page, 'First rise')
    await pressGuardedButton(page, 'Start timer')
    await expect(page.getByRole('timer')).toHaveText('17:05:00')
    await advanceClock(page, 600)
    await page.reload()
    await expect(getHeading(page, 'First rise')).toBeInViewport()
    await expect(page.getByRole('timer')).toHaveText('7:05:00')
    await advanceClock(page, 425)
    await expect(page.getByRole('alert')).toHaveText('Ready to shape')
  })

  await test.step('shape, proof, stretch and top', async () => {
    await advanceToStep(page, 'Shape the balls')
    await advanceToStep(page, 'Second rise')
    await runTimer(page, 320, 'Oven time')
    await advanceToStep(page, 'Heat the oven')
    await runTimer(page, 45, 'Ready to stretch')
    await advanceToStep(page, 'Stretch')
    await advanceToStep(page, 'Top')
  })

  await test.step('bake four pizzas', async () => {
    await advanceToStep(page, 'Bake')
    for (const pizzaNumber of [1, 2, 3, 4]) {
      if (pizzaNumber > 1) await pressGuardedButton(page, 'Next pizza')
      await runTimer(page, 5, 'Check your pizza', `Start timer for pizza ${pizzaNumber}`)
    }
    await expect(getButton(page, 'Next pizza')).toBeHidden()
  })

  await test.step('rate and save the bake', async () => {
    await pressGuardedButton(page, 'Finish bake')
    await page.getByRole('radio', { name: '4 stars' }).click()
    await getTextField(page, 'Note').fill('Light rim, crisp base.')
    await pressButtons(page, 'Save bake')
    await expect(getHeading(page, 'Your last bake')).toBeVisible()
  })

  await test.step('find the bake in History after a reload', async () => {
    await page.reload()
    await pressButtons(page, 'History', /^Napoletana,.*4 stars$/)
    await expect(page.getByText('Light rim, crisp base.')).toBeVisible()
    await expect(page.getByText('595 g')).toBeVisible()
  })
})

test('starts a bake on first launch while the server is unreachable', async ({ page }) => {
  await page.route(`${API_URL}/**`, route => route.abort('connectionrefused'))
  await launchApp(page)
  await pressButtons(page, 'Start a bake')
  await expect(page.getByText('Recipes need one connection to download')).toBeVisible()

  await pressButtons(page, /^Napoletana,/, 'Calculate', 'Start bake with these amounts')

  await expect(getHeading(page, 'Mix')).toBeVisible()
})
