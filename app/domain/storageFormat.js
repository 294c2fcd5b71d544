const SCHEMA_VERSION = 1

export const STORAGE_KEYS = {
  prefs: 'prefs',
  calcSettings: 'calcSettings',
  activeBake: 'activeBake',
  timerState: 'timerState',
  eventQueue: 'eventQueue',
  catalogCache: 'catalogCache',
}

export const HISTORY_KEY_PREFIX = 'bake:'

/** History keys sort chronologically, because ISO 8601 timestamps do. */
export function getHistoryKey(bake) {
  return `${HISTORY_KEY_PREFIX}${bake.finishedAt}:${bake.id}`
}

export function serializeValue(value) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value })
}

/** Returns `{ value, isCorrupt }`. `value` is null if `text` is null or corrupt. */
export function parseValue(text, isValid) {
  if (text === null) return { value: null, isCorrupt: false }

  try {
    const { schemaVersion, ...value } = JSON.parse(text)
    if (schemaVersion === SCHEMA_VERSION && isValid(value)) return { value, isCorrupt: false }
  } catch {
    // Malformed JSON, or a shape so different that `isValid` throws.
  }
  return { value: null, isCorrupt: true }
}
