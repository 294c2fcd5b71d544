import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../../dev/seeds/seeds'
import { launchApp } from '../../support/launch'
import { advanceTime, pressControl } from '../../support/userActions'

let mockWakeLockCount = 0

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1
      return () => {
        mockWakeLockCount -= 1
      }
    }, [])
  },
}))

it('holds a wake lock on an untimed step', async () => {
  await launchApp(seedActiveBake({ stepIndex: STEP.fold }))

  expect(mockWakeLockCount).toBe(1)
})

it('holds a wake lock once under 15 minutes are left', async () => {
  await launchApp(seedActiveBake({ stepIndex: STEP.bulk, remainingSec: 15 * 60 }))
  expect(mockWakeLockCount).toBe(0)

  await advanceTime(1000)

  expect(mockWakeLockCount).toBe(1)
})

it.each([
  ['during a long rise', 'Next: First rise'],
  ['outside Guide', 'Back'],
])('releases the wake lock %s', async (_, label) => {
  await launchApp(seedActiveBake({ stepIndex: STEP.fold }))

  await pressControl(label)

  expect(mockWakeLockCount).toBe(0)
})
