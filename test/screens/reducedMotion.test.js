import { screen } from '@testing-library/react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { seedActiveBake } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { getHostElements } from '../support/queries'
import { pressControl, pressControls } from '../support/userActions'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}))

describe.each([
  { isReduced: false, isPageAnimated: true, screenAnimation: 'default', dialogAnimation: 'fade' },
  { isReduced: true, isPageAnimated: false, screenAnimation: 'none', dialogAnimation: 'none' },
])('when reduced motion is $isReduced', ({ isReduced, isPageAnimated, screenAnimation, dialogAnimation }) => {
  beforeEach(async () => {
    useReducedMotion.mockReturnValue(isReduced)
    await launchApp(seedActiveBake())
  })

  it(`turns the page ${isPageAnimated ? 'with' : 'without'} animation`, async () => {
    await pressControl('Next: Rest')

    expect(screen.getByTestId('pager')).toHaveProp('wasAnimated', isPageAnimated)
  })

  it(`opens a screen with the animation "${screenAnimation}"`, () => {
    expect(getHostElements('RNSScreen').at(-1)).toHaveProp('stackAnimation', screenAnimation)
  })

  it(`opens a dialog with the animation "${dialogAnimation}"`, async () => {
    await pressControls(['More options', 'Abandon bake'])

    expect(getHostElements('Modal')[0]).toHaveProp('animationType', dialogAnimation)
  })
})
