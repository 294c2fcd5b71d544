import { defineConfig } from '@playwright/test'

import { BASE_CONFIG } from './support/environment'

export default defineConfig(BASE_CONFIG, { forbidOnly: Boolean(process.env.CI) })
