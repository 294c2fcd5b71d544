import { screen } from '@testing-library/react-native'
import { useColorScheme } from 'react-native'

import { launchApp } from '../support/launch'
import { getButton, HOME_HINT } from '../support/queries'

it.each([
  ['light', '#292521', '#AD4A29'],
  ['dark', '#F3EFE6', '#E8906F'],
])('follows the phone’s %s theme', async (colorScheme, expectedTextColor, expectedButtonColor) => {
  useColorScheme.mockReturnValue(colorScheme)

  await launchApp()

  expect(screen.getByText(HOME_HINT)).toHaveStyle({ color: expectedTextColor })
  expect(getButton('Start a bake')).toHaveStyle({ backgroundColor: expectedButtonColor })
})
