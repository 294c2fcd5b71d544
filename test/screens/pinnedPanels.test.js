import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Dimensions } from 'react-native'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { launchAndOpenCalculator, launchApp } from '../support/launch'
import { getButton } from '../support/queries'

function setWindow(dimensions) {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1, ...dimensions }
  Dimensions.set({ window, screen: window })
}

function getPlacement(element) {
  if (!element) return 'pinned'
  return element.type === 'RCTScrollView' ? 'scrolling' : getPlacement(element.parent)
}

function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 }
  return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }))
}

describe.each([
  ['on a regular phone', {}, 'pinned', 'pinned'],
  ['on a small phone', { width: 320, height: 568 }, 'scrolling', 'pinned'],
  ['at font scale 2', { fontScale: 2 }, 'scrolling', 'scrolling'],
])('%s', (_, dimensions, expectedPanelPlacement, expectedFooterPlacement) => {
  beforeEach(() => setWindow(dimensions))

  it(`the Calculator’s amounts are ${expectedPanelPlacement} and its Start is ${expectedFooterPlacement}`, async () => {
    await launchAndOpenCalculator()

    expect(getPlacement(screen.getByLabelText('Flour: 595 g'))).toBe(expectedPanelPlacement)
    expect(getPlacement(getButton(/^Start bake/))).toBe(expectedFooterPlacement)
  })

  it(`Guide’s timer is ${expectedPanelPlacement} and its Next is pinned`, async () => {
    await launchApp(seedActiveBake({ stepIndex: STEP.rest }))

    expect(getPlacement(screen.getByRole('timer'))).toBe(expectedPanelPlacement)
    expect(getPlacement(getButton('Next: Fold'))).toBe('pinned')
  })
})

describe('with the keyboard open on a 667 pt phone', () => {
  beforeEach(async () => {
    setWindow({ width: 375, height: 667 })
    await launchAndOpenCalculator()
    await emitKeyboardEvent('keyboardDidShow')
  })

  afterEach(() => emitKeyboardEvent('keyboardDidHide'))

  it('the Calculator’s Start is scrolling', () => {
    expect(getPlacement(getButton(/^Start bake/))).toBe('scrolling')
  })

  it('the Calculator’s amounts are scrolling', () => {
    expect(getPlacement(screen.getByLabelText('Flour: 595 g'))).toBe('scrolling')
  })
})
