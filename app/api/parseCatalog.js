import { validateRecipe } from './generated/validators'

// Android cannot read back a stored value above about 2 MB, and a character takes up to 3 bytes.
const MAX_CATALOG_LENGTH = 600_000

/**
 * Returns the catalog without its invalid and duplicate recipes. Throws if `body` is not a usable catalog.
 * @returns {import('./generated/types').Catalog}
 */
export function parseCatalog(body) {
  if (!Number.isInteger(body?.version) || !Array.isArray(body.recipes)) {
    throw new Error('Catalog must be an object with an integer version and a recipes array')
  }

  const recipes = body.recipes
    .filter(recipe => validateRecipe(recipe) && recipe.minRiseH <= recipe.maxRiseH)
    .filter((recipe, index, validRecipes) => index === validRecipes.findIndex(({ id }) => id === recipe.id))
  if (recipes.length === 0) throw new Error(`Catalog version ${body.version} has no valid recipe`)

  const { length } = JSON.stringify(recipes)
  if (length > MAX_CATALOG_LENGTH) throw new Error(`Catalog length ${length} exceeds ${MAX_CATALOG_LENGTH} characters`)

  return { version: body.version, recipes }
}
