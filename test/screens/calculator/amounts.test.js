import { screen } from '@testing-library/react-native'

import { seedCalculator } from '../../../dev/seeds/seeds'
import { setLocalization } from '../../fakes/fakeLocalization'
import { launchAndOpenCalculator, launchApp } from '../../support/launch'
import { getInputValues } from '../../support/queries'
import { dragSlider, enterText, pressControl, typeText } from '../../support/userActions'

it('starts in generic mode with the defaults', async () => {
  await launchAndOpenCalculator()

  expect(getInputValues()).toEqual({
    pizzas: '4',
    ballWeight: '250',
    hydration: '65',
    salt: '3',
    roomTemp: '20',
    riseTime: '24',
  })
  expect(screen.getByRole('radio', { name: 'Fresh' })).toBeChecked()
  expect(screen.queryByLabelText(/^Oil/)).toBeNull()
})

it.each([
  ['Pizzas', '6', 'Total dough: 1500 g'],
  ['Ball weight', '280', 'Flour: 666 g'],
  ['Hydration', '70', 'Water: 404 g'],
  ['Salt', '2.5', 'Salt: 14.9 g'],
  ['Salt', '2,5', 'Salt: 14.9 g'],
  ['Room temperature', '26', 'Fresh yeast: 0.38 g'],
  ['Rise time', '8', 'Fresh yeast: 2.2 g'],
  ['Rise time', '8.5', 'Fresh yeast: 2.0 g'],
])('recalculates while %s is typed as "%s", to "%s"', async (label, text, expectedAmount) => {
  await launchAndOpenCalculator()

  await typeText(label, text)

  expect(screen.getByLabelText(expectedAmount)).toBeVisible()
})

it.each([
  ['Ball weight', '280', 56, 'Flour: 666 g'],
  ['Hydration', '70', 70.00000190734863, 'Water: 404 g'],
  ['Salt', '2.3', 23, 'Salt: 13.7 g'],
  ['Room temperature', '26', 26, 'Fresh yeast: 0.38 g'],
])('recalculates during a drag of %s to %s', async (label, expectedValue, tick, expectedAmount) => {
  await launchAndOpenCalculator()

  await dragSlider(`${label} slider`, tick)

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue)
  expect(screen.getByLabelText(expectedAmount)).toBeVisible()
})

it.each([
  ['Instant dry', 'Instant dry yeast: 0.24 g', 'or 0.72 g fresh, 0.29 g active dry'],
  ['Active dry', 'Active dry yeast: 0.29 g', 'or 0.72 g fresh, 0.24 g instant'],
])('converts "%s" into the other two yeast types', async (yeastType, expectedAmount, expectedAlternatives) => {
  await launchAndOpenCalculator()

  await pressControl(yeastType, 'radio')

  expect(screen.getByLabelText(expectedAmount)).toBeVisible()
  expect(screen.getByText(expectedAlternatives)).toBeVisible()
  expect(screen.getByLabelText('Flour: 595 g')).toBeVisible()
})

it('formats amounts with a decimal comma in German', async () => {
  setLocalization({ languageTag: 'de-DE' })
  await launchApp()
  await pressControl('Rechner')

  await enterText('Salz', '2,5')

  expect(screen.getByLabelText('Salz: 14,9 g')).toHaveTextContent('14,9g')
  expect(screen.getByLabelText('Salz')).toHaveDisplayValue('2,5')
})

it('shows the oil of a recipe that has any', async () => {
  await launchAndOpenCalculator(seedCalculator('same-day'))

  expect(screen.getByLabelText('Oil: 11.8 g')).toBeVisible()
})

it('shows no yeast amount as 0 for the smallest dough', async () => {
  await launchAndOpenCalculator(
    seedCalculator(null, { pizzaCount: 1, ballWeightG: 150, hydrationPct: 85, roomTempC: 30, riseHours: 72 }),
  )

  expect(screen.getByLabelText('Fresh yeast: 0.02 g')).toBeVisible()
  expect(screen.getByText('or 0.01 g instant, 0.01 g active dry')).toBeVisible()
})
