import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

/** Shown only on Home with no active bake and no history. */
export const HOME_HINT = 'Good pizza starts with dough.'

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export function queryButton(name) {
  return screen.queryByRole('button', { name })
}

export function getHeading(name) {
  return screen.getByRole('heading', { name })
}

/** Returns the native elements of `type`, for those that have no role or label. */
export function getHostElements(type) {
  return screen.container.queryAll(element => element.type === type)
}

/** Returns the labels of the buttons that match `name`, in order, with plain spaces for no-break ones. */
export function listButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replaceAll('\u00a0', ' '))
}

/** Returns the URL or asset path of each image within `element`, from bottom to top. Omits transparent images. */
export function getImageSources(element) {
  return element
    .queryAll(({ props }) => props.source && StyleSheet.flatten(props.style).opacity !== 0)
    .flatMap(({ props }) => props.source)
    .map(source => source.testUri ?? source.uri)
}

/** Returns the text of the Calculator's numeric inputs. */
export function getInputValues() {
  const getValue = label => screen.getByLabelText(label).props.value

  return {
    pizzas: getValue('Pizzas'),
    ballWeight: getValue('Ball weight'),
    hydration: getValue('Hydration'),
    salt: getValue('Salt'),
    roomTemp: getValue('Room temperature'),
    riseTime: getValue('Rise time'),
  }
}
