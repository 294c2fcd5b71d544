import { createContext } from 'react'

/** Holds `{ Pager }`, a component with the interface of react-native-pager-view. */
export const PagerContext = createContext(null)
