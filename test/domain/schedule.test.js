import { buildSchedule, getOverrunDurationMin, scaleStepDurations } from '../../app/domain/schedule'
import { NAPOLETANA, parseSteps } from '../support/domainFixtures'

describe('scaleStepDurations', () => {
  it.each([
    [8, [20, 30, 97, 288, 45, 5]],
    [24, [20, 30, 1025, 320, 45, 5]],
    [48, [20, 30, 2465, 320, 45, 5]],
  ])('scales the timers of Napoletana at %d h to %j', (riseHours, expectedDurationsMin) => {
    const steps = scaleStepDurations(NAPOLETANA.steps, riseHours)

    expect(steps.flatMap(step => step.durationMin ?? [])).toEqual(expectedDurationsMin)
  })

  it.each([
    ['keeps a proof that fits', 'bulk:5 proof:30 stretch', 'bulk:90 proof:30 stretch'],
    ['caps the proof at 75 %, rounded down', 'rest:1 bulk:5 proof:300 stretch', 'rest:1 bulk:30 proof:89 stretch'],
    ['scales a single bulk step', 'rest:20 bulk:5 stretch', 'rest:20 bulk:100 stretch'],
    ['scales a single proof step', 'rest:20 proof:5 stretch', 'rest:20 proof:100 stretch'],
    ['scales only the last bulk step', 'bulk:20 bulk:5 stretch', 'bulk:20 bulk:100 stretch'],
    [
      'scales a proof between two stretch steps',
      'proof:20 stretch proof:5 stretch',
      'proof:20 stretch proof:100 stretch',
    ],
    ['leaves an untimed bulk step untimed', 'bulk:5 bulk stretch', 'bulk:120 bulk stretch'],
    [
      'ignores timers after the last stretch step',
      'bulk:5 stretch proof:30 bake:5',
      'bulk:120 stretch proof:30 bake:5',
    ],
    ['keeps 10 minutes for the scalable steps', 'rest:115 bulk:60 proof:60 stretch', 'rest:115 bulk:3 proof:7 stretch'],
    ['changes nothing without a scalable step', 'rest:20 stretch', 'rest:20 stretch'],
    ['changes nothing without a stretch step', 'bulk:5 proof:5 bake:5', 'bulk:5 proof:5 bake:5'],
  ])('%s', (_, stepsText, expectedStepsText) => {
    expect(scaleStepDurations(parseSteps(stepsText), 2)).toEqual(parseSteps(expectedStepsText))
  })

  it('scales to a half hour', () => {
    expect(scaleStepDurations(parseSteps('bulk:5 stretch'), 1.5)[0].durationMin).toBe(90)
  })

  it('does not mutate its argument', () => {
    const steps = parseSteps('bulk:5 stretch')

    scaleStepDurations(steps, 2)

    expect(steps[0].durationMin).toBe(5)
  })
})

describe('getOverrunDurationMin', () => {
  it.each([
    [1.5, 105],
    [2, null],
  ])('returns for Napoletana at %d h: %p', (riseHours, expectedDurationMin) => {
    expect(getOverrunDurationMin(NAPOLETANA.steps, riseHours)).toBe(expectedDurationMin)
  })
})

describe('buildSchedule', () => {
  const startTimeMs = Date.parse('2027-01-09T10:00')

  it('lists each step that follows a timer, counting working time', () => {
    const { entries } = buildSchedule(NAPOLETANA.steps, startTimeMs)

    expect(entries).toMatchObject([
      { step: { index: 2 }, startTimeMs: Date.parse('2027-01-09T10:25') },
      { step: { index: 4 }, startTimeMs: Date.parse('2027-01-09T11:10') },
      { step: { index: 6 }, startTimeMs: Date.parse('2027-01-10T04:17') },
      { step: { index: 8 }, startTimeMs: Date.parse('2027-01-10T09:47') },
      { step: { index: 9 }, startTimeMs: Date.parse('2027-01-10T10:32') },
    ])
  })

  it('reports the start of stretching as the ready time', () => {
    expect(buildSchedule(NAPOLETANA.steps, startTimeMs).readyTimeMs).toBe(Date.parse('2027-01-10T10:32'))
  })

  it('names the first of several steps at night', () => {
    expect(buildSchedule(NAPOLETANA.steps, Date.parse('2027-01-09T23:00')).nightEntry.step.index).toBe(2)
  })

  it.each([
    ['21:59', false],
    ['22:00', true],
    ['04:59', true],
    ['05:00', false],
  ])('reports whether a one-hour rise from %s ends at night: %p', (startTime, isAtNight) => {
    const { nightEntry } = buildSchedule(parseSteps('bulk:60 stretch'), Date.parse(`2027-01-09T${startTime}`))

    expect(nightEntry !== null).toBe(isAtNight)
  })
})
