import * as Notifications from 'expo-notifications'
import { AndroidImportance } from 'expo-notifications'
import { Linking, Platform } from 'react-native'

import { SECOND_MS } from '../domain/duration'
import { i18n } from '../i18n'

const CHANNEL_ID = 'timers'

/** Local notifications on expo-notifications. A response is the tapped reminder's `{ bakeId, stepIndex }`. */
export class Reminders {
  constructor() {
    Notifications.setNotificationHandler({
      // On Android, `shouldPlaySound: false` would also hide the foreground banner.
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    })
  }

  /**
   * Replaces any pending reminder of the same bake and step.
   * @param {string} endsAt ISO 8601 timestamp
   * @param {{ title: string, body: string }} message
   * @returns {Promise<string>} the notification ID
   */
  schedule(bakeId, stepIndex, endsAt, message) {
    return Notifications.scheduleNotificationAsync({
      identifier: `${bakeId}:${stepIndex}`,
      content: { ...message, data: { bakeId, stepIndex }, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS truncates the date to seconds, which would deliver the reminder early.
        date: Math.ceil(Date.parse(endsAt) / SECOND_MS) * SECOND_MS,
        channelId: CHANNEL_ID,
        // Some Android vendors defer every other kind of exact alarm.
        delivery: 'alarmClock',
      },
    })
  }

  /** Also dismisses the reminder if it was delivered. */
  async cancel(notificationId) {
    await Notifications.cancelScheduledNotificationAsync(notificationId)
    await Notifications.dismissNotificationAsync(notificationId)
  }

  /** Also dismisses delivered reminders. */
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  }

  /** @returns {Promise<'granted' | 'denied'>} */
  async requestPermission() {
    // Android shows the prompt only once a channel exists, and can report `denied` before it has ever asked.
    const channel = await upsertChannel()
    let permission = await Notifications.getPermissionsAsync()
    if (!permission.granted && permission.canAskAgain) {
      permission = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    }
    return canDeliver(permission, channel) ? 'granted' : 'denied'
  }

  /**
   * Also creates the Android channel that `schedule` needs, or renames it to the current language.
   * @returns {Promise<'granted' | 'inexact' | 'denied'>} 'inexact' if Android allows reminders but no exact alarms
   */
  async getPermissionStatus() {
    const channel = await upsertChannel()
    if (!canDeliver(await Notifications.getPermissionsAsync(), channel)) return 'denied'

    // Expo Go can reject the exact-alarm calls, and schedules reminders regardless.
    const exactAlarmPermission = await Notifications.getExactAlarmPermissionsAsync().catch(() => ({ granted: true }))
    return exactAlarmPermission.granted ? 'granted' : 'inexact'
  }

  /** Opens Android's "Alarms & reminders" page. The promise may never settle. */
  async requestExactAlarmPermission() {
    await Notifications.requestExactAlarmPermissionsAsync().catch(() => this.openSystemSettings())
  }

  openSystemSettings() {
    return Linking.openSettings()
  }

  /** @returns {() => void} a function that removes `listener` */
  addResponseListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(response =>
      listener(consumeResponse(response)),
    )
    return () => subscription.remove()
  }

  /** Returns the response that launched the app, once, else null. */
  consumeInitialResponse() {
    const response = Notifications.getLastNotificationResponse()
    return response ? consumeResponse(response) : null
  }
}

async function upsertChannel() {
  if (Platform.OS !== 'android') return null

  // Omitting `sound` selects the default sound: null is silent, and 'default' logs an error.
  // Vibration is off by default, and the app cannot enable it once the channel exists.
  const channel = { name: i18n.t('reminder.channelName'), importance: AndroidImportance.HIGH, enableVibrate: true }
  // Expo Go can reject channel calls, and then delivers on its own channel.
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, channel).catch(() => null)
}

// Android reports the permission as granted while the user has disabled the channel. From Android 13, `granted` is
// only the runtime permission, and `status` also reflects whether the app's notifications are enabled.
function canDeliver(permission, channel) {
  return permission.status === 'granted' && channel?.importance !== AndroidImportance.NONE
}

// The library returns its last response again on every launch until it is cleared.
function consumeResponse(response) {
  Notifications.clearLastNotificationResponse()
  const { bakeId, stepIndex } = response.notification.request.content.data ?? {}
  return { bakeId, stepIndex }
}
