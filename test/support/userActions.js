import { act, fireEvent, screen } from '@testing-library/react-native'

import { getButton } from './queries'

/** Runs the timeouts that fall due within `durationMs`, and all pending promises. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Presses a control and lets no time pass, so that a second call is a double tap. */
export async function pressControlWithoutDelay(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(0)
}

/**
 * Presses a control and runs the double-tap guard's timeout. The wall clock is then set back, so that expected times stay
 * round numbers.
 */
export async function pressControl(name, role) {
  const currentTimeMs = Date.now()
  await pressControlWithoutDelay(name, role)
  await advanceTime(400)
  jest.setSystemTime(currentTimeMs)
}

export async function pressControls(names) {
  for (const name of names) await pressControl(name)
}

/** Types into a field and keeps the focus in it. */
export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

/** Types into a field and leaves it. */
export async function enterText(label, text) {
  await typeText(label, text)
  await fireEvent(screen.getByLabelText(label), 'blur')
  await advanceTime(0)
}

export function swipeToStep(stepIndex) {
  return fireEvent(screen.getByTestId('pager'), 'swipe', stepIndex)
}

/** Goes from Home to the detail screen of a recipe. */
export async function openRecipe(title) {
  await pressControl('Recipes')
  await pressControl(new RegExp(`^${title},`))
}

/** Goes from Home to the first step of a new bake. */
export async function startBake(recipeTitle) {
  await openRecipe(recipeTitle)
  await pressControl('Calculate')
  await pressControl('Start bake with these amounts')
}

function getNativeSlider(label) {
  return screen.getByRole('adjustable', { name: label }).queryAll(({ type }) => type === 'RNCSlider')[0]
}

/** Moves a slider's thumb to `tick`, its value divided by its step, and keeps holding it. */
export async function dragSlider(label, tick) {
  await fireEvent(getNativeSlider(label), 'valueChange', tick)
  await advanceTime(0)
}

export async function releaseSlider(label) {
  await fireEvent(getNativeSlider(label), 'slidingComplete')
  await advanceTime(0)
}

export async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(element => element.props.refreshControl)
  await act(() => {
    scrollView.props.refreshControl.props.onRefresh()
  })
  await advanceTime(400)
}

/** Goes from a step in Guide to the list of all steps. */
export function openStepList() {
  return pressControls(['More options', 'Show all steps'])
}

/** Opens the delete dialog of a History row as a screen reader does, because Jest cannot run the swipe gesture. */
export function requestBakeDeletion(rowName) {
  return fireEvent(getButton(rowName), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
}

/** Completes the download of the topmost image within `element`. */
export function loadTopImage(element) {
  return fireEvent(element.queryAll(({ props }) => props.source).at(-1), 'load', { nativeEvent: {} })
}
