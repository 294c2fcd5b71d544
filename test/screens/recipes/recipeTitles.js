import { listButtonLabels } from '../../support/queries'

export const BUNDLED_TITLES = ['Napoletana', 'Same Day', 'Type 405 Flour']
export const SERVER_TITLES = [...BUNDLED_TITLES, 'After Work', 'Pan Pizza', 'New York']

export function listRecipeTitles() {
  return listButtonLabels(/, Hydration/).map(label => label.split(',')[0])
}
