import { screen } from '@testing-library/react-native'

import { seedActiveBake, seedPrefs } from '../../../dev/seeds/seeds'
import { launchAndOpenCalculator, launchApp } from '../../support/launch'
import { getHeading, getInputValues } from '../../support/queries'
import {
  advanceTime,
  dragSlider,
  enterText,
  openRecipe,
  pressControl,
  pressControlWithoutDelay,
  releaseSlider,
  typeText,
} from '../../support/userActions'

async function restartAndOpenCalculator(device) {
  await device.restartApp()
  await pressControl('Calculator')
}

it('keeps the recipe, a stepper value, the yeast type and a focused field after a force-quit', async () => {
  const device = await launchApp()
  await openRecipe('Pan Pizza')
  await pressControl('Calculate')
  await pressControlWithoutDelay('More pizzas')
  await pressControlWithoutDelay('Active dry', 'radio')
  await typeText('Salt', '2.2')

  await restartAndOpenCalculator(device)

  expect(getHeading('Pan Pizza')).toBeVisible()
  expect(getInputValues()).toMatchObject({ pizzas: '5', ballWeight: '350', salt: '2.2' })
  expect(screen.getByRole('radio', { name: 'Active dry' })).toBeChecked()
})

it.each([
  ['on release', () => releaseSlider('Hydration slider')],
  ['when the app leaves the foreground', device => device.setAppState('background')],
  ['after the debounce delay', () => advanceTime(1000)],
])('saves a drag %s', async (_, endDrag) => {
  const device = await launchAndOpenCalculator()
  await dragSlider('Hydration slider', 72)

  await endDrag(device)
  await restartAndOpenCalculator(device)

  expect(getInputValues().hydration).toBe('72')
})

it('keeps 71 °F through ten unit switches and a restart', async () => {
  const device = await launchAndOpenCalculator(seedPrefs({ tempUnit: 'F' }))
  await enterText('Room temperature', '71')

  for (let switchIndex = 0; switchIndex < 10; switchIndex += 1) {
    await pressControl('Back')
    await pressControl('Settings')
    await pressControl(switchIndex % 2 === 0 ? '°C' : '°F', 'radio')
    await pressControl('Back')
    await pressControl('Calculator')
  }
  await restartAndOpenCalculator(device)

  expect(getInputValues().roomTemp).toBe('71')
})

it('leaves the amounts of the active bake unchanged', async () => {
  await launchAndOpenCalculator(seedActiveBake({ isGuideOpen: false }))

  await enterText('Pizzas', '10')
  await pressControl('Back')
  await pressControl('Continue')

  expect(screen.getByLabelText('Water: 376 g')).toBeVisible()
})
