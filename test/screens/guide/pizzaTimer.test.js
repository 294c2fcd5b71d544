import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../../dev/seeds/seeds'
import { MINUTE_MS } from '../../support/durations'
import { launchAndStartTimer, launchApp } from '../../support/launch'
import { getButton, listButtonLabels } from '../../support/queries'
import { pressControl } from '../../support/userActions'

it('gives the next pizza a new idle timer, also after a restart', async () => {
  const device = await launchAndStartTimer(STEP.bake)
  await device.suspendApp(5 * MINUTE_MS)

  await pressControl('Next pizza')
  await device.restartApp()

  expect(screen.getByText('Pizza 2 of 4')).toBeVisible()
  expect(screen.getByRole('timer')).toHaveTextContent('5:00')
  expect(getButton('Start timer for pizza 2')).toBeVisible()
})

it('undoes a "Next pizza" that ended a running timer', async () => {
  await launchAndStartTimer(STEP.bake)
  await pressControl('Next pizza')

  await pressControl('Undo')

  expect(screen.getByText('Pizza 1 of 4')).toBeVisible()
  expect(getButton('Pause')).toBeVisible()
})

it.each([
  ['second', 1, ['Finish bake', 'Next pizza']],
  ['last', 3, ['Finish bake']],
])('can finish at the %s of 4 pizzas', async (_, pizzaIndex, expectedLabels) => {
  await launchApp(seedActiveBake({ stepIndex: STEP.bake, pizzaIndex, remainingSec: -1 }))

  expect(listButtonLabels(/^(Finish|Next)/)).toEqual(expectedLabels)
})
