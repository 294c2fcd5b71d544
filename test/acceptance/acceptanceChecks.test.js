import { screen } from '@testing-library/react-native'

import fakeCatalog from '../../dev/fakeServer/catalog.json'
import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { getButton, getHeading } from '../support/queries'
import { readStoredValue } from '../support/storedState'
import { TestDevice } from '../support/TestDevice'
import {
  advanceTime,
  enterText,
  openRecipe,
  pressControl,
  requestBakeDeletion,
  startBake,
} from '../support/userActions'

let device

beforeEach(() => {
  device = new TestDevice()
})

async function startOneMinuteTimer() {
  device.server.catalog = fakeCatalog
  await device.launchApp()
  await startBake('Quick Fold')
  await pressControl('Next: Rest')
  await pressControl('Start timer')
}

describe('1. fresh install, offline', () => {
  beforeEach(async () => {
    device.server.networkState = 'offline'
    await device.launchApp()
  })

  it('shows the download message with Retry in Recipes', async () => {
    await pressControl('Recipes')

    expect(screen.getByText('Recipes need one connection to download')).toBeVisible()
    expect(getButton('Retry')).toBeVisible()
  })

  it('calculates in generic mode', async () => {
    await pressControl('Calculator')
    await pressControl('More pizzas')

    expect(getHeading('Basic dough')).toBeVisible()
    expect(screen.getByLabelText('Flour: 744 g')).toBeVisible()
  })
})

describe('2. catalog cached', () => {
  it('gives the reference amounts for 4 × 250 g, 65 %, 3 % salt, 20 °C and 24 h', async () => {
    await device.launchApp()
    device.server.networkState = 'offline'
    await device.restartApp()
    await openRecipe('Napoletana')
    await pressControl('Calculate')

    await enterText('Pizzas', '4')
    await enterText('Ball weight', '250')
    await enterText('Hydration', '65')
    await enterText('Salt', '3')
    await pressControl('Fresh', 'radio')
    await enterText('Room temperature', '20')
    await enterText('Rise time', '24')

    expect(screen.getByLabelText('Total dough: 1000 g')).toBeVisible()
    expect(screen.getByLabelText('Flour: 595 g')).toHaveTextContent('595g')
    expect(screen.getByLabelText('Water: 387 g')).toHaveTextContent('387g')
    expect(screen.getByLabelText('Salt: 17.8 g')).toHaveTextContent('17.8g')
    expect(screen.getByLabelText('Fresh yeast: 0.72 g')).toHaveTextContent('0.72g')
    expect(screen.getByText('or 0.24 g instant, 0.29 g active dry')).toBeVisible()
  })
})

describe('3. calculator', () => {
  it('lowers the yeast and keeps the flour when the room goes from 20 °C to 26 °C', async () => {
    await device.launchApp()
    await pressControl('Calculator')

    await enterText('Room temperature', '26')

    expect(screen.getByLabelText('Fresh yeast: 0.38 g')).toBeVisible()
    expect(screen.getByLabelText('Flour: 595 g')).toBeVisible()
  })
})

describe('4. limits', () => {
  it('clamps 95 % hydration to 85 % and names the limit', async () => {
    await device.launchApp()
    await pressControl('Calculator')

    await enterText('Hydration', '95')

    expect(screen.getByLabelText('Hydration')).toHaveDisplayValue('85')
    expect(screen.getByText('The maximum is 85 %.')).toBeVisible()
  })
})

describe('5. persistence', () => {
  it('shows 6 pizzas of 280 g again after a force-quit', async () => {
    await device.launchApp()
    await pressControl('Calculator')
    await enterText('Pizzas', '6')
    await enterText('Ball weight', '280')

    await device.restartApp()
    await pressControl('Calculator')

    expect(screen.getByLabelText('Pizzas')).toHaveDisplayValue('6')
    expect(screen.getByLabelText('Ball weight')).toHaveDisplayValue('280')
  })
})

describe('6. active bake on a 30-minute step', () => {
  it('reopens on the same step with 20 minutes left after being killed for 10', async () => {
    await device.launchApp(seedActiveBake({ stepIndex: STEP.rest }))
    await pressControl('Start timer')

    await device.restartApp({ downtimeMs: 10 * 60_000 })

    expect(getHeading('Rest')).toBeVisible()
    expect(screen.getByText('Step 4 of 12')).toBeVisible()
    expect(screen.getByRole('timer')).toHaveTextContent('20:00')
  })
})

describe('7. reminder', () => {
  beforeEach(async () => {
    await startOneMinuteTimer()
    await pressControl('Back')
    await device.setAppState('background')
  })

  it('delivers nothing before expiry', async () => {
    await advanceTime(59_000)

    expect(device.reminders.deliveredReminders).toEqual([])
  })

  it('delivers "ready to fold" at expiry', async () => {
    await advanceTime(60_000)

    expect(device.reminders.deliveredReminders).toMatchObject([
      { stepIndex: 1, message: { title: 'Dough ready to fold', body: 'Quick Fold: fold' } },
    ])
  })

  it('opens the step when the notification is tapped', async () => {
    await advanceTime(60_000)

    await device.setAppState('active')
    await device.tapReminder(device.reminders.deliveredReminders[0])

    expect(getHeading('Rest')).toBeVisible()
    expect(screen.getByText('Ready to fold')).toBeVisible()
  })
})

describe('8. permission denied', () => {
  it('runs the timer and shows the reminders-off banner', async () => {
    device.reminders.promptAnswer = 'denied'

    await startOneMinuteTimer()
    await advanceTime(10_000)

    expect(screen.getByRole('timer')).toHaveTextContent('0:50')
    expect(screen.getByText(/^Reminders are off/)).toBeVisible()
  })
})

describe('9. running timer', () => {
  it('cancels the reminder on pause, so that no notification arrives', async () => {
    await startOneMinuteTimer()
    expect(device.reminders.pendingReminders).toHaveLength(1)

    await pressControl('Pause')
    await advanceTime(120_000)

    expect(device.reminders.pendingReminders).toEqual([])
    expect(device.reminders.deliveredReminders).toEqual([])
  })
})

describe('10. active bake', () => {
  it('asks to abandon or resume it when another bake is started', async () => {
    await device.launchApp()
    await startBake('Same Day')
    await pressControl('Back')

    await startBake('Napoletana')

    expect(getButton('Resume Same Day')).toBeVisible()
    expect(getButton('Abandon and start new')).toBeVisible()
  })
})

describe('11. finishing a bake', () => {
  beforeEach(async () => {
    await device.launchApp(seedActiveBake({ stepIndex: STEP.bake }))
    await pressControl('Finish bake')
    await pressControl('4 stars', 'radio')
    await pressControl('Save bake')
    await pressControl('History')
  })

  it('lists the bake first in History with a rating of 4', () => {
    const [firstRow] = screen.getAllByRole('button', { name: /%/ })

    expect(firstRow).toHaveAccessibleName(/^Napoletana, Sat,? 9 Jan, .*, 4 stars$/)
  })

  it('empties History when the bake is deleted', async () => {
    await requestBakeDeletion(/^Napoletana,/)
    await pressControl('Delete bake')

    expect(screen.getByText('No bakes yet.')).toBeVisible()
  })
})

describe('12. analytics', () => {
  beforeEach(async () => {
    device.server.networkState = 'offline'
    await device.launchApp()
  })

  it('queues an event for an opened recipe while on', async () => {
    await openRecipe('Napoletana')

    expect(await readStoredValue('eventQueue')).toMatchObject({ events: [{ name: 'recipe_opened' }] })
  })

  it('queues no event while off', async () => {
    await pressControl('Settings')
    await pressControl('Anonymous usage statistics', 'switch')
    await pressControl('Back')

    await openRecipe('Napoletana')

    expect(await readStoredValue('eventQueue')).toBeNull()
  })
})
