import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator, seedHistory } from '../../dev/seeds/seeds'

// Every screen, sheet and dialog, as `[name, storageEntries, labels of the buttons that lead to it]`.
const HISTORY = seedHistory([{ rating: 4 }])
const BAKE_ON_HOME = seedActiveBake({ stepIndex: STEP.rest, isGuideOpen: false })
const RUNNING_TIMER = seedActiveBake({ stepIndex: STEP.bulk, remainingSec: 600 })
const FINAL_STEP = seedActiveBake({ stepIndex: STEP.bake, remainingSec: -1 })

export const SCREENS = [
  ['Home on first launch', {}, []],
  ['Home with an active bake', BAKE_ON_HOME, []],
  ['Home with history', HISTORY, []],
  ['Recipes', {}, ['Recipes']],
  ['Recipe detail', {}, ['Recipes', /^Napoletana,/]],
  ['Calculator', seedCalculator('napoletana'), ['Calculator']],
  ['Guide on the first step', seedActiveBake(), []],
  ['Guide with a running timer', RUNNING_TIMER, []],
  ['Guide with Undo', RUNNING_TIMER, ['Skip']],
  ['Guide on the final step', FINAL_STEP, []],
  ['History', HISTORY, ['History']],
  ['the bake summary', HISTORY, [/^Napoletana,/]],
  ['Settings', {}, ['Settings']],
]

export const OVERLAYS = [
  ['the ingredient sheet', RUNNING_TIMER, ['Ingredients']],
  ['the options sheet', RUNNING_TIMER, ['More options']],
  ['the step list sheet', RUNNING_TIMER, ['More options', 'Show all steps']],
  ['the Finish sheet', FINAL_STEP, ['Finish bake']],
  ['the abandon dialog', RUNNING_TIMER, ['More options', 'Abandon bake']],
  ['the active bake dialog', BAKE_ON_HOME, ['Calculator', 'Start bake with these amounts']],
  ['the delete bake dialog', HISTORY, [/^Napoletana,/, 'Delete']],
  ['the delete-all dialog', {}, ['Settings', 'Delete all my data']],
]
