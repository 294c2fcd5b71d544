import * as timers from '../../app/domain/timer'
import { createActiveBake, START_TIME_MS } from '../support/domainFixtures'

const bake = createActiveBake({ currentStep: 3 })
const idleTimer = timers.createTimer(bake)
const runningTimer = timers.startTimer(idleTimer, START_TIME_MS)
const pausedTimer = timers.pauseTimer(runningTimer, parseTime('09:10:00'))

function parseTime(utcTime) {
  return Date.parse(`2027-01-09T${utcTime}Z`)
}

describe('createTimer', () => {
  it('creates an idle timer with the duration of the current step', () => {
    expect(timers.createTimer(bake)).toMatchObject({ bakeId: 'bake-1', stepIndex: 3, state: 'idle', durationSec: 1800 })
  })

  it('returns null on an untimed step', () => {
    expect(timers.createTimer(createActiveBake())).toBeNull()
  })
})

describe('isTimerOfCurrentStep', () => {
  it.each([
    [true, {}],
    [false, { id: 'bake-2' }],
    [false, { currentStep: 5 }],
    [false, { pizzaIndex: 1 }],
  ])('returns %p after the bake changes by %j', (isCurrent, changes) => {
    expect(timers.isTimerOfCurrentStep(idleTimer, { ...bake, ...changes })).toBe(isCurrent)
  })
})

describe('status and remaining time', () => {
  it.each([
    ['idle', 1800, '12:00:00', idleTimer],
    ['paused', 1200, '12:00:00', pausedTimer],
    ['running', 1200, '09:10:00', runningTimer],
    ['running', 1, '09:29:59.999', runningTimer],
    ['expired', 0, '09:30:00', runningTimer],
    ['expired', 0, '12:00:00', runningTimer],
  ])('is %s with %d s left at %s', (expectedStatus, expectedRemainingSec, time, timer) => {
    expect(timers.getTimerStatus(timer, parseTime(time))).toBe(expectedStatus)
    expect(timers.getRemainingSec(timer, parseTime(time))).toBe(expectedRemainingSec)
  })
})

describe('startTimer', () => {
  it('ends on a whole second', () => {
    expect(timers.startTimer(idleTimer, parseTime('09:00:00.700')).endsAt).toBe('2027-01-09T09:30:00.000Z')
  })

  it('resumes with the time left at the pause', () => {
    const timer = timers.startTimer(pausedTimer, parseTime('11:00:00'))

    expect(timer).toMatchObject({ state: 'running', endsAt: '2027-01-09T11:20:00.000Z', pausedRemainingSec: null })
  })

  it('does not restart a running timer', () => {
    expect(timers.startTimer(runningTimer, parseTime('09:10:00'))).toBe(runningTimer)
  })

  it('ends a 24 h timer started in Berlin on 2027-03-27 at 19:00 on Sunday at 20:00', () => {
    const timer = timers.startTimer({ ...idleTimer, durationSec: 86_400 }, Date.parse('2027-03-27T19:00'))

    expect(new Date(timer.endsAt).toString()).toMatch(/^Sun Mar 28 2027 20:00:00/)
  })
})

describe('pauseTimer', () => {
  it('replaces endsAt and the notification ID with the remaining time', () => {
    const timer = timers.pauseTimer({ ...runningTimer, notificationId: 'bake-1:3' }, parseTime('09:10:00'))

    expect(timer).toMatchObject({ state: 'paused', endsAt: null, pausedRemainingSec: 1200, notificationId: null })
  })

  it.each([
    ['idle', idleTimer],
    ['paused', pausedTimer],
    ['expired', runningTimer],
  ])('does not change a timer that is %s', (_, timer) => {
    expect(timers.pauseTimer(timer, parseTime('09:30:00'))).toBe(timer)
  })
})

describe('extendTimer', () => {
  it('moves the end of a running timer by exactly the extension', () => {
    expect(timers.extendTimer(runningTimer, 5, parseTime('09:10:00.700')).endsAt).toBe('2027-01-09T09:35:00.000Z')
  })

  it('runs an expired timer from the current time', () => {
    expect(timers.extendTimer(runningTimer, 5, parseTime('11:00:00')).endsAt).toBe('2027-01-09T11:05:00.000Z')
  })

  it('keeps a paused timer paused', () => {
    const timer = timers.extendTimer(pausedTimer, 5, parseTime('11:00:00'))

    expect(timer).toMatchObject({ state: 'paused', pausedRemainingSec: 1500 })
  })

  it('does not change an idle timer', () => {
    expect(timers.extendTimer(idleTimer, 5, START_TIME_MS)).toBe(idleTimer)
  })
})

describe('getExtensionOptionsMin', () => {
  it.each([
    [[], 'idle', 'bulk', 5],
    [[5], 'running', 'bulk', 5],
    [[5], 'paused', 'bulk', 5],
    [[5], 'expired', 'rest', 3],
    [[5, 30], 'expired', 'bulk', 5],
    [[5, 30], 'expired', 'proof', 7],
    [[5, 30], 'expired', 'oven heating', 8],
    [[1, 5], 'expired', 'final bake', 11],
  ])('offers %j on the %s %s timer', (expectedOptionsMin, timerStatus, _, currentStep) => {
    expect(timers.getExtensionOptionsMin({ ...bake, currentStep }, timerStatus)).toEqual(expectedOptionsMin)
  })
})
