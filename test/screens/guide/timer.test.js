import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator } from '../../../dev/seeds/seeds'
import { setLocalization } from '../../fakes/fakeLocalization'
import { HOUR_MS, MINUTE_MS } from '../../support/durations'
import { launchAndOpenCalculator, launchAndStartTimer, launchApp } from '../../support/launch'
import { getButton, listButtonLabels } from '../../support/queries'
import { advanceTime, enterText, openStepList, pressControl, pressControlWithoutDelay } from '../../support/userActions'

const PRIMARY_BUTTON_STYLE = { backgroundColor: '#AD4A29' }

describe('idle', () => {
  it('waits for Start, which is the primary button', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.rest }))

    await advanceTime(5000)

    expect(screen.getByRole('timer')).toHaveTextContent('30:00')
    expect(getButton('Start timer')).toHaveStyle(PRIMARY_BUTTON_STYLE)
    expect(getButton('Next: Fold')).not.toHaveStyle(PRIMARY_BUTTON_STYLE)
  })

  it.each([
    ['8', '1 h 37 min', '4 h 48 min'],
    ['24', '17 h 5 min', '5 h 20 min'],
    ['48', '41 h 5 min', '5 h 20 min'],
  ])('divides a rise time of %s h into %s and %s', async (riseTime, expectedBulk, expectedProof) => {
    await launchAndOpenCalculator(seedCalculator('napoletana'))
    await enterText('Rise time', riseTime)

    await pressControl('Start bake with these amounts')
    await openStepList()

    expect(listButtonLabels(/ rise,/)).toEqual([
      `Step 6: First rise, ${expectedBulk}`,
      `Step 8: Second rise, ${expectedProof}`,
    ])
  })
})

describe('started at 30:00', () => {
  let device

  beforeEach(async () => {
    device = await launchAndStartTimer(STEP.rest)
  })

  it('counts down, with a reminder at its end', async () => {
    await advanceTime(5000)

    expect(screen.getByRole('timer')).toHaveTextContent('29:55')
    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:11:00.000Z' }])
  })

  it('subtracts the time spent in the background', async () => {
    await device.suspendApp(12 * MINUTE_MS)

    expect(screen.getByRole('timer')).toHaveTextContent('18:00')
  })

  it('keeps its remaining time and has no reminder while paused, also across a restart', async () => {
    await advanceTime(5000)

    await pressControl('Pause')
    await device.restartApp({ downtimeMs: HOUR_MS })

    expect(screen.getByRole('timer')).toHaveTextContent('29:55')
    expect(screen.getByText('Paused')).toBeVisible()
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('resumes with the reminder moved by the pause', async () => {
    await pressControl('Pause')
    await device.suspendApp(HOUR_MS)

    await pressControl('Resume')
    await advanceTime(5000)

    expect(screen.getByRole('timer')).toHaveTextContent('29:55')
    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T10:11:00.000Z' }])
  })

  it('adds 5 minutes for each tap on +5 min, and moves the reminder', async () => {
    await pressControlWithoutDelay('+5 min')
    await pressControlWithoutDelay('+5 min')

    expect(screen.getByRole('timer')).toHaveTextContent('40:00')
    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:21:00.000Z' }])
  })

  it('stays paused on +5 min', async () => {
    await pressControl('Pause')

    await pressControl('+5 min')

    expect(screen.getByRole('timer')).toHaveTextContent('35:00')
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('is expired and highlighted after a restart past its end', async () => {
    await device.restartApp({ downtimeMs: 42 * MINUTE_MS })

    const [highlightedCard] = screen
      .getByTestId('pager')
      .queryAll(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor === '#F9E7DF')
    expect(highlightedCard).toHaveTextContent(/^Ready to fold.*12 min ago/)
    expect(getButton('Next: Fold')).toHaveStyle(PRIMARY_BUTTON_STYLE)
  })

  it('runs 5 minutes from the current time on +5 min after expiry', async () => {
    await device.suspendApp(HOUR_MS)

    await pressControl('+5 min')

    expect(screen.getByRole('timer')).toHaveTextContent('5:00')
    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:46:00.000Z' }])
  })
})

describe('extensions', () => {
  it.each([
    ['an expired rest', STEP.rest, -60, ['+5 min']],
    ['a running rise', STEP.bulk, 60, ['+5 min']],
    ['an expired first rise', STEP.bulk, -60, ['+5 min', '+30 min']],
    ['an expired second rise', STEP.proof, -60, ['+5 min', '+30 min']],
    ['the final bake', STEP.bake, -60, ['+1 min', '+5 min']],
  ])('offers the extensions of %s', async (_, stepIndex, remainingSec, expectedLabels) => {
    await launchApp(seedActiveBake({ stepIndex, remainingSec }))

    expect(listButtonLabels(/^\+/)).toEqual(expectedLabels)
  })

  it.each([
    ['+30 min', '30:00', STEP.bulk],
    ['+1 min', '1:00', STEP.bake],
  ])('restarts an expired timer on %s at %s', async (label, expectedCountdown, stepIndex) => {
    await launchApp(seedActiveBake({ stepIndex, remainingSec: -600 }))

    await pressControl(label)

    expect(screen.getByRole('timer')).toHaveTextContent(expectedCountdown)
  })
})

describe('display', () => {
  it('does not wrap at 24 hours, and names the day of the end', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.bulk, inputs: { riseHours: 48 } }))

    await pressControl('Start timer')

    expect(screen.getByRole('timer')).toHaveTextContent('41:05:00')
    expect(screen.getByText(/^Monday, 0?2:46$/)).toBeVisible()
  })

  it.each([
    ['today, 15:01', true],
    ['today, 3:01 pm', false],
  ])('shows the end as "%s" when uses24hourClock is %s', async (expectedText, uses24hourClock) => {
    setLocalization({ uses24hourClock })

    await launchAndStartTimer(STEP.proof)

    expect(screen.getByText(expectedText)).toBeVisible()
  })
})
