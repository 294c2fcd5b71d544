import { fireEvent, screen } from '@testing-library/react-native'

import { seedPrefs } from '../../../dev/seeds/seeds'
import { launchAndOpenCalculator } from '../../support/launch'
import { getButton, getInputValues } from '../../support/queries'
import { advanceTime, enterText, pressControl, typeText } from '../../support/userActions'

describe('limits', () => {
  it.each([
    ['Pizzas', '0', '1', 'The minimum is 1.'],
    ['Pizzas', '21', '20', 'The maximum is 20.'],
    ['Ball weight', '149', '150', 'The minimum is 150 g.'],
    ['Ball weight', '401', '400', 'The maximum is 400 g.'],
    ['Hydration', '49', '50', 'The minimum is 50 %.'],
    ['Hydration', '86', '85', 'The maximum is 85 %.'],
    ['Salt', '1', '1.5', 'The minimum is 1.5 %.'],
    ['Salt', '4', '3.5', 'The maximum is 3.5 %.'],
    ['Room temperature', '3', '4', 'The minimum is 4 °C.'],
    ['Room temperature', '31', '30', 'The maximum is 30 °C.'],
    ['Rise time', '0.5', '1', 'The minimum is 1 h.'],
    ['Rise time', '73', '72', 'The maximum is 72 h.'],
  ])('clamps %s from %s to %s and names the limit', async (label, text, expectedValue, expectedMessage) => {
    await launchAndOpenCalculator()

    await enterText(label, text)

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue)
    expect(screen.getByText(expectedMessage)).toBeVisible()
  })

  it.each([
    ['20', '39', /Room temperature°FThe minimum is 39 °F\./],
    ['90', '86', /Room temperature°FThe maximum is 86 °F\./],
  ])('clamps %s °F to %s °F and names the limit at its field', async (text, expectedValue, expectedText) => {
    await launchAndOpenCalculator(seedPrefs({ tempUnit: 'F' }))

    await enterText('Room temperature', text)

    expect(getInputValues().roomTemp).toBe(expectedValue)
    expect(screen.root).toHaveTextContent(expectedText)
  })

  it('removes the limit message after a valid value', async () => {
    await launchAndOpenCalculator()
    await enterText('Hydration', '95')

    await enterText('Hydration', '70')

    expect(screen.queryByText(/^The maximum/)).toBeNull()
  })
})

describe('typing', () => {
  it('accepts 280 digit by digit without clamping', async () => {
    await launchAndOpenCalculator()

    for (const text of ['2', '28', '280']) {
      await typeText('Ball weight', text)
      expect(screen.getByLabelText('Ball weight')).toHaveDisplayValue(text)
      expect(screen.queryByText(/^The minimum/)).toBeNull()
    }

    expect(screen.getByLabelText('Total dough: 1120 g')).toBeVisible()
  })

  it.each(['', 'abc'])('reverts "%s" to the last valid value', async text => {
    await launchAndOpenCalculator()
    await enterText('Ball weight', '280')

    await enterText('Ball weight', text)

    expect(getInputValues().ballWeight).toBe('280')
  })

  it('reverts a field emptied digit by digit to its value before the edit', async () => {
    await launchAndOpenCalculator()

    await typeText('Rise time', '2')
    await enterText('Rise time', '')

    expect(getInputValues().riseTime).toBe('24')
  })

  it('rounds °F to whole degrees', async () => {
    await launchAndOpenCalculator(seedPrefs({ tempUnit: 'F' }))

    await enterText('Room temperature', '70.6')

    expect(getInputValues().roomTemp).toBe('71')
  })
})

describe('steppers', () => {
  it.each([
    ['More pizzas', { pizzas: '5' }],
    ['Fewer pizzas', { pizzas: '3' }],
    ['Longer rise', { riseTime: '25' }],
    ['Shorter rise', { riseTime: '23' }],
  ])('steps by one on "%s"', async (label, expectedValues) => {
    await launchAndOpenCalculator()

    await pressControl(label)

    expect(getInputValues()).toMatchObject(expectedValues)
  })

  it('repeats while held, up to the limit', async () => {
    await launchAndOpenCalculator()

    await fireEvent(getButton('More pizzas'), 'longPress')
    await advanceTime(3000)

    expect(getInputValues().pizzas).toBe('20')
    expect(screen.getByText('The maximum is 20.')).toBeVisible()
  })

  it('stops repeating on release', async () => {
    await launchAndOpenCalculator()
    await fireEvent(getButton('More pizzas'), 'longPress')

    await fireEvent(getButton('More pizzas'), 'pressOut')
    await advanceTime(3000)

    expect(getInputValues().pizzas).toBe('5')
  })
})
