import { launchAndOpenCalculator } from '../support/launch'
import { readStoredValue } from '../support/storedState'
import { advanceTime, dragSlider, releaseSlider } from '../support/userActions'
import { recordRenders } from './recordRenders'
import { listWrittenKeys } from './storageCalls'

const FRAME_DURATION_MS = 16

/** Ends at 59 %. */
async function dragHydration100Times() {
  for (let changeIndex = 0; changeIndex < 100; changeIndex += 1) {
    await dragSlider('Hydration slider', 50 + (changeIndex % 30))
    await advanceTime(FRAME_DURATION_MS)
  }
  await releaseSlider('Hydration slider')
  await advanceTime(1000)
}

beforeEach(async () => {
  await launchAndOpenCalculator()
  jest.clearAllMocks()
})

it('renders no other input during a drag of 100 changes', async () => {
  const { elements } = await recordRenders(dragHydration100Times)

  const inputs = elements.filter(
    ({ type, props }) => type === 'TextInput' || props.accessibilityRole === 'adjustable' || props.onClick,
  )
  expect(inputs.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
    'Hydration',
    'Hydration slider',
  ])
})

it('saves a drag of 100 changes in at most 2 writes', async () => {
  await dragHydration100Times()

  expect(listWrittenKeys().length).toBeLessThanOrEqual(2)
  expect(await readStoredValue('calcSettings')).toMatchObject({ hydrationPct: 59 })
})
