import { estimateReadyTimeMs } from '../../app/domain/readyTime'
import { createActiveBake } from '../support/domainFixtures'

const CURRENT_TIME_MS = Date.parse('2027-01-09T09:00:30Z')

it.each([
  ['the working time of an untimed step', 6, null, '15:15'],
  ['the whole duration of an idle timer', 7, { state: 'idle', durationSec: 19_200 }, '15:05'],
  ['the remainder of a running timer', 7, { state: 'running', endsAt: '2027-01-09T10:00:00Z' }, '10:45'],
  ['the remainder of a paused timer', 7, { state: 'paused', pausedRemainingSec: 600 }, '09:55'],
  ['nothing of an expired timer', 7, { state: 'running', endsAt: '2027-01-09T08:00:00Z' }, '09:45'],
])('adds %s to the later steps', (_, currentStep, timer, expectedUtcTime) => {
  const readyTimeMs = estimateReadyTimeMs(createActiveBake({ currentStep }), timer, CURRENT_TIME_MS)

  expect(readyTimeMs).toBe(Date.parse(`2027-01-09T${expectedUtcTime}Z`))
})

it.each([9, 11])('returns null on step %d, when the dough is ready', currentStep => {
  expect(estimateReadyTimeMs(createActiveBake({ currentStep }), null, CURRENT_TIME_MS)).toBeNull()
})
