export function createHomeState() {
  return { index: 0, routes: [{ name: 'Home' }] }
}

/** Guide always has Home, and nothing else, beneath it. */
export function createGuideState() {
  return { index: 1, routes: [{ name: 'Home' }, { name: 'Guide' }] }
}
