import { i18n } from '../../app/i18n'
import { createReminderMessage } from '../../app/i18n/reminderMessage'
import { NAPOLETANA } from '../support/domainFixtures'

it.each([
  ['en', 'nextStep', 2, 'Time for the next step', 'Napoletana: knead'],
  ['en', 'fold', 4, 'Dough ready to fold', 'Napoletana: fold'],
  ['en', 'ball', 6, 'Dough ready to shape', 'Napoletana: shape the balls'],
  ['en', 'bake', 8, 'Oven time', 'Napoletana: heat the oven'],
  ['en', 'stretch', 9, 'Dough ready to stretch', 'Napoletana: stretch'],
  ['en', 'checkPizza', 11, 'Check your pizza', 'Napoletana: bake'],
  ['en', 'timerIdle', 1, "Your timer hasn't started", 'Napoletana: rest'],
  ['de', 'bake', 8, 'Zeit für den Ofen', 'Napoletana: Ofen vorheizen'],
])('creates the %s message of the stage %s', (language, stage, stepIndex, title, body) => {
  i18n.changeLanguage(language)

  const message = createReminderMessage({ recipe: NAPOLETANA }, { stage, announcedStep: NAPOLETANA.steps[stepIndex] })

  expect(message).toEqual({ title, body })
})
