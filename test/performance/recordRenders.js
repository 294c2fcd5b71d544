import { screen } from '@testing-library/react-native'
import { spy } from 'mobx'

/**
 * Runs `action`, and returns the observer components that MobX has invalidated and the native elements that React has
 * rendered again. React gives a native element a new props object whenever its parent component renders.
 */
export async function recordRenders(action) {
  const propsByElement = new Map(screen.container.queryAll(() => true).map(element => [element, element.props]))
  const observerNames = new Set()
  const stopSpy = spy(({ type, name }) => {
    if (type === 'reaction' && name.startsWith('observer')) observerNames.add(name.slice('observer'.length))
  })

  await action()
  stopSpy()

  return {
    observerNames: [...observerNames],
    elements: screen.container.queryAll(element => propsByElement.get(element) !== element.props),
  }
}
