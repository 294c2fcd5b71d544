import { getReadyStep, isFirstMixStep } from '../../app/domain/steps'
import { parseSteps } from '../support/domainFixtures'

it.each([
  ['bulk:60 stretch stretch bake:5', 1],
  ['bulk:60 stretch proof:30 stretch bake:5', 3],
  ['mix stretch bake:5', 1],
  ['mix bulk:60 bake:5', 2],
  ['mix', 0],
])('finds the ready step of "%s" at index %d', (stepsText, expectedIndex) => {
  expect(getReadyStep(parseSteps(stepsText)).index).toBe(expectedIndex)
})

it('identifies only the first of several mix steps', () => {
  const steps = parseSteps('rest:5 mix mix')

  expect(steps.map(step => isFirstMixStep(steps, step))).toEqual([false, true, false])
})
