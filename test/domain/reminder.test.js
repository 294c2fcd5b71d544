import { planReminder } from '../../app/domain/reminder'
import { createActiveBake } from '../support/domainFixtures'

const ENDS_AT = '2027-01-09T12:00:00.000Z'

it.each([
  ['nextStep', 1, 2],
  ['fold', 3, 4],
  ['ball', 5, 6],
  ['bake', 7, 8],
  ['stretch', 8, 9],
  ['checkPizza', 11, 11],
])('plans the stage %s at endsAt of a running timer on step %d', (stage, currentStep, announcedIndex) => {
  const plan = planReminder(createActiveBake({ currentStep }), { state: 'running', endsAt: ENDS_AT })

  expect(plan).toMatchObject({ stage, dueAt: ENDS_AT, announcedStep: { index: announcedIndex } })
})

it('plans the reminder of an idle timer 10 minutes after its step was reached', () => {
  const bake = createActiveBake({ currentStep: 3, stepReachedAt: '2027-01-09T11:00:00.000Z' })

  const plan = planReminder(bake, { state: 'idle' })

  expect(plan).toMatchObject({ stage: 'timerIdle', dueAt: '2027-01-09T11:10:00.000Z', announcedStep: { index: 3 } })
})

it('plans no reminder for an idle timer on the final step', () => {
  expect(planReminder(createActiveBake({ currentStep: 11 }), { state: 'idle' })).toBeNull()
})

it('plans no reminder for a paused timer', () => {
  expect(planReminder(createActiveBake({ currentStep: 3 }), { state: 'paused' })).toBeNull()
})
