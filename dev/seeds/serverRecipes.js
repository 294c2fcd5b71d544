import afterWork from '../../server/panetto_server/recipes/after-work.json'
import napoletana from '../../server/panetto_server/recipes/napoletana.json'
import newYork from '../../server/panetto_server/recipes/new-york.json'
import pan from '../../server/panetto_server/recipes/pan.json'
import sameDay from '../../server/panetto_server/recipes/same-day.json'
import type405 from '../../server/panetto_server/recipes/type-405.json'

export const SERVER_RECIPES = [napoletana, sameDay, type405, afterWork, pan, newYork]
