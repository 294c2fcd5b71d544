export function createDefaultSettings(yeastType) {
  return {
    pizzaCount: 4,
    ballWeightG: 250,
    hydrationPct: 65,
    saltPct: 3,
    roomTempC: 20,
    riseHours: 24,
    yeastType,
    lastRecipeId: null,
  }
}

export function getRecipeDefaults(recipe) {
  return {
    ballWeightG: recipe.defaultBallWeight,
    hydrationPct: recipe.defaultHydration,
    saltPct: recipe.defaultSalt,
    riseHours: recipe.recommendedRiseH,
  }
}

/** Applies the defaults of `recipe`. The user's ball weight stays if both recipes have the same default weight. */
export function switchRecipe(settings, previousRecipe, recipe) {
  if (recipe.id === previousRecipe.id) return { ...settings, lastRecipeId: recipe.id }

  const keepsBallWeight = recipe.defaultBallWeight === previousRecipe.defaultBallWeight
  return {
    ...settings,
    ...getRecipeDefaults(recipe),
    ballWeightG: keepsBallWeight ? settings.ballWeightG : recipe.defaultBallWeight,
    lastRecipeId: recipe.id,
  }
}

export function isRiseInRecipeRange(recipe, riseHours) {
  return riseHours >= recipe.minRiseH && riseHours <= recipe.maxRiseH
}
