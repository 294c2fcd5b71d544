import { expect, test as baseTest } from '@playwright/test'

/** Playwright's `test`, which also fails on any uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = []
    page.on('pageerror', error => pageErrors.push(error))
    await runTest(page)
    expect(pageErrors).toEqual([])
  },
})
