import Constants from 'expo-constants'

import { getApiUrl } from '../../app/config/apiUrl'

jest.mock('expo-constants', () => ({ expoConfig: {} }))

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL
  Constants.expoConfig.hostUri = '192.0.2.7:8081'
})

afterEach(() => {
  globalThis.__DEV__ = true
})

it.each([true, false])('prefers EXPO_PUBLIC_API_URL when __DEV__ is %p', isDevelopment => {
  globalThis.__DEV__ = isDevelopment
  process.env.EXPO_PUBLIC_API_URL = 'https://api.panetto.test'

  expect(getApiUrl()).toBe('https://api.panetto.test')
})

it.each([
  ['192.0.2.7:8081', 'http://192.0.2.7:8000'],
  ['laptop.test', 'http://laptop.test:8000'],
  ['[2001:db8::7]:8081', 'http://[2001:db8::7]:8000'],
])('derives the development URL from hostUri %s', (hostUri, expectedUrl) => {
  Constants.expoConfig.hostUri = hostUri

  expect(getApiUrl()).toBe(expectedUrl)
})

it('uses localhost in a debug build that has no hostUri', () => {
  delete Constants.expoConfig.hostUri

  expect(getApiUrl()).toBe('http://localhost:8000')
})

it('requires EXPO_PUBLIC_API_URL in a release build', () => {
  globalThis.__DEV__ = false

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be set')
})
