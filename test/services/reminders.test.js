import * as Notifications from 'expo-notifications'
import { AndroidImportance } from 'expo-notifications'
import { Linking, Platform } from 'react-native'

import { i18n } from '../../app/i18n'
import { Reminders } from '../../app/services/reminders'

// The automatic mock keeps the installed version's exports and enum values. Generating it loads the library, which
// warns in Expo Go and requires Android modules that jest-expo does not mock.
jest.mock('expo-notifications')
jest.mock('expo', () => {
  const expo = jest.requireActual('expo')
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: name => expo.requireOptionalNativeModule(name) ?? {},
  }
})

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
// Android can report `denied` before the first prompt.
const NEVER_ASKED = {
  status: Platform.select({ android: 'denied', ios: 'undetermined' }),
  granted: false,
  canAskAgain: true,
}
const DENIED = { status: 'denied', granted: false, canAskAgain: false }
const MESSAGE = { title: 'Dough ready to fold', body: 'Napoletana: fold' }
const RESPONSE = { notification: { request: { content: { data: { bakeId: 'bake-1', stepIndex: 3 } } } } }

let reminders

beforeEach(() => {
  i18n.changeLanguage('en')
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier)
  Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.HIGH })
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED)
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED)
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED)
  Notifications.requestExactAlarmPermissionsAsync.mockResolvedValue(GRANTED)
  reminders = new Reminders()
})

it('shows a foreground reminder with banner, list entry and sound', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  })
})

describe('schedule', () => {
  async function captureRequest(endsAt = '2027-01-09T09:30:00.000Z') {
    await reminders.schedule('bake-1', 3, endsAt, MESSAGE)
    return Notifications.scheduleNotificationAsync.mock.lastCall[0]
  }

  it('derives the notification ID from the bake and the step', async () => {
    expect(await reminders.schedule('bake-1', 3, '2027-01-09T09:30:00.000Z', MESSAGE)).toBe('bake-1:3')
  })

  it('sends the message with its deep-link data', async () => {
    const { content } = await captureRequest()

    expect(content).toMatchObject({ ...MESSAGE, data: { bakeId: 'bake-1', stepIndex: 3 } })
  })

  it('requests a time-sensitive notification with sound', async () => {
    const { content } = await captureRequest()

    expect(content).toMatchObject({ sound: true, interruptionLevel: 'timeSensitive' })
  })

  it('sets the channel and alarm-clock delivery on the date trigger', async () => {
    const { trigger } = await captureRequest()

    expect(trigger).toMatchObject({ type: 'date', channelId: 'timers', delivery: 'alarmClock' })
  })

  it.each([
    ['09:30:00.000', '09:30:00'],
    ['09:30:00.001', '09:30:01'],
  ])('rounds %s up to %s', async (endTime, expectedTime) => {
    const { trigger } = await captureRequest(`2027-01-09T${endTime}Z`)

    expect(trigger.date).toBe(Date.parse(`2027-01-09T${expectedTime}Z`))
  })

  it('rejects when the system rejects the date', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('time interval must be greater than 0'))

    await expect(captureRequest()).rejects.toThrow('time interval must be greater than 0')
  })
})

describe('cancelling', () => {
  it('cancels and dismisses one reminder', async () => {
    await reminders.cancel('bake-1:3')

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('bake-1:3')
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('bake-1:3')
  })

  it('cancels and dismisses all reminders', async () => {
    await reminders.cancelAll()

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1)
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1)
  })
})

describe('requestPermission', () => {
  it.each([GRANTED, DENIED])('prompts and returns the answer $status', async answer => {
    Notifications.getPermissionsAsync.mockResolvedValue(NEVER_ASKED)
    Notifications.requestPermissionsAsync.mockResolvedValue(answer)

    expect(await reminders.requestPermission()).toBe(answer.status)
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  })

  it.each([GRANTED, DENIED])('does not prompt once the permission is $status', async permission => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission)

    expect(await reminders.requestPermission()).toBe(permission.status)
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  it('requests no push token', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(NEVER_ASKED)

    await reminders.requestPermission()

    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled()
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled()
  })
})

describe('getPermissionStatus', () => {
  it.each([
    ['granted', 'both permissions', GRANTED, GRANTED],
    ['inexact', 'no exact-alarm permission', GRANTED, DENIED],
    ['denied', 'neither permission', DENIED, DENIED],
    ['denied', 'no prompt yet', NEVER_ASKED, GRANTED],
    ['denied', 'the runtime permission held but notifications disabled', { ...GRANTED, status: 'denied' }, GRANTED],
  ])('returns %s with %s', async (expectedStatus, _, permission, exactAlarmPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission)
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(exactAlarmPermission)

    expect(await reminders.getPermissionStatus()).toBe(expectedStatus)
  })

  it.each([
    ['channel', Notifications.setNotificationChannelAsync],
    ['exact-alarm', Notifications.getExactAlarmPermissionsAsync],
  ])('returns granted when the %s call rejects', async (_, libraryFunction) => {
    libraryFunction.mockRejectedValue(new Error('Unavailable in Expo Go'))

    expect(await reminders.getPermissionStatus()).toBe('granted')
  })
})

describe('requestExactAlarmPermission', () => {
  it('requests the permission from the library', async () => {
    await reminders.requestExactAlarmPermission()

    expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1)
    expect(Linking.openSettings).not.toHaveBeenCalled()
  })

  it('opens the system settings when the request rejects', async () => {
    Notifications.requestExactAlarmPermissionsAsync.mockRejectedValue(new Error('Unavailable in Expo Go'))

    await reminders.requestExactAlarmPermission()

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})

if (Platform.OS === 'android') {
  describe('notification channel', () => {
    it('has high importance, vibration and no sound option', async () => {
      await reminders.getPermissionStatus()

      expect(Notifications.setNotificationChannelAsync.mock.lastCall).toStrictEqual([
        'timers',
        { name: 'Dough timers', importance: AndroidImportance.HIGH, enableVibrate: true },
      ])
    })

    it('is created before the permission prompt', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue(NEVER_ASKED)

      await reminders.requestPermission()

      const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder
      const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder
      expect(channelCallIndex).toBeLessThan(promptCallIndex)
    })

    it('is renamed after a language change', async () => {
      await reminders.getPermissionStatus()
      i18n.changeLanguage('de')

      await reminders.getPermissionStatus()

      expect(Notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject(['timers', { name: 'Teig-Timer' }])
    })

    it.each(['getPermissionStatus', 'requestPermission'])('makes %s return denied while disabled', async methodName => {
      Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE })

      expect(await reminders[methodName]()).toBe('denied')
    })
  })
} else {
  it('creates no notification channel on iOS', async () => {
    await reminders.requestPermission()

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled()
  })
}

describe('responses', () => {
  let lastResponse
  let libraryListeners

  function emitResponse() {
    lastResponse = RESPONSE
    libraryListeners.forEach(listener => listener(RESPONSE))
  }

  beforeEach(() => {
    lastResponse = null
    libraryListeners = new Set()
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse)
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null))
    Notifications.addNotificationResponseReceivedListener.mockImplementation(listener => {
      libraryListeners.add(listener)
      return { remove: () => libraryListeners.delete(listener) }
    })
  })

  it('returns the initial response once', () => {
    emitResponse()

    expect(reminders.consumeInitialResponse()).toEqual({ bakeId: 'bake-1', stepIndex: 3 })
    expect(reminders.consumeInitialResponse()).toBeNull()
  })

  it('passes the deep-link data to a listener', () => {
    const listener = jest.fn()
    reminders.addResponseListener(listener)

    emitResponse()

    expect(listener.mock.calls).toEqual([[{ bakeId: 'bake-1', stepIndex: 3 }]])
  })

  it('does not replay a response that a listener has received', () => {
    reminders.addResponseListener(jest.fn())

    emitResponse()

    expect(reminders.consumeInitialResponse()).toBeNull()
  })

  it('does not call a removed listener', () => {
    const listener = jest.fn()
    const removeListener = reminders.addResponseListener(listener)

    removeListener()
    emitResponse()

    expect(listener).not.toHaveBeenCalled()
  })
})
