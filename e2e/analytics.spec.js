import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { seedPrefs } from '../dev/seeds/seeds'
import { DATABASE_URL } from './support/environment'
import { launchApp } from './support/launchApp'
import { test } from './support/test'
import { pressButtons } from './support/userActions'

function queryEventNames(installId) {
  const query = `SELECT name FROM usage_events WHERE install_id = '${installId}'`
  const output = execFileSync('psql', ['--no-psqlrc', '--tuples-only', '--no-align', '--command', query, DATABASE_URL])
  return output.toString().split('\n').filter(Boolean)
}

test('stores a recipe_opened row for this installId when a recipe is opened', async ({ page }) => {
  const installId = randomUUID()
  await launchApp(page, { storage: seedPrefs({ installId }) })

  await pressButtons(page, 'Recipes', /^Napoletana,/)

  await expect.poll(() => queryEventNames(installId)).toEqual(['recipe_opened'])
})
