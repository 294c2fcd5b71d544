import { createContext, useContext } from 'react'

export const StoreContext = createContext(null)

/** @returns {import('../store/RootStore').RootStore} */
export function useRootStore() {
  return useContext(StoreContext)
}
