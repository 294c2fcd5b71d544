import { STORAGE_KEYS } from '../domain/storageFormat'
import { isValidActiveBake, isValidTimer } from '../domain/storedValues'

/** Returns the stored bake and timer, each null if missing or corrupt. The timer may belong to another step. */
export async function readActiveBake(storage) {
  const [storedBake, storedTimer] = await Promise.all([
    storage.read(STORAGE_KEYS.activeBake, isValidActiveBake),
    storage.read(STORAGE_KEYS.timerState, isValidTimer),
  ])
  return { bake: storedBake.value, timer: storedTimer.value, isCorrupt: storedBake.isCorrupt || storedTimer.isCorrupt }
}

/**
 * A kill between the two writes leaves the timer of another step, which the next launch replaces with an idle one.
 * A started `timer` cannot be recreated that way, so it is written before the `bake` that refers to it.
 */
export function writeActiveBake(storage, bake, timer) {
  const bakeEntry = [STORAGE_KEYS.activeBake, bake]
  const timerEntry = [STORAGE_KEYS.timerState, timer]
  const isTimerStarted = timer !== null && timer.state !== 'idle'
  return storage.writeInOrder(isTimerStarted ? [timerEntry, bakeEntry] : [bakeEntry, timerEntry])
}
