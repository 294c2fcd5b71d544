import { clamp } from '../domain/number'
import de from '../i18n/de.json'
import en from '../i18n/en.json'

const DEFAULT_RISE_H = 24
const DEFAULT_ROOM_TEMP_C = 20
const DEFAULT_OVEN_TEMP_C = 250

/**
 * Supplies the optional fields that the app cannot do without.
 * @param {import('../api/generated/types').Recipe} recipe
 */
export function normalizeRecipe(recipe) {
  const german = recipe.translations?.de

  return {
    ...recipe,
    imageUrl: recipe.imageUrl || null,
    recommendedRiseH: clamp(recipe.recommendedRiseH ?? DEFAULT_RISE_H, recipe.minRiseH, recipe.maxRiseH),
    recommendedRoomTempC: recipe.recommendedRoomTempC ?? DEFAULT_ROOM_TEMP_C,
    ovenTempC: recipe.ovenTempC ?? DEFAULT_OVEN_TEMP_C,
    flourName: recipe.flourName || en.ingredient.flour,
    translations: {
      de: {
        ...german,
        title: german?.title || recipe.title,
        flourName: german?.flourName || recipe.flourName || de.ingredient.flour,
      },
    },
    steps: [...recipe.steps].sort((first, second) => first.index - second.index).map(normalizeStep),
  }
}

function normalizeStep(step, index) {
  const german = step.translations?.de

  return {
    ...step,
    index,
    title: step.title || en.stepKind[step.kind],
    durationMin: step.durationMin ?? null,
    illustrationId: step.illustrationId ?? step.kind,
    translations: { de: { ...german, title: german?.title || step.title || de.stepKind[step.kind] } },
  }
}
