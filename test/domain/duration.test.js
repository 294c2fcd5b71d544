import { countCalendarDays, formatCountdown } from '../../app/domain/duration'

it.each([
  [-3, '0:00'],
  [0, '0:00'],
  [0.2, '0:01'],
  [59.5, '1:00'],
  [300, '5:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [11_922, '3:18:42'],
  [147_900, '41:05:00'],
])('formats a countdown of %d s as %s', (remainingSec, expectedText) => {
  expect(formatCountdown(remainingSec)).toBe(expectedText)
})

it.each([
  [0, '2027-01-09T00:00', '2027-01-09T23:59'],
  [1, '2027-01-09T23:59', '2027-01-10T00:00'],
  [-1, '2027-01-01T00:30', '2026-12-31T23:30'],
  [1, '2027-03-28T12:00', '2027-03-29T12:00'],
  [1, '2027-10-31T12:00', '2027-11-01T12:00'],
])('counts %d calendar days from %s to %s', (expectedCount, fromTime, toTime) => {
  expect(countCalendarDays(Date.parse(fromTime), Date.parse(toTime))).toBe(expectedCount)
})
