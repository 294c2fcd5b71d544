import { finishBake } from '../../app/domain/bake'
import {
  isValidActiveBake,
  isValidCalcSettings,
  isValidEndedBake,
  isValidEventQueue,
  isValidPrefs,
  isValidTimer,
} from '../../app/domain/storedValues'
import { createTimer } from '../../app/domain/timer'
import { createActiveBake, createRecipeWithSteps, REFERENCE_SETTINGS, START_TIME_MS } from '../support/domainFixtures'

const activeBake = createActiveBake({ recipe: createRecipeWithSteps('rest:30 fold') })

describe.each([
  {
    name: 'prefs',
    isValid: isValidPrefs,
    value: {
      tempUnit: 'F',
      defaultYeastType: 'fresh',
      notificationsEnabled: true,
      analyticsEnabled: false,
      installId: 'a1',
    },
    corruptions: [{ tempUnit: 'K' }, { defaultYeastType: 'wild' }, { analyticsEnabled: 'false' }, { installId: null }],
  },
  {
    name: 'calculator settings',
    isValid: isValidCalcSettings,
    value: REFERENCE_SETTINGS,
    corruptions: [
      { pizzaCount: '4' },
      { riseHours: 0 },
      { hydrationPct: 86 },
      { yeastType: null },
      { lastRecipeId: 1 },
    ],
  },
  {
    name: 'active bake',
    isValid: isValidActiveBake,
    value: activeBake,
    corruptions: [
      { status: 'done' },
      { currentStep: 2 },
      { currentStep: -1 },
      { stepReachedAt: 'x' },
      { flourG: null },
    ],
  },
  {
    name: 'ended bake',
    isValid: isValidEndedBake,
    value: finishBake(activeBake, START_TIME_MS),
    corruptions: [{ status: 'active' }, { finishedAt: null }, { rating: '4' }, { note: {} }, { inputs: {} }],
  },
  {
    name: 'timer',
    isValid: isValidTimer,
    value: createTimer(activeBake),
    corruptions: [
      { state: 'running', endsAt: null },
      { state: 'paused', pausedRemainingSec: null },
      { state: 'x' },
      { durationSec: 0 },
    ],
  },
  {
    name: 'event queue',
    isValid: isValidEventQueue,
    value: { events: [{ installId: 'a1', name: 'recipe_opened' }] },
    corruptions: [{ events: [{ name: 'recipe_opened' }] }, { events: [{ installId: 'a1' }] }],
  },
])('$name', ({ isValid, value, corruptions }) => {
  it('accepts a value that the app writes', () => {
    expect(isValid(value)).toBe(true)
  })

  it.each(corruptions)('rejects %j', corruption => {
    expect(isValid({ ...value, ...corruption })).toBe(false)
  })
})
