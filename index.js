import { registerRootComponent } from 'expo'
import { randomUUID } from 'expo-crypto'
import { preventAutoHideAsync } from 'expo-splash-screen'
import PagerView from 'react-native-pager-view'

import { ApiClient } from './app/api/ApiClient'
import { App } from './app/App'
import { getApiUrl } from './app/config/apiUrl'
import { Reminders } from './app/services/reminders'

preventAutoHideAsync()

const reminders = new Reminders()
const apiClient = new ApiClient(getApiUrl())

function Panetto() {
  return <App reminders={reminders} apiClient={apiClient} generateId={randomUUID} Pager={PagerView} />
}

registerRootComponent(Panetto)
