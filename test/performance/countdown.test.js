import { screen } from '@testing-library/react-native'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake } from '../../dev/seeds/seeds'
import { MINUTE_MS } from '../support/durations'
import { launchApp } from '../support/launch'
import { advanceTime } from '../support/userActions'
import { recordRenders } from './recordRenders'
import { listWrittenKeys } from './storageCalls'

// Home stays mounted beneath Guide, with its own countdown.
describe.each([
  ['Home', false, ['9:58']],
  ['Guide', true, ['9:58', '9:58']],
])('on %s', (_, isGuideOpen, expectedTexts) => {
  let device

  beforeEach(async () => {
    device = await launchApp(seedActiveBake({ stepIndex: STEP.bulk, remainingSec: 600, isGuideOpen }))
    await advanceTime(1000)
    jest.clearAllMocks()
  })

  it('renders only the countdown on a tick', async () => {
    const { observerNames, elements } = await recordRenders(() => advanceTime(1000))

    expect(observerNames).toEqual(['Countdown'])
    expect(elements.map(({ children }) => String(children))).toEqual(expectedTexts)
  })

  it('writes nothing during a minute of ticks', async () => {
    await advanceTime(MINUTE_MS)

    expect(screen.getByRole('timer')).toHaveTextContent('8:59')
    expect(listWrittenKeys()).toEqual([])
  })

  it('does not tick in the background', async () => {
    await device.setAppState('background')

    const { observerNames } = await recordRenders(() => advanceTime(MINUTE_MS))

    expect(observerNames).toEqual([])
  })
})
