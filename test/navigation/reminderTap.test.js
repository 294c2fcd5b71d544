import { STEP } from '../../dev/seeds/napoletanaSteps'
import { MINUTE_MS } from '../support/durations'
import { launchAndStartTimer } from '../support/launch'
import { getButton, getHeading } from '../support/queries'
import { pressControl, pressControls, swipeToStep } from '../support/userActions'

let device
let reminder

beforeEach(async () => {
  device = await launchAndStartTimer(STEP.rest)
  await device.suspendApp(30 * MINUTE_MS)
  reminder = device.reminders.deliveredReminders[0]
})

function tapWhileRunning() {
  return device.tapReminder(reminder)
}

async function tapFromColdStart() {
  await device.killApp()
  await device.tapReminder(reminder)
  await device.launchApp()
}

describe.each([
  ['while the app runs', tapWhileRunning],
  ['from a cold start', tapFromColdStart],
])('%s', (_, tapReminder) => {
  it('opens the reminder’s step, with Home beneath', async () => {
    await pressControls(['Back', 'Settings'])

    await tapReminder()
    expect(getButton('Next: Fold')).toBeVisible()

    await pressControl('Back')
    expect(getButton('Continue')).toBeVisible()
  })

  it('opens the current step if the reminder’s step is passed', async () => {
    await pressControls(['Next: Fold', 'Back'])

    await tapReminder()

    expect(getButton('Next: First rise')).toBeVisible()
  })

  it('opens Home if the bake has ended', async () => {
    await pressControls(['More options', 'Abandon bake', 'Abandon bake', 'Settings'])

    await tapReminder()

    expect(getHeading('Your last bake')).toBeVisible()
  })

  it('opens Home if another bake has replaced the reminder’s', async () => {
    await pressControls(['Back', 'Calculator', 'Start bake with these amounts', 'Abandon and start new'])

    await tapReminder()

    expect(getButton('Continue')).toBeVisible()
  })
})

it('closes an open sheet and returns the pager to the current step', async () => {
  await swipeToStep(STEP.bake)
  await pressControl('Ingredients')

  await tapWhileRunning()

  expect(getButton('Next: Fold')).toBeVisible()
})

it('is not replayed by the next launch', async () => {
  await tapFromColdStart()
  await pressControl('Back')

  await device.restartApp()

  expect(getButton('Continue')).toBeVisible()
})
