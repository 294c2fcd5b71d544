import { screen } from '@testing-library/react-native'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { readStoredValue } from '../support/storedState'
import { pressControl, pressControls } from '../support/userActions'

const FAILURE_MESSAGE = 'Your last change isn’t saved'

describe.each([
  ['a Calculator input', 'calcSettings', {}, ['Calculator'], ['More pizzas'], { pizzaCount: 5 }],
  ['a step action', 'activeBake', seedActiveBake(), [], ['Next: Rest'], { currentStep: 1 }],
  [
    'a timer action',
    'timerState',
    seedActiveBake({ stepIndex: STEP.rest, remainingSec: 60 }),
    [],
    ['Pause'],
    { state: 'paused' },
  ],
  ['a preference', 'prefs', {}, ['Settings'], ['°F', 'radio'], { tempUnit: 'F' }],
])('a failed write of %s', (_, key, storageEntries, labels, control, expectedValue) => {
  let device

  beforeEach(async () => {
    device = await launchApp(storageEntries)
    await pressControls(labels)
    device.storageFaults.isFull = true
    await pressControl(...control)
  })

  it('is shown', () => {
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible()
  })

  it('is repeated by Retry, which clears the message', async () => {
    device.storageFaults.reset()

    await pressControl('Retry')

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull()
    expect(await readStoredValue(key)).toMatchObject(expectedValue)
  })
})
