import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedCalculator } from '../../../dev/seeds/seeds'
import { setLocalization } from '../../fakes/fakeLocalization'
import { launchAndStartTimer, launchApp } from '../../support/launch'
import { getInputValues } from '../../support/queries'
import { pressControl, pressControls } from '../../support/userActions'

describe('temperature unit', () => {
  it.each([
    ['°F', 'fahrenheit'],
    ['°C', 'celsius'],
    ['°C', null],
  ])('starts as %s when the phone reports %s', async (expectedUnit, temperatureUnit) => {
    setLocalization({ temperatureUnit })
    await launchApp()

    await pressControl('Settings')

    expect(screen.getByRole('radio', { name: expectedUnit })).toBeChecked()
  })

  it('applies to the Calculator, also after a restart', async () => {
    const device = await launchApp()
    await pressControl('Settings')

    await pressControl('°F', 'radio')
    await device.restartApp()
    await pressControl('Calculator')

    expect(getInputValues().roomTemp).toBe('68')
  })
})

describe('default yeast type', () => {
  it('also sets the yeast type in the Calculator', async () => {
    await launchApp(seedCalculator('napoletana'))
    await pressControl('Settings')

    await pressControl('Instant dry', 'radio')
    await pressControls(['Back', 'Calculator'])

    expect(screen.getByLabelText('Instant dry yeast: 0.24 g')).toBeVisible()
  })
})

describe('notifications turned off', () => {
  let device

  beforeEach(async () => {
    device = await launchAndStartTimer(STEP.rest)
    await pressControls(['Back', 'Settings'])
    await pressControl('Notifications', 'switch')
  })

  it('cancel the pending reminder', () => {
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('stay off after a restart', async () => {
    await device.restartApp()
    await pressControl('Settings')

    expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked()
    expect(device.reminders.pendingReminders).toEqual([])
  })

  it('restore the reminder when turned on again', async () => {
    await pressControl('Notifications', 'switch')

    expect(device.reminders.pendingReminders).toMatchObject([{ endsAt: '2027-01-09T09:11:00.000Z' }])
  })
})

describe('language', () => {
  it.each([
    ['English', 'en-US', 'Settings'],
    ['Deutsch', 'de-AT', 'Einstellungen'],
    ['English', 'fr-FR', 'Settings'],
  ])('is %s on a phone set to %s', async (expectedLanguage, languageTag, settingsLabel) => {
    setLocalization({ languageTag })
    await launchApp()

    await pressControl(settingsLabel)

    expect(screen.getByText(expectedLanguage)).toBeVisible()
  })
})
