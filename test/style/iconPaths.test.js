import { ICON_PATHS } from '../../app/style/generated/iconPaths'
import { findInAppSource } from '../support/appSource'

const iconExpressions = [
  ...findInAppSource(/\bicon ?= ?('.+?'|\{[^}]+\})/g),
  ...findInAppSource(/<Icon\s[^>]*?name=('.+?'|\{[^}]+\})/g),
  ...findInAppSource(/function get\w+Icon\(.*\) (\{[^}]+\})/g),
]
// The lookbehind excludes the operand of a comparison, as in `problem === 'inexact' ? 'alarm' : 'bell-off-outline'`.
const usedNames = iconExpressions.flatMap(expression => expression.match(/(?<=(?<!== )')[a-z-]+(?=')/g) ?? [])

it('has an SVG path for every icon name that the app uses', () => {
  expect(usedNames.filter(name => !ICON_PATHS[name]?.startsWith('M'))).toEqual([])
})

it('has no unused icon', () => {
  expect(Object.keys(ICON_PATHS).filter(name => !usedNames.includes(name))).toEqual([])
})
