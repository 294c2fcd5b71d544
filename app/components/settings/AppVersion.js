import Constants from 'expo-constants'

import { AppText } from '../core/AppText'

export function AppVersion() {
  const { name, version } = Constants.expoConfig

  return (
    <AppText variant='caption' color='textMuted' align='center'>
      {name} {version}
    </AppText>
  )
}
