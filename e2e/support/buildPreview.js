import { request } from '@playwright/test'

/** Requests the preview's bundle once, so that no test's timeout has to cover Metro's first build. */
export default async function buildPreview(config) {
  const client = await request.newContext({ baseURL: config.projects[0].use.baseURL, failOnStatusCode: true })
  const html = await (await client.get('/')).text()
  await client.get(/<script src="([^"]+)"/.exec(html)[1], { timeout: 0 })
  await client.dispose()
}
