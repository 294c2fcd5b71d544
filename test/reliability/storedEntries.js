import { serializeValue } from '../../app/domain/storageFormat'
import { STEP } from '../../dev/seeds/napoletanaSteps'
import { seedActiveBake, seedCalculator, seedHistory, seedPrefs } from '../../dev/seeds/seeds'

export const INSTALL_ID = 'stored-install-id'

/** A value other than the default under every key that the stores use. The 30-minute timer has 20 minutes left. */
export const STORED_ENTRIES = {
  ...seedPrefs({ tempUnit: 'F', installId: INSTALL_ID }),
  ...seedCalculator('napoletana', { pizzaCount: 6 }),
  ...seedActiveBake({ stepIndex: STEP.rest, remainingSec: 1200 }),
  ...seedHistory([{ rating: 5 }, { daysAgo: 2, rating: 3 }]),
  eventQueue: serializeValue({ events: [{ installId: INSTALL_ID, name: 'bake_started' }] }),
}
