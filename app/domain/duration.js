export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const DAY_MS = 24 * 60 * MINUTE_MS

export function truncateToMinute(timeMs) {
  return timeMs - (timeMs % MINUTE_MS)
}

export function splitMinutes(durationMin) {
  return { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 }
}

/** Formats as `5:00` or `3:18:42`. Hours do not wrap at 24. */
export function formatCountdown(remainingSec) {
  const totalSeconds = Math.max(0, Math.ceil(remainingSec))
  const { hours, minutes } = splitMinutes(Math.floor(totalSeconds / 60))
  const seconds = padToTwoDigits(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** Counts local calendar days, so that the 23-hour day of a daylight saving change counts as one. */
export function countCalendarDays(fromTimeMs, toTimeMs) {
  return Math.round((getStartOfDayMs(toTimeMs) - getStartOfDayMs(fromTimeMs)) / DAY_MS)
}

function getStartOfDayMs(timeMs) {
  return new Date(timeMs).setHours(0, 0, 0, 0)
}

function padToTwoDigits(value) {
  return String(value).padStart(2, '0')
}
