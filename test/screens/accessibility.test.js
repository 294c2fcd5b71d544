import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { OVERLAYS, SCREENS } from '../support/scenes'
import { advanceTime, pressControls } from '../support/userActions'

const MIN_TARGET_SIZE = 48
const CONTROL_ROLES = ['button', 'radio', 'switch']

// Text fields and sliders get their width from their container.
const isSlider = ({ props }) => props.accessibilityRole === 'adjustable'
const isInputElement = element => element.type === 'TextInput' || isSlider(element)

function listControls() {
  return screen.container
    .queryAll(element => isInputElement(element) || (element.props.onClick && element.props.accessible))
    .filter(element => !isHiddenFromAccessibility(element))
    .map(element => {
      const { props } = element
      const { minHeight, minWidth } = StyleSheet.flatten(props.style) ?? {}
      return {
        isInput: isInputElement(element),
        label: props['aria-label'] ?? props.accessibilityLabel,
        role: props.role ?? props.accessibilityRole,
        minHeight: isSlider(element) ? getSliderHeight(element) : minHeight,
        minWidth: convertToPoints(minWidth),
      }
    })
}

/**
 * The slider library applies `style` to a wrapper that takes no touches. The native view inside is 40 pt high on iOS.
 * On Android it has no height, and fills the wrapper only if that is a row.
 */
function getSliderHeight(element) {
  const [slider] = element.queryAll(({ type }) => type === 'RNCSlider')
  const { flexDirection, height, transform = [] } = StyleSheet.flatten(slider.parent.props.style)
  const { scale = 1 } = Object.assign({}, ...transform)
  const stretchedHeight = flexDirection === 'row' ? height : 0
  return (StyleSheet.flatten(slider.props.style).height ?? stretchedHeight) * scale
}

/** A percentage refers to 256 pt, the narrowest container on a 320 pt phone. */
function convertToPoints(width) {
  return typeof width === 'string' ? (parseFloat(width) / 100) * 256 : width
}

function isAccessible({ isInput, label, role, minHeight, minWidth }) {
  return (
    label && minHeight >= MIN_TARGET_SIZE && (isInput || (CONTROL_ROLES.includes(role) && minWidth >= MIN_TARGET_SIZE))
  )
}

it.each([...SCREENS, ...OVERLAYS])(
  'gives every control of %s a role, a label and 48 pt',
  async (_, storageEntries, labels) => {
    await launchApp(storageEntries)
    await pressControls(labels)

    const controls = listControls()

    expect(controls).not.toEqual([])
    expect(controls.filter(control => !isAccessible(control))).toEqual([])
  },
)

it.each([
  ['increment', '66'],
  ['decrement', '64'],
])("applies a screen reader's %s action to a slider", async (actionName, expectedText) => {
  await launchApp()
  await pressControls(['Calculator'])

  await fireEvent(screen.getByRole('adjustable', { name: 'Hydration slider' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  })

  expect(screen.getByLabelText('Hydration')).toHaveDisplayValue(expectedText)
})

it('changes the label of a countdown only once a minute', async () => {
  await launchApp(seedActiveBake({ stepIndex: STEP.rest, remainingSec: 600 }))

  await advanceTime(59_000)

  expect(screen.getByRole('timer', { name: '10 min left' })).toHaveTextContent('9:01')
})
