import { screen } from '@testing-library/react-native'

import { seedCalculator } from '../../../dev/seeds/seeds'
import { MINUTE_MS } from '../../support/durations'
import { launchAndOpenCalculator } from '../../support/launch'
import { getHeading } from '../../support/queries'
import { advanceTime, enterText, typeText } from '../../support/userActions'

describe('warnings', () => {
  it.each(['7', '49'])('warns at the field that %s h is outside the recipe’s range', async text => {
    await launchAndOpenCalculator(seedCalculator('napoletana'))

    await enterText('Rise time', text)

    expect(screen.root).toHaveTextContent(/Rise timehThis recipe is written for 8–48 h\./)
  })

  it.each([8, 48])('shows no warning at %i h', async riseHours => {
    await launchAndOpenCalculator(seedCalculator('napoletana', { riseHours }))

    expect(screen.queryByText(/is written for|than the timer|timers take/)).toBeNull()
  })

  it.each([
    ['slower', { roomTempC: 4, riseHours: 4 }],
    ['faster', { roomTempC: 30, riseHours: 72 }],
  ])('warns at a yeast clamp that the dough will be %s than the timer', async (expectedWord, inputs) => {
    await launchAndOpenCalculator(seedCalculator(null, inputs))

    expect(screen.getByText(`the dough will be ${expectedWord} than the timer`, { exact: false })).toBeVisible()
  })

  it('shows the duration of the steps when the rise time is too short for them', async () => {
    await launchAndOpenCalculator(seedCalculator('napoletana', { riseHours: 1 }))

    expect(screen.getByText(/Their timers take 1 h 45 min\./)).toBeVisible()
  })
})

describe('schedule at 9:41', () => {
  it('lists the clock time of each step that follows a timer, counting working time', async () => {
    await launchAndOpenCalculator(seedCalculator('napoletana'))

    const rows = screen.getAllByLabelText(/: (today|tomorrow), /)

    expect(getHeading('If you start now')).toBeVisible()
    expect(rows.map(row => row.props['aria-label'])).toEqual([
      'Knead: today, 10:06',
      'Fold: today, 10:51',
      expect.stringMatching(/^Shape the balls: tomorrow, 0?3:58$/),
      expect.stringMatching(/^Heat the oven: tomorrow, 0?9:28$/),
      'Stretch: tomorrow, 10:13',
    ])
  })

  it('shows the ready time and the first step at night', async () => {
    await launchAndOpenCalculator(seedCalculator('napoletana'))

    expect(screen.getByText('Start now: ready to stretch tomorrow, 10:13')).toBeVisible()
    expect(screen.getByText(/^At night: shape the balls at 0?3:58$/)).toBeVisible()
  })

  it('updates with the rise time, and names no night step when there is none', async () => {
    await launchAndOpenCalculator(seedCalculator('napoletana'))

    await typeText('Rise time', '8')

    expect(screen.getByText('Start now: ready to stretch today, 18:13')).toBeVisible()
    expect(screen.queryByText(/^At night/)).toBeNull()
  })

  it('updates each minute', async () => {
    await launchAndOpenCalculator(seedCalculator('napoletana'))

    await advanceTime(MINUTE_MS)

    expect(screen.getByLabelText('Knead: today, 10:07')).toBeVisible()
  })
})
