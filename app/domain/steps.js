export function isTimedStep(step) {
  return step.durationMin > 0
}

/** Returns the timed steps before the last `stretch` step, which together make up the rise time. */
export function getRiseSteps(steps) {
  const lastStretchIndex = steps.findLastIndex(step => step.kind === 'stretch')
  return steps.filter((step, index) => index < lastStretchIndex && isTimedStep(step))
}

/** Returns the step that starts when the dough is ready: the first `stretch` after the rise, else the last step. */
export function getReadyStep(steps) {
  const riseEndIndex = getRiseSteps(steps).at(-1)?.index ?? -1
  return steps.find(step => step.index > riseEndIndex && step.kind === 'stretch') ?? steps.at(-1)
}

/** The last rise step counts whatever its kind, because the dough finishes proofing while the oven heats. */
export function isFermentationStep(steps, step) {
  return step.kind === 'bulk' || step.kind === 'proof' || step.index === getRiseSteps(steps).at(-1)?.index
}

export function isFirstMixStep(steps, step) {
  return step.index === steps.findIndex(({ kind }) => kind === 'mix')
}
