// Each function returns a step, `(page, translate) => Promise`. Controls are named by their translation keys.
import { swipeLeft } from '../../e2e/support/gestures'

export function pressButton(labelKey) {
  return (page, translate) => page.getByRole('button', { name: translate(labelKey), exact: true }).click()
}

export function selectOption(labelKey) {
  return (page, translate) => page.getByRole('radio', { name: translate(labelKey) }).click()
}

function getListRow(page, rowIndex) {
  // The label of every recipe card and bake row includes its hydration.
  return page.getByRole('button', { name: '%' }).nth(rowIndex)
}

export function openRow(rowIndex) {
  return page => getListRow(page, rowIndex).click()
}

export function swipeRow(rowIndex) {
  return page => swipeLeft(getListRow(page, rowIndex))
}

export function openStep(stepNumber) {
  return page => page.getByRole('button', { name: new RegExp(` ${stepNumber}:`) }).click()
}

export function typeValue(labelKey, text) {
  return async (page, translate) => {
    const input = page.getByRole('textbox', { name: translate(labelKey) })
    await input.fill(text)
    await input.blur()
    await input.evaluate(element => element.scrollIntoView({ block: 'center' }))
  }
}

export function scrollToText(textKey) {
  return (page, translate) =>
    page.getByText(translate(textKey), { exact: true }).evaluate(element => element.scrollIntoView({ block: 'center' }))
}

/** Runs in the page, and makes one `localStorage` method throw. */
export function failStorageMethod(methodName) {
  const method = Storage.prototype[methodName]
  Storage.prototype[methodName] = function (key, ...values) {
    if (this === localStorage) throw new Error(`${methodName} failed for key ${key}`)
    return method.call(this, key, ...values)
  }
}

export function failStorage(methodName) {
  return page => page.evaluate(failStorageMethod, methodName)
}
