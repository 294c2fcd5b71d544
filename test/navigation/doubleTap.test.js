import { launchApp } from '../support/launch'
import { getHeading } from '../support/queries'
import { pressControl, pressControlWithoutDelay } from '../support/userActions'

it('stays on the first step when the second tap on "Start bake" lands on Next', async () => {
  await launchApp()
  await pressControl('Calculator')

  await pressControlWithoutDelay('Start bake with these amounts')
  await pressControlWithoutDelay('Next: Rest')

  expect(getHeading('Mix')).toBeVisible()
})
