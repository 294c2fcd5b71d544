import { normalizeRecipe } from '../../app/catalog/normalizeRecipe'
import { createBake } from '../../app/domain/bake'
import napoletana from '../../server/panetto_server/recipes/napoletana.json'

export const START_TIME_MS = Date.parse('2027-01-09T09:00:00.000Z')

/** Steps: 0 mix, 1 rest, 2 knead, 3 rest, 4 fold, 5 bulk, 6 ball, 7 proof, 8 oven, 9 stretch, 10 top, 11 bake. */
export const NAPOLETANA = normalizeRecipe(napoletana)

/** A catalog record with none of the optional fields. */
export const MINIMAL_RECIPE = {
  id: 'napoletana',
  version: 2,
  title: 'Napoletana',
  style: 'neapolitan',
  defaultHydration: 62,
  defaultSalt: 2.8,
  defaultBallWeight: 250,
  minRiseH: 8,
  maxRiseH: 48,
  oilPct: 0,
  steps: [{ index: 0, kind: 'mix', text: 'Mix flour and water.', durationMin: null }],
}

/** `MINIMAL_RECIPE` as the server serializes it. */
export const RECIPE_WITH_NULLS = {
  ...MINIMAL_RECIPE,
  description: null,
  imageUrl: null,
  difficulty: null,
  recommendedRiseH: null,
  recommendedRoomTempC: null,
  ovenTempC: null,
  flourName: null,
  flourAdvice: null,
  equipment: null,
  toppings: null,
  translations: { de: null },
  steps: [
    {
      ...MINIMAL_RECIPE.steps[0],
      title: null,
      activeDurationMin: null,
      readinessText: null,
      troubleshootingText: null,
      illustrationId: null,
      imageUrl: null,
      translations: null,
    },
  ],
}

export const REFERENCE_SETTINGS = {
  pizzaCount: 4,
  ballWeightG: 250,
  hydrationPct: 65,
  saltPct: 3,
  roomTempC: 20,
  riseHours: 24,
  yeastType: 'fresh',
  lastRecipeId: null,
}

/** Parses a list such as `mix bulk:60 stretch`, in which a number is the step's `durationMin`. */
export function parseSteps(text) {
  return text.split(' ').map((token, index) => {
    const [kind, durationMin] = token.split(':')
    return { index, kind, text: kind, durationMin: durationMin ? Number(durationMin) : null }
  })
}

export function createRecipeWithSteps(stepsText) {
  return normalizeRecipe({ ...MINIMAL_RECIPE, steps: parseSteps(stepsText) })
}

export function createActiveBake({ recipe = NAPOLETANA, settings, ...fields } = {}) {
  const calcSettings = { ...REFERENCE_SETTINGS, ...settings }
  return { ...createBake({ id: 'bake-1', recipe, calcSettings, currentTimeMs: START_TIME_MS }), ...fields }
}
