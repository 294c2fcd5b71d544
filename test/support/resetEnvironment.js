import { format } from 'node:util'

import AsyncStorage from '@react-native-async-storage/async-storage'

import { SEED_TIME_MS } from '../../dev/seeds/seeds'
import { setLocalization } from '../fakes/fakeLocalization'

let consoleMessages

beforeEach(async () => {
  jest.useFakeTimers({ now: SEED_TIME_MS })
  setLocalization()
  await AsyncStorage.clear()
  jest.clearAllMocks()

  consoleMessages = []
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)))
  }
})

// React, MobX and React Navigation report misuse only on the console.
afterEach(() => {
  expect(consoleMessages).toEqual([])
})
