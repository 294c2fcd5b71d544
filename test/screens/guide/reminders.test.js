import { act } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../../dev/seeds/seeds'
import { setLocalization } from '../../fakes/fakeLocalization'
import { HOUR_MS, MINUTE_MS } from '../../support/durations'
import { launchAndStartTimer } from '../../support/launch'
import { getButton, getHeading } from '../../support/queries'
import { TestDevice } from '../../support/TestDevice'
import { advanceTime, pressControl } from '../../support/userActions'

describe('of a running timer', () => {
  it.each([
    ['Time for the next step', 'Napoletana: knead', STEP.firstRest],
    ['Dough ready to fold', 'Napoletana: fold', STEP.rest],
    ['Dough ready to shape', 'Napoletana: shape the balls', STEP.bulk],
    ['Oven time', 'Napoletana: heat the oven', STEP.proof],
    ['Dough ready to stretch', 'Napoletana: stretch', STEP.oven],
    ['Check your pizza', 'Napoletana: bake', STEP.bake],
  ])('has the title "%s" and the body "%s"', async (title, body, stepIndex) => {
    const device = await launchAndStartTimer(stepIndex)

    expect(device.reminders.pendingReminders).toMatchObject([{ stepIndex, message: { title, body } }])
  })

  it.each([
    ['launch', device => device.restartApp()],
    ['return to the foreground', device => device.suspendApp(MINUTE_MS)],
  ])('is restored on %s after the system has dropped it', async (_, reopenApp) => {
    const device = await launchAndStartTimer(STEP.rest)
    await device.reminders.cancelAll()

    await reopenApp(device)

    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:11:00.000Z' }])
  })

  it('is not cancelled by a launch after expiry', async () => {
    const device = await launchAndStartTimer(STEP.rest)

    await device.restartApp({ downtimeMs: HOUR_MS })

    expect(device.reminders.deliveredReminders).toHaveLength(1)
  })

  it('is dismissed by Next once it is delivered', async () => {
    const device = await launchAndStartTimer(STEP.rest)
    await device.restartApp({ downtimeMs: HOUR_MS })

    await pressControl('Next: Fold')

    expect(device.reminders.deliveredReminders).toEqual([])
  })

  it('changes to German together with the screen', async () => {
    const device = await launchAndStartTimer(STEP.rest)

    await act(() => setLocalization({ languageTag: 'de-DE' }))
    await advanceTime(0)

    expect(getHeading('Ruhen lassen')).toBeVisible()
    expect(getButton('Weiter: Falten')).toBeVisible()
    expect(device.reminders.pendingReminders).toMatchObject([
      {
        endsAt: '2027-01-09T09:11:00.000Z',
        message: { title: 'Der Teig ist bereit zum Falten', body: 'Napoletana: Falten' },
      },
    ])
  })
})

describe('of an idle timer', () => {
  async function reachStep(stepIndex) {
    const device = new TestDevice()
    device.reminders.permissionStatus = 'granted'
    await device.launchApp(seedActiveBake({ stepIndex: stepIndex - 1 }))
    await device.suspendApp(HOUR_MS)
    await pressControl(/^Next/)
    return device
  }

  it('is due 10 minutes after the step was reached, also after a restart', async () => {
    const device = await reachStep(STEP.rest)

    await device.restartApp({ downtimeMs: 5 * MINUTE_MS })

    expect(device.reminders.pendingReminders).toMatchObject([
      { endsAt: '2027-01-09T09:51:00.000Z', message: { title: "Your timer hasn't started" } },
    ])
  })

  it('is replaced on Start', async () => {
    const device = await reachStep(STEP.rest)

    await pressControl('Start timer')

    expect(device.reminders.pendingReminders).toMatchObject([{ message: { title: 'Dough ready to fold' } }])
  })

  it('is not scheduled on the final step', async () => {
    const device = await reachStep(STEP.bake)

    expect(device.reminders.pendingReminders).toEqual([])
  })
})
