import '@shopify/flash-list/jestSetup'

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('../fakes/fakeBottomSheet'))
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-haptics')
jest.mock('expo-localization', () => jest.requireActual('../fakes/fakeLocalization'))
jest.mock('expo-splash-screen')
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
