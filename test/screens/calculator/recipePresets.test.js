import { screen } from '@testing-library/react-native'

import { seedCalculator, seedPrefs } from '../../../dev/seeds/seeds'
import { launchAndOpenCalculator, launchApp } from '../../support/launch'
import { getHeading, getInputValues, listButtonLabels } from '../../support/queries'
import { openRecipe, pressControl, typeText } from '../../support/userActions'

const CUSTOM_INPUTS = {
  pizzaCount: 6,
  ballWeightG: 270,
  hydrationPct: 68,
  saltPct: 2.2,
  roomTempC: 23,
  riseHours: 30,
  yeastType: 'instant',
}
const CUSTOM_VALUES = { pizzas: '6', ballWeight: '270', hydration: '68', salt: '2.2', roomTemp: '23', riseTime: '30' }

describe('"Calculate" after a customized Napoletana', () => {
  it.each([
    ['Napoletana', 'keeps everything', {}],
    ['Same Day', 'keeps the ball weight, whose default is equal', { hydration: '65', salt: '2.5', riseTime: '8' }],
    ['New York', 'applies the ball weight too', { ballWeight: '280', hydration: '62', salt: '2', riseTime: '20' }],
  ])('on %s %s', async (title, _, expectedChanges) => {
    await launchApp(seedCalculator('napoletana', CUSTOM_INPUTS))
    await openRecipe(title)

    await pressControl('Calculate')

    expect(getHeading(title)).toBeVisible()
    expect(getInputValues()).toEqual({ ...CUSTOM_VALUES, ...expectedChanges })
    expect(screen.getByRole('radio', { name: 'Instant dry' })).toBeChecked()
  })
})

it('restores only the recipe’s four values on "Reset to recipe"', async () => {
  await launchAndOpenCalculator(seedCalculator('napoletana', CUSTOM_INPUTS))

  await pressControl('Reset to recipe')

  expect(getInputValues()).toEqual({
    ...CUSTOM_VALUES,
    ballWeight: '250',
    hydration: '62',
    salt: '2.8',
    riseTime: '24',
  })
  expect(screen.getByRole('radio', { name: 'Instant dry' })).toBeChecked()
})

it('resets a field that is still being edited', async () => {
  await launchAndOpenCalculator(seedCalculator('napoletana'))
  await typeText('Hydration', '7')

  await pressControl('Reset to recipe')

  expect(getInputValues().hydration).toBe('62')
})

it('returns to generic mode on "Use no recipe"', async () => {
  await launchAndOpenCalculator(seedCalculator('same-day'))

  await pressControl('Use no recipe')

  expect(getHeading('Basic dough')).toBeVisible()
  expect(listButtonLabels(/^(Reset|Use)/)).toEqual(['Reset to defaults'])
  expect(screen.queryByLabelText(/^Oil/)).toBeNull()
})

it('restores the generic dough with the default yeast type on "Reset to defaults"', async () => {
  await launchAndOpenCalculator({
    ...seedPrefs({ defaultYeastType: 'active_dry' }),
    ...seedCalculator(null, CUSTOM_INPUTS),
  })

  await pressControl('Reset to defaults')

  expect(getInputValues()).toMatchObject({ pizzas: '4', ballWeight: '250', hydration: '65', salt: '3' })
  expect(screen.getByLabelText('Active dry yeast: 0.29 g')).toBeVisible()
})
