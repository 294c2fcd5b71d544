import { reaction } from 'mobx'

import { ClockStore } from '../../app/store/ClockStore'

let clockStore
let observedTimesMs

beforeEach(() => {
  jest.setSystemTime(300)
  clockStore = new ClockStore()
  observedTimesMs = []
})

function observeProperty(propertyName) {
  return reaction(
    () => clockStore[propertyName],
    timeMs => observedTimesMs.push(timeMs),
  )
}

it('ticks on each whole second', () => {
  observeProperty('currentTimeMs')

  jest.advanceTimersByTime(3000)

  expect(observedTimesMs).toEqual([1000, 2000, 3000])
})

it('updates currentMinuteMs once a minute', () => {
  observeProperty('currentMinuteMs')

  jest.advanceTimersByTime(150_000)

  expect(observedTimesMs).toEqual([60_000, 120_000])
})

it('leaves no timeout once nothing observes it', () => {
  const stopObserving = observeProperty('currentTimeMs')

  stopObserving()

  expect(jest.getTimerCount()).toBe(0)
})

it('does not tick in the background, and updates at once in the foreground', () => {
  observeProperty('currentTimeMs')

  clockStore.setInForeground(false)
  jest.advanceTimersByTime(5000)
  clockStore.setInForeground(true)

  expect(observedTimesMs).toEqual([5300])
})
