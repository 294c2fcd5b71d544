import { STEP } from '../seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator, seedHistory, seedPrefs } from '../seeds/seeds'
import { SERVER_RECIPES } from '../seeds/serverRecipes'
import {
  failStorage,
  failStorageMethod,
  openRow,
  openStep,
  pressButton,
  scrollToText,
  selectOption,
  swipeRow,
  typeValue,
} from './sceneSteps'

const LONGEST_NOTE = 'The rim was light and spotted, but the centre stayed a little wet under the cheese. '
  .repeat(7)
  .slice(0, 500)
const LARGEST_INPUTS = { pizzaCount: 20, ballWeightG: 400, hydrationPct: 62.5, saltPct: 3.5, riseHours: 10.5 }
const RISING = { stepIndex: STEP.bulk, remainingSec: 11_922 }
const LONGEST_RISE = { stepIndex: STEP.bulk, inputs: { riseHours: 48 }, remainingSec: 147_900 }
const REST_EXPIRED = { stepIndex: STEP.rest, remainingSec: -240 }
const HISTORY = seedHistory([
  { daysAgo: 0, rating: 5, note: 'Best rim so far. Stone one shelf higher next time.' },
  { recipeId: 'same-day', inputs: { ballWeightG: 260, riseHours: 6 }, daysAgo: 1, rating: 4 },
  { recipeId: 'new-york', inputs: { pizzaCount: 6 }, daysAgo: 9, rating: 5 },
  { recipeId: 'type-405', inputs: { pizzaCount: 2 }, daysAgo: 20, isAbandoned: true },
  { recipeId: null, daysAgo: 24 },
  { recipeId: 'pan', inputs: { pizzaCount: 2 }, daysAgo: 28, rating: 4 },
  { recipeId: 'after-work', daysAgo: 32, rating: 3 },
])

const OPEN_RECIPES = pressButton('recipes.title')
const OPEN_CALCULATOR = pressButton('calculator.title')
const OPEN_HISTORY = pressButton('history.title')
const OPEN_SETTINGS = pressButton('settings.title')

const createHomeScene = bake => ({ storage: seedActiveBake({ ...bake, isGuideOpen: false }) })
const createGuideScene = (bake, ...steps) => ({ storage: seedActiveBake(bake), steps })
const createHistoryScene = (...steps) => ({ storage: HISTORY, steps: [OPEN_HISTORY, ...steps] })
const createCalculatorScene = (recipeId, inputs, ...steps) => ({
  storage: seedCalculator(recipeId, inputs),
  steps: [OPEN_CALCULATOR, ...steps],
})
const routeCatalog = handleRoute => page => page.route('**/catalog.json', handleRoute)
const routeCatalogWithoutImages = routeCatalog(route =>
  route.fulfill({ json: { version: 99, recipes: [{ ...SERVER_RECIPES.at(-1), imageUrl: '/images/missing.webp' }] } }),
)

/** `prepare` runs before the launch, and `steps` after it. */
export const SCENES = {
  'home-first-launch': {},
  'home-history': { storage: HISTORY },
  'home-untimed': createHomeScene({ stepIndex: STEP.ball }),
  'home-idle': createHomeScene({ stepIndex: STEP.bulk }),
  'home-running': createHomeScene(RISING),
  'home-longest-countdown': createHomeScene(LONGEST_RISE),
  'home-paused': createHomeScene({ recipeId: null, stepIndex: 3, remainingSec: 4000, isPaused: true }),
  'home-expired': createHomeScene(REST_EXPIRED),
  'home-corrupt-value': { storage: { ...HISTORY, activeBake: '{"schemaVersion":' } },

  'recipes-list': { steps: [OPEN_RECIPES] },
  'recipes-never-loaded': { prepare: routeCatalog(route => route.abort()), steps: [OPEN_RECIPES] },
  'recipes-loading': {
    prepare: routeCatalog(() => {}),
    steps: [OPEN_RECIPES, selectOption('recipes.filter.longFerment')],
  },
  'recipes-empty-filter': {
    prepare: routeCatalogWithoutImages,
    steps: [OPEN_RECIPES, selectOption('recipes.filter.sameDay')],
  },
  'recipes-missing-image': { prepare: routeCatalogWithoutImages, steps: [OPEN_RECIPES] },
  'recipe-withdrawn': {
    prepare: routeCatalog(route => route.abort()),
    steps: [OPEN_RECIPES, routeCatalogWithoutImages, openRow(0)],
  },
  'recipe-top': { steps: [OPEN_RECIPES, openRow(0)] },
  'recipe-downloaded': { steps: [OPEN_RECIPES, selectOption('recipes.filter.longFerment'), openRow(2)] },
  'recipe-scrolled': { steps: [OPEN_RECIPES, openRow(2), scrollToText('recipe.equipment')] },
  'recipe-steps': { steps: [OPEN_RECIPES, openRow(0), openStep(7)] },

  'calculator-generic': { steps: [OPEN_CALCULATOR] },
  'calculator-recipe': createCalculatorScene('napoletana'),
  'calculator-largest': createCalculatorScene('same-day', LARGEST_INPUTS),
  'calculator-schedule': createCalculatorScene(
    'type-405',
    { pizzaCount: 6, yeastType: 'instant' },
    scrollToText('calculator.useNoRecipe'),
  ),
  'calculator-limit': createCalculatorScene('napoletana', {}, typeValue('field.hydrationPct', '95')),
  'calculator-warnings': createCalculatorScene('napoletana', { riseHours: 1, roomTempC: 15 }),
  'calculator-missing-recipe': createCalculatorScene(null, { lastRecipeId: 'withdrawn' }),
  'calculator-save-failed': createCalculatorScene(
    'after-work',
    {},
    failStorage('setItem'),
    pressButton('calculator.increase.pizzaCount'),
  ),
  'calculator-active-bake-dialog': {
    storage: { ...seedCalculator('napoletana'), ...createHomeScene({ recipeId: 'same-day', stepIndex: 5 }).storage },
    steps: [OPEN_CALCULATOR, pressButton('calculator.start')],
  },

  'guide-mix': createGuideScene({}),
  'guide-small-yeast': createGuideScene({}, pressButton('guide.dilution.label')),
  'guide-untimed': createGuideScene({ recipeId: 'type-405', stepIndex: 6 }),
  'guide-troubleshooting': createGuideScene({ stepIndex: STEP.knead }, pressButton('guide.troubleshooting')),
  'guide-idle': createGuideScene({ stepIndex: STEP.bulk }),
  'guide-idle-longest': createGuideScene({ recipeId: null, stepIndex: 3, inputs: { riseHours: 72 } }),
  'guide-running': createGuideScene(RISING),
  'guide-longest-countdown': createGuideScene(LONGEST_RISE),
  'guide-paused': createGuideScene({ recipeId: 'after-work', stepIndex: 5, remainingSec: 1000, isPaused: true }),
  'guide-expired-rise': createGuideScene({ stepIndex: STEP.oven, remainingSec: -40_000 }),
  'guide-reminders-denied': { ...createGuideScene(REST_EXPIRED), permission: 'denied' },
  'guide-reminders-inexact': { ...createGuideScene(RISING), permission: 'inexact' },
  'guide-reminders-disabled': { storage: { ...seedActiveBake(RISING), ...seedPrefs({ notificationsEnabled: false }) } },
  'guide-undo': createGuideScene(RISING, pressButton('timer.skip')),
  'guide-earlier-step': createGuideScene(
    RISING,
    pressButton('guide.moreOptions'),
    pressButton('guide.showSteps'),
    openStep(4),
  ),
  'guide-pizza-idle': createGuideScene({ stepIndex: STEP.bake, pizzaIndex: 1 }),
  'guide-pizza-running': createGuideScene({
    stepIndex: STEP.bake,
    inputs: LARGEST_INPUTS,
    pizzaIndex: 18,
    remainingSec: 200,
  }),
  'guide-pizza-expired': createGuideScene({ stepIndex: STEP.bake, remainingSec: -5 }),

  'sheet-ingredients': createGuideScene(RISING, pressButton('ingredient.title')),
  'sheet-ingredients-largest': createGuideScene(
    { recipeId: 'same-day', inputs: LARGEST_INPUTS },
    pressButton('ingredient.title'),
  ),
  'sheet-options': createGuideScene(RISING, pressButton('guide.moreOptions')),
  'sheet-steps': createGuideScene(RISING, pressButton('guide.moreOptions'), pressButton('guide.showSteps')),
  'sheet-abandon-dialog': createGuideScene(
    RISING,
    pressButton('guide.moreOptions'),
    pressButton('guide.abandon.action'),
  ),
  'sheet-finish': createGuideScene({ stepIndex: STEP.bake, rating: 4 }, pressButton('guide.finish')),
  'sheet-finish-longest-note': createGuideScene(
    { stepIndex: STEP.bake, note: LONGEST_NOTE },
    pressButton('guide.finish'),
  ),
  'sheet-finish-failed': createGuideScene(
    { stepIndex: STEP.bake, rating: 4 },
    pressButton('guide.finish'),
    failStorage('setItem'),
    pressButton('finish.save'),
  ),

  'history-empty': { steps: [OPEN_HISTORY] },
  'history-list': createHistoryScene(),
  'history-swiped': createHistoryScene(swipeRow(1)),
  'history-delete-dialog': createHistoryScene(swipeRow(1), pressButton('common.delete')),
  'history-corrupt-bake': { storage: { ...HISTORY, 'bake:2020:corrupt': '{' }, steps: [OPEN_HISTORY] },
  'history-load-failed': { storage: HISTORY, steps: [failStorage('getItem'), OPEN_HISTORY] },
  'summary-rated': createHistoryScene(openRow(0)),
  'summary-abandoned': createHistoryScene(openRow(3)),
  'summary-longest-note': {
    storage: seedHistory([{ recipeId: 'after-work', inputs: LARGEST_INPUTS, rating: 3, note: LONGEST_NOTE }]),
    steps: [OPEN_HISTORY, openRow(0)],
  },

  'settings-top': { steps: [OPEN_SETTINGS] },
  'settings-privacy': {
    steps: [OPEN_SETTINGS, scrollToText('settings.deleteAll.label')],
    storage: seedPrefs({ analyticsEnabled: false, tempUnit: 'F' }),
  },
  'settings-delete-dialog': { steps: [OPEN_SETTINGS, pressButton('settings.deleteAll.label')] },

  'error-load-failed': { prepare: page => page.addInitScript(failStorageMethod, 'getItem') },
  'error-boundary': { steps: [page => page.evaluate(() => delete Intl.NumberFormat), OPEN_CALCULATOR] },
}
