import basicDough from '../../app/catalog/basicDough.json'
import { scaleStepDurations } from '../../app/domain/schedule'
import { Formatter } from '../../app/i18n/Formatter'
import { SERVER_RECIPES } from '../../dev/seeds/serverRecipes'
import manifest from '../../server/panetto_server/catalog_manifest.json'

const RECIPE_FIELDS = ['title', 'description', 'flourName', 'flourAdvice', 'equipment', 'toppings']
const STEP_FIELDS = ['title', 'text', 'readinessText', 'troubleshootingText']

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join()
}

it('lists every recipe of the manifest in SERVER_RECIPES', () => {
  expect(SERVER_RECIPES.map(({ id }) => id)).toEqual(manifest.recipeIds)
})

describe.each([...SERVER_RECIPES, basicDough])('$title', recipe => {
  const textFields = [
    ...RECIPE_FIELDS.map(field => ({ entity: recipe, field })),
    ...recipe.steps.flatMap(step => STEP_FIELDS.filter(field => step[field]).map(field => ({ entity: step, field }))),
  ]
  const textPairs = textFields.map(({ entity, field }) => ({ en: entity[field], de: entity.translations.de[field] }))

  it('has every text in English and German', () => {
    expect(textPairs.filter(({ en, de }) => !en || !de)).toEqual([])
  })

  it('uses the same placeholders in both languages', () => {
    expect(textPairs.filter(({ en, de }) => listPlaceholders(en) !== listPlaceholders(de))).toEqual([])
  })

  describe.each(['en', 'de'])('formatted in %s and °F', language => {
    const formatter = new Formatter({ language, languageTag: language, uses24hourClock: true, tempUnit: 'F' })
    // 538 °C is 1000 °F, which no recipe would state literally.
    const context = { recipe: { ovenTempC: 538 }, inputs: { pizzaCount: 20, ballWeightG: 400 } }
    const texts = textFields.map(({ entity, field }) => formatter.formatRecipeText(entity, field, context))

    it('leaves no placeholder unfilled', () => {
      expect(texts.filter(text => /[{}]|undefined|NaN/.test(text))).toEqual([])
    })

    it('states no temperature other than the converted oven temperature', () => {
      const temperatures = texts.join('\n').match(/\d*\s*°\s*[CF]?|\d\s*(?:degrees|Grad|[CF])\b|Celsius|Fahrenheit/g)

      expect(new Set(temperatures)).toEqual(new Set(['1000\u00a0°F']))
    })
  })

  it.each([recipe.minRiseH, recipe.maxRiseH])('has timers before stretching that add up to %d h', riseHours => {
    const steps = scaleStepDurations(recipe.steps, riseHours)

    const lastStretchIndex = steps.findLastIndex(step => step.kind === 'stretch')
    const totalMin = steps.slice(0, lastStretchIndex).reduce((sumMin, step) => sumMin + (step.durationMin ?? 0), 0)
    expect(totalMin).toBe(riseHours * 60)
  })
})
