import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator } from '../../../dev/seeds/seeds'
import { launchAndOpenCalculator, launchApp } from '../../support/launch'
import { getButton, getHeading, queryButton } from '../../support/queries'
import { pressControl, typeText } from '../../support/userActions'

const START_LABEL = 'Start bake with these amounts'

it('opens Guide on Basic dough from generic mode', async () => {
  await launchAndOpenCalculator()

  await pressControl(START_LABEL)

  expect(getHeading('Basic dough')).toBeVisible()
  expect(screen.getByText('Step 1 of 10')).toBeVisible()
  expect(screen.getByLabelText('Flour: 595 g')).toBeVisible()
})

it('commits a field that is still being edited', async () => {
  await launchAndOpenCalculator()
  await typeText('Ball weight', '500')

  await pressControl(START_LABEL)

  expect(screen.getByLabelText('Flour: 952 g')).toBeVisible()
})

it('allows a rise time outside the recipe’s range', async () => {
  await launchAndOpenCalculator(seedCalculator('napoletana', { riseHours: 60 }))

  await pressControl(START_LABEL)

  expect(screen.getByText('Step 1 of 12')).toBeVisible()
})

describe('while another bake is active', () => {
  let device

  beforeEach(async () => {
    device = await launchApp(seedActiveBake({ stepIndex: STEP.rest }))
    await pressControl('Start timer')
    await pressControl('Back')
    await pressControl('Calculator')
    await pressControl(START_LABEL)
  })

  it('resumes that bake with its timer and reminder', async () => {
    await pressControl('Resume Napoletana')

    expect(screen.getByText('Step 4 of 12')).toBeVisible()
    expect(getButton('Pause')).toBeVisible()
    expect(device.reminders.pendingReminders).toHaveLength(1)
  })

  it('replaces that bake and cancels its reminder', async () => {
    await pressControl('Abandon and start new')

    expect(screen.getByText('Step 1 of 10')).toBeVisible()
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('lists the replaced bake in History as abandoned', async () => {
    await pressControl('Abandon and start new')

    await pressControl('Back')
    await pressControl('History')

    expect(getButton(/^Napoletana,/)).toHaveTextContent(/Abandoned/)
  })

  it('stays in the Calculator on Cancel', async () => {
    await pressControl('Cancel')

    expect(queryButton('Resume Napoletana')).toBeNull()
    expect(getButton(START_LABEL)).toBeVisible()
  })
})
