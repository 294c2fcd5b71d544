import * as Haptics from 'expo-haptics'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { launchAndOpenCalculator, launchApp } from '../support/launch'
import { advanceTime, pressControl } from '../support/userActions'

const LIGHT = Haptics.ImpactFeedbackStyle.Light
const SUCCESS = Haptics.NotificationFeedbackType.Success

it('plays a light haptic on a stepper button', async () => {
  await launchAndOpenCalculator()

  await pressControl('More pizzas')

  expect(Haptics.impactAsync.mock.calls).toEqual([[LIGHT]])
})

it.each([
  ['Start timer', {}],
  ['Skip', {}],
  ['Pause', { remainingSec: 60 }],
  ['+5 min', { remainingSec: 60 }],
  ['Resume', { remainingSec: 60, isPaused: true }],
])('plays a light haptic on the timer button "%s"', async (label, timerDescription) => {
  await launchApp(seedActiveBake({ stepIndex: STEP.rest, ...timerDescription }))

  await pressControl(label)

  expect(Haptics.impactAsync.mock.calls).toEqual([[LIGHT]])
})

it('plays one success haptic on expiry', async () => {
  await launchApp(seedActiveBake({ stepIndex: STEP.rest, remainingSec: 2 }))

  await advanceTime(5000)

  expect(Haptics.notificationAsync.mock.calls).toEqual([[SUCCESS]])
})

it('plays a success haptic on finishing', async () => {
  await launchApp(seedActiveBake({ stepIndex: STEP.bake }))
  await pressControl('Finish bake')

  await pressControl('Save bake')

  expect(Haptics.notificationAsync.mock.calls).toEqual([[SUCCESS]])
})
