import de from '../../app/i18n/de.json'
import en from '../../app/i18n/en.json'
import { findInAppSource } from '../support/appSource'

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenEntries(value, `${prefix}${name}.`),
  )
}

function mapKeysToVariables(translations) {
  return Object.fromEntries(
    flattenEntries(translations).map(([key, text]) => [key, new Set(text.match(/\{\{.*?\}\}/g))]),
  )
}

/** Converts a template such as `field.${name}` to a pattern in which each expression matches one key segment. */
function createKeyPattern(template) {
  return new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`)
}

const definedKeys = flattenEntries(en).map(([key]) => key.replace(/_(one|other)$/, ''))
const templatePatterns = findInAppSource(/\bt\(\s*`(.+?)`/g).map(createKeyPattern)

it('has the same keys and interpolation variables in English and German', () => {
  expect(mapKeysToVariables(de)).toEqual(mapKeysToVariables(en))
})

it('has no empty text', () => {
  expect(flattenEntries({ en, de }).filter(([, text]) => text.trim() === '')).toEqual([])
})

it('defines every literal key that the app translates', () => {
  const usedKeys = findInAppSource(/\bt\(\s*'(.+?)'/g)

  expect(usedKeys).toContain('home.start')
  expect(usedKeys.filter(key => !definedKeys.includes(key))).toEqual([])
})

it('defines a key for every template that the app translates', () => {
  expect(templatePatterns.filter(pattern => !definedKeys.some(key => pattern.test(key)))).toEqual([])
})

it('has no unused key', () => {
  const dottedLiterals = findInAppSource(/'(\w+(?:\.\w+)+)'/g)
  // A group can also be indexed on the imported JSON, as in `en.stepKind[kind]`.
  const indexedGroups = findInAppSource(/\ben\.(\w+)\[/g)
  const isUsed = key =>
    dottedLiterals.includes(key) ||
    templatePatterns.some(pattern => pattern.test(key)) ||
    indexedGroups.some(group => key.startsWith(`${group}.`))

  expect(definedKeys.filter(key => !isUsed(key))).toEqual([])
})
