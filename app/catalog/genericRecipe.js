import basicDough from './basicDough.json'
import { normalizeRecipe } from './normalizeRecipe'

/** The recipe of generic mode. It is not in the catalog, so its bakes have a null `recipeId` and `recipeVersion`. */
export const GENERIC_RECIPE = { ...normalizeRecipe(basicDough), id: null, version: null }
