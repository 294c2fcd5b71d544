const SAME_DAY_LIMIT_H = 12

const PREDICATES_BY_FILTER = {
  all: () => true,
  sameDay: recipe => recipe.recommendedRiseH < SAME_DAY_LIMIT_H,
  longFerment: recipe => recipe.recommendedRiseH >= SAME_DAY_LIMIT_H,
}

export const RECIPE_FILTERS = Object.keys(PREDICATES_BY_FILTER)

export function filterRecipes(recipes, filter) {
  return recipes.filter(PREDICATES_BY_FILTER[filter])
}
