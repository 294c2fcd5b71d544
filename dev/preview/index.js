import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import { TextInput } from 'react-native'

import { ApiClient } from '../../app/api/ApiClient'
import { App } from '../../app/App'
import { PreviewPager } from './PreviewPager'
import { PreviewReminders } from './PreviewReminders'
import { ReminderToast } from './ReminderToast'

// The bottom sheet's text input calls this on blur, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField

const reminders = new PreviewReminders(new URLSearchParams(window.location.search).get('permission') ?? 'granted')
const apiClient = new ApiClient(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000')

function Preview() {
  return (
    <>
      <App reminders={reminders} apiClient={apiClient} generateId={() => crypto.randomUUID()} Pager={PreviewPager} />
      <ReminderToast reminders={reminders} />
    </>
  )
}

registerRootComponent(Preview)
