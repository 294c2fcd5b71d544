import { fireEvent, screen } from '@testing-library/react-native'

import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedHistory } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { getButton, getHeading, HOME_HINT, listButtonLabels, queryButton } from '../support/queries'
import { advanceTime, pressControl } from '../support/userActions'

function launchWithActiveBake(description) {
  return launchApp(seedActiveBake({ isGuideOpen: false, stepIndex: STEP.rest, ...description }))
}

describe('on first launch', () => {
  it('shows only the hint, the start button, the shortcuts and Settings', async () => {
    await launchApp()

    expect(screen.getByText(HOME_HINT)).toBeVisible()
    expect(listButtonLabels()).toEqual(['Settings', 'Start a bake', 'Recipes', 'Calculator', 'History'])
  })

  it.each([
    ['Start a bake', 'Recipes'],
    ['Recipes', 'Recipes'],
    ['Calculator', 'Basic dough'],
    ['History', 'History'],
    ['Settings', 'Settings'],
  ])('navigates on "%s" to the screen "%s"', async (label, expectedHeading) => {
    await launchApp()

    await pressControl(label)

    expect(getHeading(expectedHeading)).toBeVisible()
  })
})

describe('with an active bake', () => {
  it('shows the recipe, the current step and a live countdown', async () => {
    await launchWithActiveBake({ remainingSec: 600 })

    await advanceTime(3000)

    expect(getHeading('Napoletana')).toBeVisible()
    expect(screen.getByText('Rest')).toBeVisible()
    expect(screen.getByText('Step 4 of 12')).toBeVisible()
    expect(screen.getByRole('timer')).toHaveTextContent('9:57')
  })

  it('keeps the start button, the shortcuts and Settings', async () => {
    await launchWithActiveBake()

    expect(listButtonLabels()).toEqual(['Settings', 'Continue', 'Start a bake', 'Recipes', 'Calculator', 'History'])
  })

  it('shows that an idle timer has not started', async () => {
    await launchWithActiveBake()

    expect(screen.getByText("Your timer hasn't started")).toBeVisible()
  })

  it('does not count down a paused timer', async () => {
    await launchWithActiveBake({ remainingSec: 600, isPaused: true })

    await advanceTime(3000)

    expect(screen.getByText('Paused')).toBeVisible()
    expect(screen.getByRole('timer')).toHaveTextContent('10:00')
  })

  it('shows the upcoming stage once the timer expires', async () => {
    await launchWithActiveBake({ remainingSec: 2 })

    await advanceTime(2000)

    expect(screen.getByRole('alert')).toHaveTextContent('Ready to fold')
  })

  it('shows an untimed step with no countdown', async () => {
    await launchWithActiveBake({ stepIndex: STEP.knead })

    expect(screen.getByText('Knead')).toBeVisible()
    expect(screen.queryByRole('timer')).toBeNull()
  })

  it.each(['Napoletana', 'Continue'])('opens Guide on a tap on "%s" in the card', async text => {
    await launchWithActiveBake()

    await fireEvent.press(screen.getByText(text))

    expect(getButton('Next: Fold')).toBeVisible()
  })
})

describe('with only past bakes', () => {
  beforeEach(() => launchApp(seedHistory([{ daysAgo: 5 }, { recipeId: 'same-day', daysAgo: 2 }])))

  it('shows the start button and only the latest bake', () => {
    expect(getButton('Start a bake')).toBeVisible()
    expect(getButton(/^Same Day,/)).toBeVisible()
    expect(queryButton(/^Napoletana,/)).toBeNull()
  })

  it('opens the summary of the latest bake', async () => {
    await pressControl(/^Same Day,/)

    expect(getButton('Bake again')).toBeVisible()
  })
})
