import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../../dev/seeds/seeds'
import { launchAndStartTimer, launchApp } from '../../support/launch'
import { getButton, getHeading, listButtonLabels } from '../../support/queries'
import {
  advanceTime,
  openStepList,
  pressControl,
  pressControlWithoutDelay,
  swipeToStep,
} from '../../support/userActions'

describe('leaving a step', () => {
  it.each([
    ['Next: Fold', 'Step 4: Rest, 30 min, done'],
    ['Skip', 'Step 4: Rest, 30 min'],
  ])('by "%s" lists it as "%s"', async (label, expectedRow) => {
    await launchApp(seedActiveBake({ stepIndex: STEP.rest }))

    await pressControl(label)
    await openStepList()

    expect(listButtonLabels(/^Step [45]:/)).toEqual([expectedRow, 'Step 5: Fold, current step'])
  })

  it.each(['Next: Fold', 'Skip'])('by "%s" cancels its reminder', async label => {
    const device = await launchAndStartTimer(STEP.rest)

    await pressControl(label)

    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('is saved at once', async () => {
    const device = await launchApp(seedActiveBake({ stepIndex: STEP.mix }))

    await pressControlWithoutDelay('Next: Rest')
    await device.restartApp()

    expect(screen.getByText('Step 2 of 12')).toBeVisible()
  })
})

describe('a double tap', () => {
  it.each([/^Next/, /^Skip/])('on %s moves one step', async label => {
    await launchApp(seedActiveBake({ stepIndex: STEP.proof }))

    await pressControlWithoutDelay(label)
    await pressControlWithoutDelay(label)

    expect(getHeading('Heat the oven')).toBeVisible()
  })

  it('on Start does not pause the timer', async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.rest }))

    await pressControlWithoutDelay('Start timer')
    await pressControlWithoutDelay('Pause')
    await advanceTime(2000)

    expect(screen.getByRole('timer')).toHaveTextContent('29:58')
  })
})

describe('Undo', () => {
  it.each(['Next: Fold', 'Skip'])('after "%s" restores the step, its timer and its reminder', async label => {
    const device = await launchAndStartTimer(STEP.rest)
    await pressControl(label)
    await advanceTime(10_000)

    await pressControl('Undo')

    expect(screen.getByText('Step 4 of 12')).toBeVisible()
    expect(screen.getByRole('timer')).toHaveTextContent('29:50')
    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:11:00.000Z' }])
  })

  it.each([
    ['is offered after an idle timer', { stepIndex: STEP.rest }, ['Undo']],
    ['is offered after a paused timer', { stepIndex: STEP.rest, remainingSec: 60, isPaused: true }, ['Undo']],
    ['is not offered after an expired timer', { stepIndex: STEP.rest, remainingSec: -1 }, []],
    ['is not offered after an untimed step', { stepIndex: STEP.mix }, []],
  ])('%s', async (_, description, expectedLabels) => {
    await launchApp(seedActiveBake(description))

    await pressControl(/^Next/)

    expect(listButtonLabels('Undo')).toEqual(expectedLabels)
  })
})

describe('swiping', () => {
  it.each([
    ['a later', STEP.bulk, ['To current step']],
    ['an earlier', STEP.firstRest, ['Go back to this step', 'To current step']],
  ])('to %s page offers no timer or Next', async (_, stepIndex, expectedLabels) => {
    await launchAndStartTimer(STEP.rest)

    await swipeToStep(stepIndex)

    expect(listButtonLabels(/step$|^(Next|Start|Pause|Skip)/)).toEqual(expectedLabels)
  })

  it('changes neither the current step nor its timer', async () => {
    const device = await launchAndStartTimer(STEP.rest)
    await swipeToStep(STEP.fold)
    expect(getHeading('Fold')).toBeVisible()
    await advanceTime(5000)

    await pressControl('To current step')

    expect(screen.getByText('Step 4 of 12')).toBeVisible()
    expect(screen.getByRole('timer')).toHaveTextContent('29:55')
    expect(device.reminders.pendingReminders).toMatchObject([{ stepIndex: 3 }])
  })
})

describe('"Go back to this step"', () => {
  beforeEach(async () => {
    await launchAndStartTimer(STEP.rest)
    await swipeToStep(STEP.firstRest)
    await pressControl('Go back to this step')
  })

  it('leaves the step’s timer idle', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('20:00')
    expect(getButton('Start timer')).toBeVisible()
  })

  it('clears the done marks from that step on', async () => {
    await openStepList()

    expect(listButtonLabels(/, done/)).toEqual(['Step 1: Mix, done'])
  })

  it('can be undone', async () => {
    await pressControl('Undo')

    expect(screen.getByText('Step 4 of 12')).toBeVisible()
    expect(getButton('Pause')).toBeVisible()
  })
})
