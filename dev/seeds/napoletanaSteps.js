/** Step indexes of Napoletana, the default recipe of the seeds. `rest` takes 30 minutes and `bake` 5. */
export const STEP = { mix: 0, firstRest: 1, knead: 2, rest: 3, fold: 4, bulk: 5, ball: 6, proof: 7, oven: 8, bake: 11 }
