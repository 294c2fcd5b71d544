/** Lists the ingredients other than yeast, in display order. Oil is listed only if the dough has any. */
export function listIngredients({ flourG, waterG, saltG, oilG }) {
  return [
    { name: 'flour', weightG: flourG, fractionDigits: 0 },
    { name: 'water', weightG: waterG, fractionDigits: 0 },
    { name: 'salt', weightG: saltG, fractionDigits: 1 },
    { name: 'oil', weightG: oilG, fractionDigits: 1 },
  ].filter(({ weightG }) => weightG > 0)
}
