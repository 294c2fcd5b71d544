import { screen } from '@testing-library/react-native'

import { seedActiveBake } from '../../../dev/seeds/seeds'
import { launchApp } from '../../support/launch'
import { getButton, getHeading, listButtonLabels } from '../../support/queries'
import { openStepList, pressControl } from '../../support/userActions'

beforeEach(() => launchApp(seedActiveBake({ recipeId: 'same-day', stepIndex: 3 })))

it('summarizes the inputs and amounts in the ingredient sheet', async () => {
  await pressControl('Ingredients')

  expect(screen.getByText('4 × 250 g · 65 % hydration · 8 h at 20 °C')).toBeVisible()
  expect(screen.getByLabelText('Pizza flour: 589 g')).toBeVisible()
  expect(screen.getByLabelText('Oil: 11.8 g')).toBeVisible()
  expect(screen.getByLabelText('Fresh yeast: 2.1 g')).toBeVisible()
})

it('hides the step from screen readers behind an open sheet', async () => {
  await pressControl('Ingredients')

  expect(listButtonLabels()).toEqual(['Close'])
})

it('returns to the step on Close', async () => {
  await pressControl('Ingredients')

  await pressControl('Close')

  expect(getButton('Start timer')).toBeVisible()
})

it('shows a step from the step list without making it current', async () => {
  await openStepList()

  await pressControl('Step 12: Stretch')

  expect(getHeading('Stretch')).toBeVisible()
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: 'Step 4 of 14' })
})
