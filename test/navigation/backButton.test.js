import { seedActiveBake } from '../../dev/seeds/seeds'
import { launchApp } from '../support/launch'
import { getButton, listButtonLabels } from '../support/queries'
import { OVERLAYS } from '../support/scenes'
import { readAllEntries } from '../support/storedState'
import { pressControl, pressControls, startBake } from '../support/userActions'

it.each(OVERLAYS)('closes %s and stays on its screen', async (_, storageEntries, labels) => {
  const device = await launchApp(storageEntries)
  await pressControls(labels)
  const entriesBefore = await readAllEntries()

  await device.pressBackButton()

  expect(listButtonLabels(/^(Back|Close|Cancel)$/)).toEqual(['Back'])
  expect(await readAllEntries()).toEqual(entriesBefore)
})

it('leaves Guide on the press after the one that closed a sheet', async () => {
  const device = await launchApp(seedActiveBake())
  await pressControl('Ingredients')

  await device.pressBackButton()
  await device.pressBackButton()

  expect(getButton('Continue')).toBeVisible()
})

it('goes from a new bake to Home, not to the Calculator', async () => {
  const device = await launchApp()
  await startBake('Napoletana')

  await device.pressBackButton()

  expect(getButton('Continue')).toBeVisible()
})
