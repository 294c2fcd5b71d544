import { screen } from '@testing-library/react-native'

import { STEP } from '../../../dev/seeds/napoletanaSteps'
import { launchAndStartTimer } from '../../support/launch'
import { getButton, getHeading, queryButton } from '../../support/queries'
import { pressControl, typeText } from '../../support/userActions'

let device

describe('finishing', () => {
  beforeEach(async () => {
    device = await launchAndStartTimer(STEP.bake)
    await pressControl('Finish bake')
  })

  it('offers a rating from 1 to 5, with none selected', () => {
    expect(screen.getAllByRole('radio', { name: /^[1-5] stars?$/, checked: false })).toHaveLength(5)
  })

  it('saves with no rating or note, and returns to Home', async () => {
    await pressControl('Save bake')

    expect(getHeading('Your last bake')).toBeVisible()
    expect(getButton(/^Napoletana,/)).toHaveAccessibleName(/24 h$/)
    expect(queryButton('Continue')).toBeNull()
  })

  it('cancels the reminder', async () => {
    await pressControl('Save bake')

    expect(device.reminders.pendingReminders).toEqual([])
  })

  describe('with a rating, then a note', () => {
    beforeEach(async () => {
      await pressControl('4 stars', 'radio')
      await typeText('Note', 'More salt')
    })

    it('keeps the rating', () => {
      expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked()
    })

    it('keeps both across a restart', async () => {
      await device.restartApp()
      await pressControl('Finish bake')

      expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked()
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('More salt')
    })

    it('saves both', async () => {
      await pressControl('Save bake')
      await pressControl(/^Napoletana,/)

      expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible()
      expect(screen.getByText('More salt')).toBeVisible()
    })

    it('reports a failed save and keeps the draft', async () => {
      device.storageFaults.isFull = true

      await pressControl('Save bake')

      expect(screen.getByText('That didn’t work')).toBeVisible()
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('More salt')
    })
  })
})

describe('abandoning', () => {
  beforeEach(async () => {
    device = await launchAndStartTimer(STEP.rest)
    await pressControl('More options')
    await pressControl('Abandon bake')
  })

  it('keeps the bake running when the confirmation is cancelled', async () => {
    await pressControl('Cancel')

    expect(getButton('Pause')).toBeVisible()
    expect(device.reminders.pendingReminders).toHaveLength(1)
  })

  it('returns to Home with the bake marked as abandoned', async () => {
    await pressControl('Abandon bake')

    expect(getButton(/^Napoletana,/)).toHaveTextContent(/Abandoned/)
    expect(queryButton('Continue')).toBeNull()
  })

  it('cancels the reminder', async () => {
    await pressControl('Abandon bake')

    expect(device.reminders.pendingReminders).toEqual([])
  })
})
