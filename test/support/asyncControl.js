/** Runs every pending promise callback, and lets no time pass. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

/** Suspends calls of the async method `object[methodName]`. Returns the function that resumes them. */
export function suspendCalls(object, methodName) {
  const method = object[methodName]
  let resolvePromise
  const promise = new Promise(resolve => (resolvePromise = resolve))
  object[methodName] = (...parameters) => promise.then(() => method.apply(object, parameters))

  return async function resumeCalls() {
    object[methodName] = method
    resolvePromise()
    await flushPromises()
  }
}
