import Constants from 'expo-constants'

const DEVELOPMENT_SERVER_PORT = 8000

export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL
  if (!__DEV__) throw new Error('EXPO_PUBLIC_API_URL must be set when building a release')

  // The development server runs on the computer that serves the JavaScript bundle. A debug build without
  // expo-dev-client reads the embedded app config, which has no `hostUri`.
  const host = Constants.expoConfig.hostUri?.replace(/:\d+$/, '') ?? 'localhost'
  return `http://${host}:${DEVELOPMENT_SERVER_PORT}`
}
